/** @import { CalendarDate } from '#domain/dates.js' */
/** @import { Rules } from '#domain/validation.js' */

export const CALL_STATUSES = /** @type {const} */ (['open', 'processing', 'paid', 'failed', 'overdue', 'cancelled']);

/**
 * @typedef {(typeof CALL_STATUSES)[number]} CallStatus
 * @typedef {Exclude<CallStatus, 'overdue'>} StoredCallStatus Overdue is an open call seen after its due date.
 */

/** Every debit is a call, so that it can be paid. */
export const CALL_KINDS = /** @type {const} */ (['call', 'opening', 'adjustment', 'fee']);

/** What a sum is called for. `other` is for what has no nature, or whose nature was not given. */
export const NATURES = /** @type {const} */ (['budget', 'works', 'worksFund', 'advance', 'other']);

/** @type {Record<StoredCallStatus, StoredCallStatus[]>} */
const CALL_MOVES = {
  open: ['processing', 'paid', 'cancelled'],
  processing: ['paid', 'failed', 'open'],
  // A declined intent can still succeed, or be declined again for another reason.
  failed: ['processing', 'paid', 'failed', 'cancelled'],
  paid: ['open'],
  cancelled: [],
};

export const MAX_CALL_LABEL_LENGTH = 120;
export const MAX_REASON_LENGTH = 300;

/** @param {StoredCallStatus} status */
export const statusesLeadingTo = (status) =>
  /** @type {StoredCallStatus[]} */ (Object.keys(CALL_MOVES)).filter((from) => CALL_MOVES[from].includes(status));

/**
 * Overdue is worked out at each reading, so it turns at Paris midnight exactly and depends on no job. A call that
 * is to be debited is not late.
 * @param {{ status: CallStatus, dueDate: CalendarDate, debitOn?: CalendarDate | null }} call
 * @param {CalendarDate} today In Paris.
 * @returns {CallStatus}
 */
export const statusOn = ({ status, dueDate, debitOn }, today) =>
  status === 'open' && dueDate < today && !debitOn ? 'overdue' : status;

/** @param {CallStatus} status */
export const isPayable = (status) => status === 'open' || status === 'overdue' || status === 'failed';

/** @param {CallStatus} status */
export const isUnpaid = (status) => isPayable(status) || status === 'processing';

/** @param {{ amountCents: number }[]} items */
export const totalOf = (items) => items.reduce((total, item) => total + item.amountCents, 0);

/** Names one call. Earlier notices asked owners to write it on a transfer, so staff can search for it. @param {string} callId */
export const callReference = (callId) => `AF-${callId.slice(-8).toUpperCase()}`;

/** Who a transfer is made out to, in any language. @param {string} buildingName */
export const payeeName = (buildingName) => `Syndicat des copropriétaires – ${buildingName}`;

/**
 * The ends of the call ids that a bank statement's wording names. Banks drop hyphens and change case.
 * @param {string} text
 */
export const findReferences = (text) =>
  [...text.matchAll(/AF[- ]?([0-9a-f]{8})/gi)].map(([, ending]) => ending.toLowerCase());

/** @type {Rules} */
export const callRules = {
  lotId: { presence: true },
  label: { presence: true, length: { maximum: MAX_CALL_LABEL_LENGTH } },
  amountCents: { presence: true, cents: true },
  dueDate: { presence: true, calendarDate: true },
};

/** For withdrawing a call and reversing a payment. @type {Rules} */
export const reasonRules = { reason: { presence: true, length: { maximum: MAX_REASON_LENGTH } } };
