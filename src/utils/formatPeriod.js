import i18next from 'i18next';
import { namePeriod } from '#domain/names/periods';
import { keepNumbersAttached } from './format';

/** Du 3 mars 2027 au 5 mars 2027 @param {import('#domain/property/news').Period} period */
export const formatPeriod = (period) =>
  keepNumbersAttached(namePeriod(period, i18next.language === 'en' ? 'en' : 'fr'));
