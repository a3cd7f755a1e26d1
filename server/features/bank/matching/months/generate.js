// Draws months of transfers from a seed, out of a stock of names and of banks' wordings.
import { foldText } from '#domain/words.js';
import { ownerOf } from './score.js';

/**
 * @typedef {object} Stock
 * @property {string[]} surnames
 * @property {string[]} firstNames
 * @property {string[]} companies
 * @property {string[]} purposes
 * @property {string[]} agencies
 * @property {((payer: string, purpose: string) => string)[]} banks
 * @property {((name: string) => [string, string])[]} outsiders Payer and purpose of money that is no owner's.
 */

/**
 * @param {Stock} stock
 * @param {number} seed
 * @param {number} size How many owners, each of whom pays once.
 * @returns {import('./score.js').Month}
 */
export function generateMonth(stock, seed, size = 60) {
  let state = seed * 7919;
  const random = () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
  /** @template Value @param {Value[]} values */
  const pick = (values) => values[Math.floor(random() * values.length)];
  const bank = stock.banks[seed % stock.banks.length];
  const printed = (/** @type {string} */ payer, /** @type {string} */ purpose) =>
    bank(
      .../** @type {[string, string]} */ (
        [payer, purpose].map((text) => foldText(text).toUpperCase().replace(/['-]/g, ' '))
      ),
    );

  const people = Array.from({ length: size }, (_, at) => {
    const [surname, first, spouse] = [pick(stock.surnames), pick(stock.firstNames), pick(stock.firstNames)];
    const company = at < stock.companies.length && random() < 0.6 ? stock.companies[at] : null;
    const capitals = surname.toUpperCase();
    const names = company
      ? [company, `${first} ${surname}`]
      : pick([
          [`${capitals} ${first}`],
          [`${first} ${surname}`],
          [`M. et Mme ${capitals} ${first}`, `${first} ${capitals}`, `${spouse} ${capitals}`],
          [`${capitals} ${first.toUpperCase()}`],
        ]);
    // Flats of one size owe the same.
    const call = (20 + Math.floor(random() * size)) * 1137;
    const owner = ownerOf(String(450_001 + at), names, [String(at + 1)], random() < 0.2 ? [call, call] : [call]);
    return { owner, surname, first, spouse, company, call };
  });

  /** @type {import('./score.js').Month['lines']} */
  const lines = people.map(({ owner, surname, first, spouse, company, call }) => {
    const [lot] = owner.lotNumbers;
    const own =
      company ??
      pick([
        `M ${first} ${surname}`,
        `MME ${surname} ${first}`,
        `${surname} ${first}`,
        `M OU MME ${surname} ${first}`,
        `M OU MME ${surname}`,
        `${surname} ${first[0]}`,
        `M ${surname} ${first} OU MME ${surname} ${spouse}`,
        `${surname}${first}`,
      ]);
    const stranger = `${pick(stock.firstNames)} ${pick(stock.surnames)}`;
    const whose = pick([
      `lot ${lot}`,
      company ?? `${surname} ${first}`,
      `pour ${company ?? surname}`,
      `${owner.reference}`,
    ]);
    const purpose = `${pick(stock.purposes)} ${pick(['', '', '', '', `lot ${lot}`, owner.reference, owner.code])}`;
    const [payer, said] =
      random() < 0.85
        ? [own, purpose]
        : [
            pick([stranger, `MME ${pick(stock.firstNames)} ${surname}`, pick(stock.agencies)]),
            `${pick(stock.purposes)} ${whose}`,
          ];
    const amountCents =
      random() < 0.75 ? pick([owner.dueNowCents, call]) : pick([5000, 10_000, 15_000, Math.round(call / 3)]);
    return { ownerId: owner.id, amountCents, text: printed(payer, said) };
  });
  for (const outsider of stock.outsiders) {
    const { surname, first, call } = pick(people);
    const amountCents = pick([call, 1000 + Math.floor(random() * 300_000)]);
    lines.push({ ownerId: null, amountCents, text: printed(...outsider(pick([surname, `${first} ${surname}`]))) });
  }
  return { owners: people.map(({ owner }) => owner), knownPayers: [], lines };
}
