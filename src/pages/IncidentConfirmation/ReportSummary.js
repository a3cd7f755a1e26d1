import { useTranslation } from 'react-i18next';
import { Group } from '#src/components/basics/Group';
import { SectionTitle } from '#src/components/basics/Section';
import { Text } from '#src/components/basics/Text';
import { useMyLots } from '#src/redux/home';
import { formatLotInBuilding } from '#src/utils/format';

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
