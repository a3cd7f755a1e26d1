import intersection from 'lodash/intersection';
import keyBy from 'lodash/keyBy';
import omit from 'lodash/omit';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { totalOf } from '#domain/accounting/calls';
import { showToast } from '#src/components/basics/Toast';
import { useConfirmBankLinesMutation, useGetBankReviewQuery, useSetBankLineAsideMutation } from '#src/redux/money/bank';
import { useIsOnline } from '#src/redux/offline/connection';

/** @import { Allocation, Confirmed, EnteredReceipt, ReviewedLine } from '#domain/schemas/money/bankLines' */

/**
 * What staff did to a line. It holds what they saw, since a proposal may change when the list is refreshed.
 * @typedef {{ allocation: Allocation, isTicked: boolean, isOwn: boolean, receipts: EnteredReceipt[] }} Choice
 * @typedef {ReviewedLine & { allocation: Allocation | null, isTicked: boolean, isOwn: boolean }} Line
 * @typedef {{ decided: Line[], seen: { receiptIds: string[] } }} Decisions
 * @typedef {ReturnType<typeof useReview>} Review
 */

/** @type {import('#domain/schemas/money/bankLines').Review} */
const NOTHING = { lineCount: 0, lines: [], owners: [], receipts: [] };

/**
 * A building's lines to review, with what staff have ticked and chosen. Nothing but setting aside is saved before `confirm`.
 * @param {string} buildingId
 */
export function useReview(buildingId) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const query = useGetBankReviewQuery(buildingId);
  const [send, { isLoading: isConfirming }] = useConfirmBankLinesMutation();
  const [sendAside] = useSetBankLineAsideMutation();
  const [choices, setChoices] = useState(/** @type {Record<string, Choice | undefined>} */ ({}));
  const [refused, setRefused] = useState(/** @type {(Confirmed['refused'][number] & { line: Line })[]} */ ([]));
  const [failure, setFailure] = useState(/** @type {{ error: unknown, decisions?: Decisions } | null} */ (null));
  // They leave at once, not when the list comes back.
  const [gone, setGone] = useState({ from: NOTHING, ids: /** @type {string[]} */ ([]) });
  const data = query.currentData ?? NOTHING;
  const { receipts } = data;

  const ownerById = useMemo(() => keyBy(data.owners, 'id'), [data.owners]);
  /** @type {Line[]} */
  const lines = useMemo(() => {
    const goneIds = new Set(gone.from === data ? gone.ids : []);
    // What needs a person comes first.
    return sortBy(data.lines, 'isSure')
      .filter(({ id }) => !goneIds.has(id))
      .map((line) => ({
        ...line,
        allocation: line.proposal,
        isTicked: line.isSure,
        isOwn: false,
        ...choices[line.id],
      }));
  }, [data, choices, gone]);
  const ticked = lines.filter(({ isTicked }) => isTicked);
  const canConfirm = isOnline && ticked.length > 0;

  /** @param {string} id @param {Omit<Choice, 'receipts'>} choice */
  function note(id, choice) {
    // What was sent is no longer what staff want.
    setFailure(null);
    setChoices((earlier) => ({ ...earlier, [id]: { ...choice, receipts } }));
  }
  /** @param {string[]} ids */
  function remove(ids) {
    setGone((earlier) => ({ from: data, ids: earlier.from === data ? [...earlier.ids, ...ids] : ids }));
    setChoices((earlier) => omit(earlier, ids));
  }

  /** Sending the same decisions again records nothing twice, and says what became of each. @param {Decisions} decisions */
  async function submit(decisions) {
    const { decided, seen } = decisions;
    const outcome = await send({
      buildingId,
      lines: decided.map(({ id, allocation }) => ({ id, ...allocation })),
      seen,
    });
    setFailure(outcome.error ? { error: outcome.error, decisions } : null);
    const refusalOf = keyBy(outcome.data?.refused, 'id');
    const [turnedDown, done] = partition(decided, ({ id }) => refusalOf[id]);
    setRefused(turnedDown.map((line) => ({ ...refusalOf[line.id], line })));
    if (!outcome.data) return;
    setChoices((earlier) => omit(earlier, Object.keys(refusalOf)));
    remove(done.map(({ id }) => id));
    const count = outcome.data.confirmedCount + outcome.data.repeatedCount;
    if (count > 0) showToast(t('bank.confirm.done', { count }));
  }

  async function confirm() {
    if (!canConfirm || isConfirming) return;
    const seenLists = uniq(ticked.map(({ id }) => choices[id]?.receipts ?? receipts));
    const seen = { receiptIds: intersection(...seenLists.map((list) => list.map(({ id }) => id))) };
    await submit({ decided: ticked, seen });
  }

  /** @param {Line} line */
  async function setAside({ id }) {
    const outcome = await sendAside(id);
    setFailure(outcome.error ? { error: outcome.error } : null);
    if (outcome.error) return;
    remove([id]);
    showToast(t('bank.aside.done'));
  }

  const unanswered = failure?.decisions;
  return {
    query,
    lines,
    unlistedCount: data.lineCount - data.lines.length,
    owners: data.owners,
    ownerById,
    receipts,
    ticked: { count: ticked.length, cents: totalOf(ticked) },
    hasOwnChoices: lines.some(({ isOwn }) => isOwn),
    refused,
    error: failure?.error,
    retry: unanswered && (() => submit(unanswered)),
    forgetFailure: () => setFailure(null),
    isOnline,
    isConfirming,
    canConfirm,
    confirm,
    setAside,
    /** @param {Line} line @param {boolean} isTicked */
    tick: ({ id, allocation, isOwn }, isTicked) => allocation && note(id, { allocation, isOwn, isTicked }),
    /** @param {Line} line @param {Allocation} allocation */
    choose: ({ id }, allocation) => note(id, { allocation, isOwn: true, isTicked: true }),
  };
}
