import i18next from 'i18next';

/**
 * Lot 12 · Les Tilleuls, or the building alone.
 * @param {{ lotNumber: string | null, buildingName: string | null }} record The firm's own papers have no building.
 */
export const formatPlace = ({ lotNumber, buildingName }) =>
  lotNumber === null
    ? (buildingName ?? i18next.t('staff.terms.allBuildings'))
    : `${i18next.t('lots.number', { number: lotNumber })} · ${buildingName}`;
