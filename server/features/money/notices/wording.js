import uniq from 'lodash/uniq.js';
import upperFirst from 'lodash/upperFirst.js';
import { isUnpaid } from '#domain/accounting/calls.js';
import { formatDay } from '#domain/dateFormats.js';
import { parisDateOf } from '#domain/dates.js';
import { formatMoney } from '#domain/money.js';
import { REJECTION_NAMES } from '#domain/names/debits.js';
import { NATURE_NAMES } from '#domain/names/payments.js';
import { formatPhone } from '#domain/phone.js';
import { formatSharesIn, GENERAL_KEY } from '#domain/shares.js';
import { textsIn } from '#server/texts/index.js';

/** @import { CallStatus } from '#domain/accounting/calls.js' */
/** @import { BreakdownLine } from '#domain/schemas/money/calls.js' */
/** @import { Locale } from '#domain/schemas/users.js' */
/** @import { NoticeContent } from '#server/db/tables/notices.js' */
/** @import { Settings } from '#server/settings.js' */

/**
 * @typedef {{ lotNumber: string | null, label: string, amountCents: number, breakdown: BreakdownLine[] | null }} Called
 *
 * @typedef {object} Facts
 * @property {Locale} locale
 * @property {string} kind
 * @property {string} label
 * @property {string} dueDate
 * @property {Date} createdAt
 * @property {string} name
 * @property {string[]} to
 * @property {string} reference
 * @property {string} buildingName
 * @property {string} buildingAddress
 * @property {string} managerName
 * @property {string} managerPhone
 * @property {string | null} iban
 * @property {string | null} accountHolder
 * @property {Called[]} calls
 * @property {number} amountCents
 *
 * @typedef {{ settings: Settings, letterheadVersion: number }} Firm
 */

/** @type {(locale: Locale) => (key: string, values?: Record<string, unknown>, context?: string) => string} */
const wordsIn = (locale) => (key, replace, context) => textsIn(locale)(`notices.${key}`, { replace, context });

/** Names a line that has no label, unless it is for ordinary charges. @param {BreakdownLine} line @param {Locale} locale */
const natureOf = ({ nature = 'other' }, locale) =>
  nature === 'budget' || nature === 'other' ? '' : NATURE_NAMES[locale][nature];

/** @param {Called} call @param {Locale} locale */
function rowsOf({ lotNumber, label, amountCents, breakdown }, locale) {
  if (!breakdown?.length) return [[lotNumber ?? '', label, '', '', formatMoney(amountCents, locale)]];
  return breakdown.map((line) => [
    lotNumber ?? '',
    uniq([
      line.label || natureOf(line, locale),
      line.key === GENERAL_KEY ? wordsIn(locale)('generalKey') : upperFirst(line.key),
    ])
      .filter(Boolean)
      .join(' · '),
    formatMoney(line.totalCents, locale),
    `${formatSharesIn(line.shares, locale)} / ${formatSharesIn(line.totalShares, locale)}`,
    formatMoney(line.amountCents, locale),
  ]);
}

/**
 * @param {Facts} facts
 * @param {Firm} firm
 * @param {Pick<NoticeContent, 'totals' | 'remark'> & { dueCents: number }} outcome
 * @returns {NoticeContent}
 */
function word(facts, { settings, letterheadVersion }, { dueCents, ...outcome }) {
  const { locale, label, name, reference, buildingName, iban, accountHolder, calls } = facts;
  const t = wordsIn(locale);
  const creditedCents = calls.reduce((left, call) => left - call.amountCents, facts.amountCents);
  const credited = creditedCents === 0 ? [] : [{ lotNumber: null, label, amountCents: creditedCents, breakdown: null }];
  const issuedOn = t('issuedOn', { date: formatDay(parisDateOf(facts.createdAt), locale) });
  const manager = { name: facts.managerName, phone: formatPhone(facts.managerPhone) };
  return {
    locale,
    firmName: settings.firmName,
    letterheadVersion,
    to: facts.to,
    aside: [buildingName, facts.buildingAddress, name && t('owner', { name }), t('reference', { reference }), issuedOn]
      .filter(Boolean)
      .join('\n'),
    title: t('title', {}, facts.kind),
    subject: t('subject', { label, date: formatDay(facts.dueDate, locale) }, facts.kind),
    runningHead: t('subjectOfPages', { label, reference }),
    columns: ['lot', 'line', 'lineTotal', 'shares', 'part'].map((column) => t(column)),
    rows: [...calls, ...credited].flatMap((call) => rowsOf(call, locale)),
    ...outcome,
    transfer: { buildingName, accountHolder, iban, reference, amountCents: dueCents },
    mentions: [t('contact', { ...manager, link: `${settings.publicUrl}/app/` }), t('mention')],
  };
}

