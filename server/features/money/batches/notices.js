import { setImmediate } from 'node:timers/promises';
import { friendlyFormatIBAN } from 'ibantools';
import keyBy from 'lodash/keyBy.js';
import uniq from 'lodash/uniq.js';
import upperFirst from 'lodash/upperFirst.js';
import { isUnpaid, payeeName } from '#domain/calls.js';
import { parisDateOf } from '#domain/dates.js';
import { formatMoney } from '#domain/money.js';
import { formatPhone } from '#domain/phone.js';
import { formatSharesIn, GENERAL_KEY } from '#domain/shares.js';
import { anyOf } from '#server/db/anyOf.js';
import { OWNER_NAME } from '#server/features/buildings/index.js';
import { findCallsForNotices } from '#server/features/money/calls/queries.js';
import { ApiError, notFound } from '#server/http/errors.js';
import { createLetter } from '#server/print/letter.js';
import { formatDay } from '#server/texts/dates.js';
import { textsIn } from '#server/texts/index.js';
import { getBatch } from './batches.js';

/** @import { Locale } from '#domain/schemas/users.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { SignedInUser } from '#server/http/fastify.js' */
/** @import { Portal } from '#server/portal.js' */
/** @import { Letter } from '#server/print/letter.js' */
/** @typedef {Awaited<ReturnType<typeof findNotices>>[number]} Notice */

/**
 * In the order of owners' names, so that one owner's pages go in one envelope.
 * @param {Db} db
 * @param {SignedInUser} user
 * @param {{ callId: string } | { batchId: string }} which
 */
async function findNotices(db, user, which) {
  const calls = await findCallsForNotices(db, user, which);
  const callsByHolding = keyBy(
    calls.filter(({ holdingId }) => holdingId),
    'holdingId',
  );
  const addressees = await db
    .selectFrom('holdings')
    .innerJoin('lots', 'lots.id', 'holdings.lotId')
    .innerJoin('buildings', 'buildings.id', 'lots.buildingId')
    .select(['holdings.id as holdingId', OWNER_NAME.as('ownerName'), 'lots.number as lotNumber'])
    .select(['buildings.name as buildingName', 'address', 'iban', 'managerName', 'managerPhone'])
    .select((eb) =>
      eb
        .exists(eb.selectFrom('holdingOwners').select('userId').whereRef('holdingId', '=', 'holdings.id'))
        .as('hasAccount'),
    )
    .where('holdings.id', '=', anyOf(Object.keys(callsByHolding)))
    .orderBy('ownerName')
    .orderBy('lots.position')
    .execute();
  return addressees.map((addressee) => ({ ...callsByHolding[addressee.holdingId], ...addressee }));
}

/**
 * @param {Letter} letter
 * @param {Notice} notice
 * @param {{ locale: Locale, publicUrl: string }} options
 */
function writeNotice(letter, notice, { locale, publicUrl }) {
  /** @type {(key: string, values?: Record<string, string>) => string} */
  const t = (key, values) => textsIn(locale)(`callBatches.${key}`, { ...values });
  const date = formatDay(notice.dueDate, locale);

  letter.addPage(t('title'), { subject: t('subjectOfPages', { lot: notice.lotNumber, reference: notice.reference }) });
  letter.facts([
    [t('owner'), notice.ownerName],
    [t('building'), `${notice.buildingName}\n${notice.address}`],
    [t('lot'), notice.lotNumber],
    [t('subject'), notice.label],
    [t('issuedOn'), formatDay(parisDateOf(notice.createdAt), locale)],
    [t('dueDate'), date],
  ]);
  letter.plate(
    isUnpaid(notice.status) ? t('dueBy', { date }) : t(notice.status),
    formatMoney(notice.amountCents, locale),
  );

  if (notice.breakdown.length > 0) {
    letter.section(t('breakdown'));
    letter.table(
      [
        { title: t('line'), share: 0.38 },
        { title: t('lineTotal'), share: 0.21, align: 'right' },
        { title: t('shares'), share: 0.23, align: 'right' },
        { title: t('part'), share: 0.18, align: 'right' },
      ],
      notice.breakdown.map((line) => [
        uniq([line.label, line.key === GENERAL_KEY ? t('generalKey') : upperFirst(line.key)])
          .filter(Boolean)
          .join('\n'),
        formatMoney(line.totalCents, locale),
        `${formatSharesIn(line.shares, locale)} / ${formatSharesIn(line.totalShares, locale)}`,
        formatMoney(line.amountCents, locale),
      ]),
    );
  }
  if (isUnpaid(notice.status)) {
    letter.section(t('howToPay'));
    letter.facts([
      [t('payee'), payeeName(notice.buildingName)],
      [t('iban'), notice.iban && friendlyFormatIBAN(notice.iban)],
      [t('reference'), notice.reference],
      [t('online'), `${publicUrl}/app/`],
    ]);
  }
  letter.paragraph(t('contact', { name: notice.managerName, phone: formatPhone(notice.managerPhone) }));
}

/**
 * The pages are written while the file is sent, one a turn of the event loop, so that a large building holds nobody up.
 * @param {Portal} portal
 * @param {Notice[]} notices
 * @param {{ title: string, locale: Locale }} options
 */
async function printNotices(portal, notices, { title, locale }) {
  const letter = await createLetter(portal, { title, locale });
  async function writePages() {
    for (const notice of notices) {
      await setImmediate();
      if (letter.stream.destroyed) return;
      writeNotice(letter, notice, { locale, publicUrl: portal.settings.publicUrl });
    }
    letter.finish();
  }
  writePages().catch((error) => letter.stream.destroy(error));
  return { body: letter.stream, fileName: `${title}.pdf`, contentType: 'application/pdf' };
}

/**
 * @param {Portal} portal
 * @param {SignedInUser} user
 * @param {string} callId
 */
export async function printCallNotice(portal, user, callId) {
  const [notice] = await findNotices(portal.db, user, { callId });
  if (!notice) throw notFound('call');
  const title = `${textsIn(user.locale)('callBatches.title')} ${notice.reference}`;
  return printNotices(portal, [notice], { title, locale: user.locale });
}

/**
 * For the post, so always in French, and without the calls that were withdrawn.
 * @param {Portal} portal
 * @param {SignedInUser} staff
 * @param {{ batchId: string, byPost?: boolean }} which
 */
export async function printBatchNotices(portal, staff, { batchId, byPost }) {
  const { label } = await getBatch(portal.db, batchId);
  const notices = (await findNotices(portal.db, staff, { batchId })).filter(
    ({ status, hasAccount }) => status !== 'cancelled' && !(byPost && hasAccount),
  );
  if (notices.length === 0) throw new ApiError(409, 'no_notices', 'There is no notice to print.');
  return printNotices(portal, notices, { title: textsIn('fr')('callBatches.titleOfAll', { label }), locale: 'fr' });
}
