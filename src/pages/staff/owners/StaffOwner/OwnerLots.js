import { useTranslation } from 'react-i18next';
import { SmallPlate } from '#src/components/basics/Plate';
import { Row } from '#src/components/basics/Row';
import { Section } from '#src/components/basics/Section';
import { formatDate, formatLot } from '#src/utils/format';
import { openPage } from '#src/utils/navigation';

/** @import { OwnerLot, StaffOwner } from '#domain/schemas/owners/ownerRecord' */

/** @param {{ owner: StaffOwner }} props */
export function OwnerLots({ owner }) {
  const { t } = useTranslation();
  /** @param {OwnerLot} lot */
  function periodOf({ ownedSince, soldOn }) {
    if (soldOn) return t('owners.soldOn', { date: formatDate(soldOn) });
    return ownedSince && t('owners.ownedSince', { date: formatDate(ownedSince) });
  }
  return (
    <Section title={t('staff.terms.lots')}>
      {owner.lots.map((lot) => (
        <Row
          key={lot.holdingId}
          leading={<SmallPlate text={lot.number} isMuted={!!lot.soldOn} />}
          title={formatLot(lot)}
          detail={periodOf(lot)}
          onPress={() => openPage('StaffLot', { lotId: lot.id })}
        />
      ))}
    </Section>
  );
}