/**
 * @typedef {object} DebitFacts
 * @property {import('#server/features/money/debits/announce.js').Announcement | null} debit
 * @property {import('#server/db/tables/debits.js').DebitNews | null} debitNews
 */

/**
 * @param {Locale} locale
 * @param {string} key
 * @param {{ date: string, amountCents: number, reason?: keyof typeof REJECTION_NAMES.fr | null }} debit
 */
function wordDebit(locale, key, debit) {
  const [date, amount] = [formatDay(debit.date, locale), formatMoney(debit.amountCents, locale)];
  const reason = debit.reason && REJECTION_NAMES[locale][debit.reason];
  return textsIn(locale)(`debits.notice.${key}`, { replace: { ...debit, date, amount, reason } });
}

/**
 * @param {Facts & DebitFacts & { previousCents: number, processingCents: number, replacedAt: Date | null }} facts
 * @param {Firm} firm
 */
export function wordAccountNotice(facts, firm) {
  const { locale, kind, amountCents, previousCents, processingCents, replacedAt, debit, debitNews } = facts;
  const t = wordsIn(locale);
  const money = (/** @type {number} */ cents) => formatMoney(cents, locale);
  const balanceCents = amountCents + previousCents - processingCents - (debit?.amountCents ?? 0);
  const dueCents = Math.max(balanceCents, 0);
  /** @type {NoticeContent['totals']} */
  const totals = [
    [t('called', {}, kind), money(amountCents)],
    [t('previous', {}, previousCents < 0 ? 'credit' : undefined), money(previousCents)],
  ];
  if (processingCents > 0) totals.push([t('processing'), money(-processingCents)]);
  if (debit) {
    totals.push([wordDebit(locale, 'total', debit), money(dueCents > 0 ? -debit.amountCents : debit.amountCents)]);
    if (dueCents > 0) totals.push([wordDebit(locale, 'rest', debit), money(dueCents)]);
  } else {
    const label = dueCents > 0 ? t('dueBy', { date: formatDay(facts.dueDate, locale) }) : t('nothingDue');
    totals.push([label, money(dueCents)]);
  }
  const isCancellation = kind === 'cancellation';
  const remark = [
    isCancellation && t('cancels'),
    replacedAt && t('replaces', { date: formatDay(parisDateOf(replacedAt), locale) }),
    debitNews && wordDebit(locale, debitNews.event, debitNews),
    debit && wordDebit(locale, 'announced', debit),
    balanceCents < 0 && t('creditLeft', { amount: money(-balanceCents) }),
  ]
    .filter(Boolean)
    .join(' ');
  const calls = isCancellation
    ? facts.calls.map((call) => ({ ...call, amountCents: -call.amountCents, breakdown: null }))
    : facts.calls;
  return word({ ...facts, calls }, firm, { totals, remark, dueCents });
}

/**
 * One call as it stands today, with nothing of the rest of the account.
 * @param {Facts & { status: CallStatus, debitOn: string | null }} facts
 * @param {Firm} firm
 */
export function wordCallNotice(facts, firm) {
  const { locale, status, amountCents, debitOn } = facts;
  const t = wordsIn(locale);
  const own = isUnpaid(status) ? t('dueBy', { date: formatDay(facts.dueDate, locale) }) : t(status);
  const label = debitOn ? wordDebit(locale, 'total', { date: debitOn, amountCents }) : own;
  const dueCents = isUnpaid(status) && !debitOn ? amountCents : 0;
  return word(facts, firm, { totals: [[label, formatMoney(amountCents, locale)]], remark: '', dueCents });
}

/**
 * The e-mail that carries one person's notices for one act. It gives no IBAN, so that an imitation stands out.
 * @param {{ label: string, content: NoticeContent }[]} notices
 */
export function wordMail(notices) {
  const [{ label, content: first }] = notices;
  const { locale, title, firmName, mentions, transfer } = first;
  const { buildingName } = transfer;
  const t = textsIn(locale);
  const summaries = notices.map(({ content: { to, subject, totals, remark } }) => {
    const lines = totals.map(([name, value]) => t('notices.mail.line', { replace: { name, value } }));
    return [to[0], subject, ...lines, remark].filter(Boolean).join('\n');
  });
  const count = notices.length;
  const opening = t('notices.mail.opening', { count, replace: { count, buildingName } });
  return {
    subject: t('notices.mail.subject', { replace: { title, label, buildingName } }),
    text: [opening, ...summaries, mentions[0], firmName, ...mentions.slice(1)].join('\n\n'),
  };
}
