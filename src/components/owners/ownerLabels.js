import i18next from 'i18next';
import { ownerOf } from '#src/components/buildings/LotRow';
import { openPage } from '#src/utils/navigation';

/** @param {{ name: string }} owner */
export const nameOf = ({ name }) => ownerOf({ ownerName: name });

/** Lots 12, 40 @param {{ lotNumbers: string[] }} owner */
export const lotsOf = ({ lotNumbers }) =>
  lotNumbers.length === 0
    ? i18next.t('owners.former')
    : i18next.t('owners.lots', { count: lotNumbers.length, numbers: lotNumbers.join(', ') });

/** @param {string} ownerAccountId */
export const openOwner = (ownerAccountId) => openPage('StaffOwner', { ownerAccountId });
