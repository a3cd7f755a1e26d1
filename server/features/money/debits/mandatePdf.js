import { friendlyFormatIBAN } from 'ibantools';
import { formatDay, formatTime } from '#domain/dateFormats.js';
import { MANDATE_ENDING_NAMES } from '#domain/names/debits.js';
import { accountVisibleTo } from '#server/features/buildings/index.js';
import { notFound } from '#server/http/errors.js';
import { createLetter } from '#server/print/letter.js';
import { textsIn } from '#server/texts/index.js';

/**
 * The creditor's proof, in the language in which it was signed. With the bank's file, the only place that shows the IBAN:
 * to staff and to its signer. The other members of the account may be co-heirs or a former spouse.
 * @param {import('#server/portal.js').Portal} portal
 * @param {import('#server/features/buildings/index.js').Viewer} user
 * @param {string} id
 */
export async function printMandate(portal, user, id) {
  const mandate = await portal.db
    .selectFrom('mandates')
    .innerJoin('ownerAccounts', 'ownerAccounts.id', 'mandates.ownerAccountId')
    .leftJoin('users', 'users.id', 'mandates.createdBy')
    .selectAll('mandates')
    .select(['ownerAccounts.name as ownerName', 'users.displayName'])
    .where('mandates.id', '=', id)
    .where(accountVisibleTo(user, 'mandates.ownerAccountId'))
    .executeTakeFirst();
  if (!mandate?.debtor) throw notFound('mandate');
  const { locale, creditor, debtor, reference, createdAt, endedAt, ending } = mandate;
  /** @type {(key: string, replace?: object) => string} */
  const t = (key, replace) => textsIn(locale)(`debits.pdf.${key}`, { replace: { ...replace } });

  const title = `${t('title')} ${reference}`;
  const pdf = await createLetter(portal, { title, locale, createdAt });
  pdf.addPage(t('title'), { subject: title });
  pdf.facts([
    [t('reference'), reference],
    [t('type'), t('recurring')],
    [t('ended'), endedAt && ending && `${formatDay(endedAt, locale)} (${MANDATE_ENDING_NAMES[locale][ending]})`],
  ]);
  for (const part of ['authority', 'refund']) pdf.paragraph(t(part, { creditor: creditor.name }));
  pdf.section(t('creditor'));
  pdf.facts([
    [t('name'), creditor.name],
    [t('address'), creditor.address],
    [t('creditorId'), creditor.creditorId],
  ]);
  pdf.section(t('debtor'));
  const { abroad } = debtor;
  const readsAll = user.role === 'staff' || user.id === mandate.createdBy;
  pdf.facts([
    [t('name'), debtor.name],
    [t('address'), abroad && readsAll ? [abroad.street, abroad.city, abroad.country].join(', ') : null],
    ['IBAN', readsAll ? friendlyFormatIBAN(debtor.iban) : mandate.maskedIban],
    ['BIC', abroad?.bic ?? null],
    [t('owner'), mandate.ownerName],
  ]);
  pdf.section(t('signature'));
  const signed = { date: formatDay(mandate.signedOn, locale), time: formatTime(createdAt, locale) };
  pdf.paragraph(t(mandate.isPaper ? 'onPaper' : 'inPortal', { ...signed, name: mandate.displayName || debtor.name }));
  pdf.smallPrint(t('rights'));
  return { body: pdf.finish(), fileName: `${title}.pdf`, contentType: 'application/pdf' };
}
