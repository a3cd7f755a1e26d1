import memoize from 'lodash/memoize.js';
import { totalOf } from '#domain/accounting/calls.js';
import { DAYS_AFTER_DEMAND } from '#domain/accounting/chasing.js';
import { DATE_PATTERNS, formatDay, formatWhen } from '#domain/dateFormats.js';
import { formatMoney } from '#domain/money.js';
import { NATURE_NAMES } from '#domain/names/payments.js';
import { formatPhone } from '#domain/phone.js';
import { createLetter } from '#server/print/letter.js';
import { loadLetterhead } from '#server/print/letterhead.js';
import { textsIn } from '#server/texts/index.js';

/** @import { Selectable } from 'kysely' */
/** @import { ChaseLettersTable, ClaimLine } from '#server/db/tables/chasing.js' */
/** @import { Letter } from '#server/print/letter.js' */

/** @typedef {Pick<Selectable<ChaseLettersTable>, 'step' | 'amountCents' | 'content'>} StoredLetter */

/**
 * @param {Letter} pdf
 * @param {StoredLetter} letter
 * @param {import('#server/print/letterhead.js').Letterhead} letterhead
 */
function write(pdf, { step, amountCents, content }, letterhead) {
  const { locale, to, provisions, others, creditCents, manager } = content;
  /** @type {(key: string, values?: object) => string} */
  const t = (key, values) => textsIn(locale)(`chasing.${key}`, { ...values });
  const euros = (/** @type {number} */ cents) => formatMoney(cents, locale);

  /** @param {string} title @param {ClaimLine[]} lines */
  function claim(title, lines) {
    if (lines.length === 0) return;
    pdf.section(title);
    pdf.table(
      [
        { title: t('columns.dueDate'), share: 0.17 },
        { title: t('columns.label'), share: 0.34 },
        { title: t('columns.nature'), share: 0.23 },
        { title: t('columns.lot'), share: 0.08 },
        { title: t('columns.amount'), share: 0.18, align: 'right' },
      ],
      [
        ...lines.map((line) => [
          formatWhen(line.dueDate, DATE_PATTERNS[locale].shortDate, locale),
          line.label,
          NATURE_NAMES[locale][line.nature],
          line.lotNumber ?? '',
          euros(line.amountCents),
        ]),
        ...(lines.length > 1 ? [['', t('subtotal'), '', '', euros(totalOf(lines))]] : []),
      ],
    );
  }

  pdf.addPage(t(`${step}.title`), { subject: `${to[0]}, ${content.reference}`, to, locale, letterhead });
  pdf.facts([
    [t('date'), formatDay(content.date, locale)],
    [t('building'), `${content.buildingName}, ${content.buildingAddress}`],
  ]);
  pdf.paragraph(t(`${step}.opening`, { days: DAYS_AFTER_DEMAND }));
  claim(t(`${step}.provisions`), provisions);
  claim(t('others'), others);
  if (creditCents > 0) pdf.paragraph(t('credit', { amount: euros(creditCents) }));
  pdf.plate(t('total'), euros(amountCents));
  pdf.paragraph(t(`${step}.closing`));
  pdf.howToPay({ ...content, amountCents });
  if (manager) pdf.paragraph(t('signature', { name: manager.name, phone: formatPhone(manager.phone) }));
}

/**
 * @param {import('#server/portal.js').Portal} portal
 * @param {StoredLetter[]} letters At least one.
 * @param {string} [title] For several; one letter has its own.
 */
export async function printLetters(portal, letters, title) {
  const [{ step, content }] = letters;
  const name = title ?? `${textsIn(content.locale)(`chasing.${step}.title`).split(/\s?:/)[0]} ${content.date}`;
  const pdf = await createLetter(portal, { title: name, locale: content.locale });
  const letterheadOf = memoize((/** @type {number} */ version) => loadLetterhead(portal, version));
  const body = pdf.finish(letters, async (letter) =>
    write(pdf, letter, await letterheadOf(letter.content.letterheadVersion)),
  );
  return { body, fileName: `${name}.pdf`, contentType: 'application/pdf' };
}
