import { setImmediate } from 'node:timers/promises';
import chunk from 'lodash/chunk.js';
import { sideOf } from '#domain/accounting/entries.js';
import { periodRules } from '#domain/accounting/payments.js';
import { DATE_PATTERNS, formatDay, formatWhen } from '#domain/dateFormats.js';
import { parisDateOf } from '#domain/dates.js';
import { formatMoney } from '#domain/money.js';
import { requireOwnerAccount } from '#server/features/buildings/index.js';
import { readPeriod } from '#server/features/money/ledger/statement.js';
import { ApiError, assertValid } from '#server/http/errors.js';
import { createLetter } from '#server/print/letter.js';
import { textsIn } from '#server/texts/index.js';
import { listYears } from './years.js';

/** @import { AccountYear, StatementPeriod } from '#domain/schemas/money/statements.js' */
/** @import { Locale } from '#domain/schemas/users.js' */
/** @import { SignedInUser } from '#server/http/fastify.js' */
/** @import { Portal } from '#server/portal.js' */
/** @import { Letter } from '#server/print/letter.js' */

export const MAX_PRINTED_ENTRIES = 3000;
/** A long statement takes seconds, during which other requests must be answered. */
const ROWS_PER_TURN = 40;

/** @param {string} title @param {number} share */
export const amountColumn = (title, share) => /** @type {const} */ ({ title, share, align: 'right' });

/** @param {Letter} letter @param {AccountYear} summary @param {Locale} locale */
function printYear(letter, { year, natures, worksFund, worksFundDate }, locale) {
  const t = textsIn(locale);
  const money = (/** @type {number} */ cents) => formatMoney(cents, locale);
  if (natures.length > 0) {
    letter.section(t('statements.year', { year }));
    letter.table(
      [
        { title: t('statements.nature'), share: 0.56 },
        amountColumn(t('statements.called'), 0.22),
        amountColumn(t('statements.paid'), 0.22),
      ],
      natures.map((sum) => [t(`statements.natures.${sum.nature}`), money(sum.calledCents), money(sum.paidCents)]),
    );
  }
  if (worksFund.length > 0) {
    letter.section(t('statements.worksFund', { date: formatDay(worksFundDate, locale) }));
    letter.table(
      [{ title: t('payments.columns.lot'), share: 0.78 }, amountColumn(t('statements.share'), 0.22)],
      worksFund.map(({ lotNumber, amountCents }) => [lotNumber, money(amountCents)]),
    );
  }
}

/**
 * @param {Portal} portal
 * @param {SignedInUser} user
 * @param {string} accountId
 * @param {StatementPeriod} period
 */
export async function printStatement(portal, user, accountId, period) {
  const { locale } = user;
  const t = textsIn(locale);
  const money = (/** @type {number} */ cents) => formatMoney(cents, locale);
  const account = await requireOwnerAccount(portal.db, user, accountId);
  const today = parisDateOf(portal.now());
  const { to = today } = period;
  assertValid({ from: period.from ?? to, to }, periodRules);

  const wanted = { from: period.from, to, limit: MAX_PRINTED_ENTRIES + 1 };
  const { entries, openingCents, closingCents } = await readPeriod(portal.db, account.id, wanted, locale);
  if (entries.length > MAX_PRINTED_ENTRIES) {
    throw new ApiError(
      409,
      'period_too_long',
      `A statement holds ${MAX_PRINTED_ENTRIES} entries. Choose a shorter period.`,
    );
  }
  const from = period.from ?? entries[0]?.date ?? to;
  const dates = { from: formatDay(from, locale), to: formatDay(to, locale) };

  const title = t('statements.title');
  const letter = await createLetter(portal, { title, locale });
  letter.addPage(title, { subject: `${title} · ${account.name}` });
  letter.plate(t(`statements.closing.${sideOf(closingCents)}`, dates), money(Math.abs(closingCents)));
  letter.facts([
    [t('payments.columns.owner'), account.name],
    [t('payments.columns.building'), account.buildingName],
    [t('statements.reference'), account.reference],
    [t('statements.period'), t('statements.fromTo', dates)],
  ]);

  letter.section(t('statements.entries'));
  const columns = [
    { title: t('payments.columns.date'), share: 0.15 },
    { title: t('statements.label'), share: 0.34 },
    amountColumn(t('statements.debit'), 0.165),
    amountColumn(t('statements.credit'), 0.165),
    amountColumn(t('statements.balance'), 0.18),
  ];
  letter.table(columns, [['', t('statements.openingLine'), '', '', money(openingCents)]]);
  for (const some of chunk(entries, ROWS_PER_TURN)) {
    const rows = some.map(({ date, label, lotNumber, amountCents, balanceCents }) => [
      formatWhen(date, DATE_PATTERNS[locale].shortDate, locale),
      lotNumber ? t('statements.ofLot', { replace: { label, lotNumber } }) : label,
      amountCents > 0 ? money(amountCents) : '',
      amountCents < 0 ? money(-amountCents) : '',
      money(balanceCents),
    ]);
    letter.table(columns, rows, { isContinued: true });
    await setImmediate();
  }
  letter.table(columns, [['', t('statements.closingLine'), '', '', money(closingCents)]], { isContinued: true });
  letter.paragraph(t('statements.signs'));

  const years = (await listYears(portal.db, account.id, today)).filter(
    ({ year }) => from <= `${year}-12-31` && to >= `${year}-01-01`,
  );
  for (const year of years.reverse()) printYear(letter, year, locale);
  if (years.length > 0) letter.paragraph(t('statements.yearsAsOf', { date: formatDay(today, locale) }));

  const fileName = `${t('statements.file', { from, to })}.pdf`;
  return { body: letter.finish(), fileName, contentType: 'application/pdf' };
}
