import { friendlyFormatIBAN } from 'ibantools';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatPhone } from '#domain/phone';
import { FactBand } from '#src/components/basics/FactBand';
import { PageLinks } from '#src/components/desk/PageLinks';
import { BuildingStanding } from '#src/components/filing/StandingRow';
import { formatNumber, unbroken } from '#src/utils/format';
import { BuildingNotices } from './BuildingNotices';
import { Managers } from './Managers';
import { PayeeChanges } from './PayeeChanges';
import { PhotoButton } from './PhotoButton';

const SUBJECTS = /** @type {const} */ ({
  ownership: ['StaffOwners', 'StaffCouncil', 'StaffCostKeys'],
  calls: ['StaffBudgets', 'StaffCallBatches', 'StaffCalls'],
  moneyIn: ['StaffBankLines', 'StaffDebits', 'StaffArrears', 'StaffPayments'],
  life: ['StaffIncidents', 'StaffAnnouncements', 'StaffMeetings', 'StaffDocuments', 'StaffContacts'],
});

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
      <PayeeChanges changes={building.payeeChanges} />
      <View>
        {Object.entries(SUBJECTS).map(([subject, pages]) => (
          <PageLinks key={subject} title={t(`desk.links.${subject}`)} pages={pages} building={building}>
            {subject === 'ownership' && <PhotoButton buildingId={building.id} />}
          </PageLinks>
        ))}
        <Managers buildingId={building.id} />
        <BuildingStanding buildingId={building.id} />
      </View>
    </>
  );
}
