import { friendlyFormatIBAN } from 'ibantools';
import { useTranslation } from 'react-i18next';
import { formatPhone } from '../../../../domain/phone';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { FactBand } from '../../../components/FactBand';
import { Group } from '../../../components/Group';
import { formatNumber } from '../../../utils/format';
import { openPage } from '../../../utils/navigation';
import { PayeeChanges } from './PayeeChanges';

const PAGES = [
  'StaffCallBatches',
  'StaffCalls',
  'StaffArrears',
  'StaffPayments',
  'StaffMeetings',
  'StaffDocuments',
  'StaffIncidents',
  'StaffContacts',
];

/** @param {{ building: import('../../../../domain/schemas/buildings').BuildingDetail }} props */
export function BuildingSummary({ building }) {
  const { t } = useTranslation();
  const facts = [
    { label: t('desk.building.manager'), value: building.managerName },
    { label: t('desk.building.phone'), value: formatPhone(building.managerPhone) },
    {
      label: t('desk.building.iban'),
      value: friendlyFormatIBAN(building.iban ?? undefined) ?? t('desk.building.noIban'),
    },
    { label: t('desk.building.cardPayee'), value: t(`desk.building.payees.${building.cardPayee}`) },
  ];
  const totals = [
    { label: t('desk.lot.generalShares'), value: formatNumber(building.totalShares) },
    ...building.keys.map(({ name, totalShares }) => ({
      label: t('desk.lot.keyShares', { name }),
      value: formatNumber(totalShares),
    })),
    {
      label: t('desk.building.linkedLots'),
      value: t('desk.building.outOf', { part: building.linkedLotCount, total: building.lotCount }),
    },
  ];

  return (
    <>
      {!building.iban && <Banner tone="waiting" message={t('desk.building.noIbanWarning')} />}
      <FactBand facts={building.lotCount > 0 ? [...facts, ...totals] : facts} />
      <PayeeChanges changes={building.payeeChanges} />
      <Group isInline gap="s">
        {PAGES.map((page) => (
          <Button
            key={page}
            isCompact
            variant="secondary"
            label={t(`menu.${page}`)}
            spokenLabel={`${t(`menu.${page}`)}, ${building.name}`}
            onPress={() => openPage(page, { buildingId: building.id })}
          />
        ))}
      </Group>
    </>
  );
}
