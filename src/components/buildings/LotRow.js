import i18next from 'i18next';
import { useTranslation } from 'react-i18next';
import { SmallPlate } from '#src/components/basics/Plate';
import { Row } from '#src/components/basics/Row';
import { StatusBadge } from '#src/components/basics/StatusBadge';
import { Text } from '#src/components/basics/Text';
import { openPage } from '#src/utils/navigation';

/** @typedef {import('#domain/schemas/buildings').LotRow} Lot */

const ACCESS_TONES = /** @type {const} */ ({
  linked: 'success',
  invited: 'waiting',
  refused: 'danger',
  delayed: 'danger',
  none: 'neutral',
});

/** @param {{ ownerName: string | null }} lot */
export const ownerOf = ({ ownerName }) => ownerName || i18next.t('staff.lot.unknownOwner');

/** @param {Lot} lot */
export const placeAndOwnerOf = (lot) => `${lot.buildingName} · ${ownerOf(lot)}`;

/**
 * Whether a lot's owner can use the portal.
 * @param {{ access: Lot['access'] }} props
 */
export function AccessBadge({ access }) {
  const { t } = useTranslation();
  return <StatusBadge label={t(`staff.access.${access}`)} tone={ACCESS_TONES[access]} />;
}

/**
 * A lot in a staff list.
 * @param {{ lot: Lot, detail: string }} props
 */
export function LotRow({ lot, detail }) {
  const { t } = useTranslation();
  return (
    <Row
      leading={<SmallPlate text={lot.number} />}
      title={ownerOf(lot)}
      detail={t(`lots.types.${lot.type}`)}
      badge={<AccessBadge access={lot.access} />}
      onPress={() => openPage('StaffLot', { lotId: lot.id })}
    >
      <Text variant="detail" color="secondary">
        {detail}
      </Text>
    </Row>
  );
}
