import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useTranslation } from 'react-i18next';
import { Row } from '#src/components/basics/Row';
import { useGetStandingQuery } from '#src/redux/documents/browsing';
import { openPage } from '#src/utils/navigation';
import { summarise } from './words';

/** @param {{ standing: import('#domain/schemas/filing').Standing }} props */
export function StandingRow({ standing }) {
  const { t } = useTranslation();
  const { score, warning } = summarise(standing);
  return (
    <Row
      icon={ClipboardCheck}
      title={t('filing.standing.line', { score })}
      detail={warning}
      onPress={() => openPage('DocumentStanding', { buildingId: standing.buildingId })}
    />
  );
}

/** @param {{ buildingId: string }} props */
export function BuildingStanding({ buildingId }) {
  const standing = useGetStandingQuery(buildingId).currentData?.items[0];
  return standing ? <StandingRow standing={standing} /> : null;
}
