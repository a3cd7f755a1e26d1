import { friendlyFormatIBAN } from 'ibantools';
import { useTranslation } from 'react-i18next';
import { formatPhone } from '#domain/phone';
import { Button } from '#src/components/basics/Button';
import { FactBand } from '#src/components/basics/FactBand';
import { Group } from '#src/components/basics/Group';
import { BuildingStanding } from '#src/components/filing/StandingRow';
import { formatNumber, unbroken } from '#src/utils/format';
import { openPage } from '#src/utils/navigation';
import { BuildingNotices } from './BuildingNotices';
import { PayeeChanges } from './PayeeChanges';
import { PhotoButton } from './PhotoButton';

const PAGES = /** @type {const} */ ([
  'StaffOwners',
  'StaffCouncil',
  'StaffCostKeys',
  'StaffBudgets',
  'StaffCallBatches',
  'StaffCalls',
  'StaffBankLines',
  'StaffArrears',
  'StaffPayments',
  'StaffDebits',
  'StaffAnnouncements',
  'StaffMeetings',
  'StaffDocuments',
  'StaffIncidents',
  'StaffContacts',
]);

/** @param {{ building: import('#domain/schemas/buildings').BuildingDetail }} props */
export function BuildingSummary({ building }) {
  const { t } = useTranslation();
  const facts = [
    { label: t('staff.building.manager'), value: building.managerName },
    { label: t('staff.building.phone'), value: unbroken(formatPhone(building.managerPhone)) },
    {
      label: t('staff.building.iban'),
      value: friendlyFormatIBAN(building.iban ?? undefined) ?? t('staff.building.noIban'),
    },
    { label: t('staff.building.accountHolder'), value: building.accountHolder ?? t('staff.building.noIban') },
    { label: t('staff.building.cardPayee'), value: t(`staff.building.payees.${building.cardPayee}`) },
  ];
  const totals = [
    { label: t('staff.lot.generalShares'), value: formatNumber(building.totalShares) },
    ...building.keys.map(({ name, totalShares }) => ({
      label: t('staff.lot.keyShares', { name }),
      value: formatNumber(totalShares),
    })),
    {
      label: t('staff.building.linkedLots'),
      value: t('staff.building.outOf', { part: building.linkedLotCount, total: building.lotCount }),
    },
  ];

  return (
    <>
      <BuildingNotices building={building} />
      <FactBand facts={building.lotCount > 0 ? [...facts, ...totals] : facts} />
      <BuildingStanding buildingId={building.id} />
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
        <PhotoButton buildingId={building.id} />
      </Group>
    </>
  );
}
