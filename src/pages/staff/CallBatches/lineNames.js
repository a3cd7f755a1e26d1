import i18next from 'i18next';
import { GENERAL_KEY } from '../../../../domain/shares';

/** @param {string} key */
export const nameOfKey = (key) => (key === GENERAL_KEY ? i18next.t('callBatches.generalKey') : key);

/** @param {import('../../../../domain/schemas/callBatches').BatchLine} line */
export const nameOfLine = ({ label, key }) => (label ? `${label} (${nameOfKey(key)})` : nameOfKey(key));
