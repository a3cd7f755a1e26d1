import { useTranslation } from 'react-i18next';
import { Group } from '../../components/Group';
import { SectionTitle } from '../../components/Section';
import { Text } from '../../components/Text';
import { useMyLots } from '../../redux/home';
import { formatLotInBuilding } from '../../utils/format';

/**
 * @param {object} props
 * @param {{ lotId: string, category: string, description: string | null }} props.report
 * @param {import('react').ReactNode} props.children Its photos.
 */
export function ReportSummary({ report: { lotId, category, description }, children }) {
  const { t } = useTranslation();
  const lot = useMyLots().find(({ id }) => id === lotId);
  return (
    <Group>
      <SectionTitle title={t(`incidents.categories.${category}`)} />
      {lot && (
        <Text variant="detail" color="secondary">
          {formatLotInBuilding(lot)}
        </Text>
      )}
      <Text selectable>{description}</Text>
      {children}
    </Group>
  );
}
