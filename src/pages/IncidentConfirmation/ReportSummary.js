import { Group } from '#src/components/basics/Group';
import { SectionTitle } from '#src/components/basics/Section';
import { Text } from '#src/components/basics/Text';
import { nameOfIncident } from '#src/components/incidents/IncidentRow';
import { useMyLots } from '#src/redux/home';
import { formatLotInBuilding } from '#src/utils/format';

/**
 * @param {object} props
 * @param {Parameters<typeof nameOfIncident>[0] & { lotId: string | null, description: string | null }} props.report
 * @param {import('react').ReactNode} props.children Its photos.
 */
export function ReportSummary({ report, children }) {
  const { lotId, description } = report;
  const lot = useMyLots().find(({ id }) => id === lotId);
  return (
    <Group>
      <SectionTitle title={nameOfIncident(report)} />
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
