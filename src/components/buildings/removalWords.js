import i18next from 'i18next';

/** @import { RemovalPreview } from '#domain/schemas/removals' */

/** @param {RemovalPreview} preview */
export const describeHistory = ({ history }) => history.map((kind) => i18next.t(`removals.history.${kind}`)).join(', ');

/**
 * @param {string} whatGoes
 * @param {RemovalPreview} preview
 */
export const describeLosses = (whatGoes, { personCount }) =>
  [whatGoes, personCount > 0 && i18next.t('removals.people', { count: personCount }), i18next.t('removals.final')]
    .filter(Boolean)
    .join(' ');
