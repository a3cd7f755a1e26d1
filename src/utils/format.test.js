import fc from 'fast-check';
import i18next from 'i18next';
import { parseAmount } from '#domain/money';
import { describeError, describeFieldError } from './errors';
import {
  formatDate,
  formatDateTime,
  formatFileSize,
  formatFloor,
  formatMoney,
  formatShortDate,
  keepNumbersAttached,
} from './format';
import './i18n';

const plain = (text) => text.replaceAll('\u00a0', ' ');

describe('in French', () => {
  beforeEach(() => i18next.changeLanguage('fr'));

  test('amounts, dates, floors and sizes read as a French bank writes them', () => {
    expect(plain(formatMoney(123456))).toBe('1 234,56 €');
    expect(['2027-01-05', '2027-04-01'].map(formatDate)).toEqual(['5 janvier 2027', '1er avril 2027']);
    expect([0, 1, 3, -1, -2].map(formatFloor)).toEqual([
      'Rez-de-chaussée',
      '1er étage',
      '3e étage',
      '1er sous-sol',
      '2e sous-sol',
    ]);
    expect([10, 2048, 1_600_000].map(formatFileSize)).toEqual(['1\u00a0Ko', '2\u00a0Ko', '1,5\u00a0Mo']);
  });

  test('an instant is shown in Paris time, in winter and in summer', () => {
    expect(plain(formatDateTime('2027-01-05T23:30:00Z'))).toBe('6 janvier 2027 à 0 h 30');
    expect(plain(formatDateTime('2027-07-05T16:30:00Z'))).toBe('5 juillet 2027 à 18 h 30');
  });

  test('a time typed in a field is shown as typed, even one that Paris skips', () => {
    expect(plain(formatDateTime('2027-07-05T23:30'))).toBe('5 juillet 2027 à 23 h 30');
    expect(plain(formatDateTime('2027-03-28T02:30'))).toBe('28 mars 2027 à 2 h 30');
  });

  test('a calendar date never shifts', () => {
    const days = fc.date({ min: new Date('1950-01-01'), max: new Date('2099-12-31'), noInvalidDate: true });
    const keepsItsDay = (day) => {
      const date = day.toISOString().slice(0, 10);
      expect(formatShortDate(date)).toBe(date.split('-').reverse().join('/'));
    };
    fc.assert(fc.property(days, keepsItsDay), { seed: 1 });
  });

  test('a shown amount can be typed back', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 1e10 }), (cents) => parseAmount(formatMoney(cents)) === cents),
      { seed: 1 },
    );
  });

  test('zero takes the singular', () => {
    expect(i18next.t('home.lots', { count: 0 })).toBe(i18next.t('home.lots', { count: 1 }));
  });
});

describe('in English', () => {
  beforeEach(() => i18next.changeLanguage('en'));

  test('amounts, dates and floors', () => {
    expect(formatMoney(123456)).toBe('€1,234.56');
    expect(formatDateTime('2027-01-05T17:30:00Z')).toBe('5 January 2027 at 18:30');
    expect([1, 2, 3, 11, -1].map(formatFloor)).toEqual([
      '1st floor',
      '2nd floor',
      '3rd floor',
      '11th floor',
      'Basement 1',
    ]);
  });

  test('an error is never shown as a raw code', () => {
    expect(describeError({ code: 'from_a_newer_server', status: 409 })).toMatch(/changed in the meantime/);
    expect(describeError(new TypeError('x is undefined'))).toMatch(/Something went wrong/);
    expect(describeFieldError('too_long:2000')).toBe('At most 2,000 characters.');
    expect(describeFieldError('from_a_newer_server')).toBe('This value is not accepted.');
  });
});

test.each([
  ['à régler pour le 1er avril 2027.', 'à régler pour le 1er~avril 2027.'],
  ['your 3 lots, due by 23 February 2027', 'your 3 lots, due by 23~February 2027'],
  ['Le Belvédère, lot 5.', 'Le Belvédère, lot~5.'],
  ['un îlot central, 06 12 34 56 78', 'un îlot central, 06 12 34 56 78'],
])('numbers stay with their word in "%s"', (text, expected) =>
  expect(keepNumbersAttached(text).replaceAll('\u00a0', '~')).toBe(expected),
);
