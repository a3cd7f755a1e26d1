import i18next from 'i18next';

/**
 * Lot 12 · Les Tilleuls, or the building alone.
 * @param {{ lotNumber: string | null, buildingName: string }} record
 */
export const formatPlace = ({ lotNumber, buildingName }) =>
  lotNumber === null ? buildingName : `${i18next.t('lots.number', { number: lotNumber })} · ${buildingName}`;
