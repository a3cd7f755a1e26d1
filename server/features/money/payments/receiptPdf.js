import uniq from 'lodash/uniq.js';
import { formatDay } from '#domain/dateFormats.js';
import { formatMoney } from '#domain/money.js';
import { ApiError } from '#server/http/errors.js';
import { createLetter } from '#server/print/letter.js';
import { textsIn } from '#server/texts/index.js';
import { findReceipt } from './queries.js';

/** @import { SignedInUser } from '#server/http/fastify.js' */
/** @import { Portal } from '#server/portal.js' */

/** @param {Portal} portal @param {SignedInUser} user @param {string} paymentId */
export async function printReceipt(portal, user, paymentId) {
  const { payment, lines, totalCents, buildingAddress } = await findReceipt(portal, user, paymentId);
  if (payment.status !== 'succeeded' || payment.method === 'credit')
    throw new ApiError(409, 'no_receipt', 'Only a payment that succeeded has a receipt.');
  const paid = lines.filter((line) => line.status === 'succeeded');
  const { locale } = user;
  const t = textsIn(locale);

  const title = t('payments.receipt.title');
  const letter = await createLetter(portal, { title, locale });
  letter.addPage(title);
  letter.plate(t('payments.receipt.received'), formatMoney(totalCents, locale));
  letter.facts([
    [t('payments.columns.date'), formatDay(payment.date, locale)],
    [t('payments.columns.owner'), uniq(paid.map((line) => line.ownerName).filter(Boolean)).join(', ')],
    [t('payments.columns.building'), `${payment.buildingName}\n${buildingAddress}`],
    [t('payments.columns.method'), t(`payments.methods.${payment.method}`)],
    [t('payments.columns.paymentReference'), payment.reference],
  ]);
  letter.section(t('payments.receipt.calls'));
  letter.table(
    [
      { title: t('payments.columns.lot'), share: 0.12 },
      { title: t('payments.columns.call'), share: 0.44 },
      { title: t('payments.columns.reference'), share: 0.25 },
      { title: t('payments.receipt.amount'), share: 0.19, align: 'right' },
    ],
    paid.map((line) => [
      line.lotNumber ?? '',
      line.label ?? t(line.isRefunded ? 'payments.refunded' : 'payments.surplus'),
      line.callReference ?? '',
      formatMoney(line.amountCents, locale),
    ]),
  );
  letter.paragraph(t('payments.receipt.reservation'));

  const fileName = `${t('payments.files.receipt', { date: payment.date })}.pdf`;
  return { body: letter.finish(), fileName, contentType: 'application/pdf' };
}
