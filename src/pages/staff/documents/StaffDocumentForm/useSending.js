import isEqual from 'lodash/isEqual';
import { useState } from 'react';
import {
  useChangeDocumentMutation,
  usePublishDraftsMutation,
  useUploadDraftMutation,
  useWithdrawDocumentsMutation,
} from '#src/redux/documents/filing';
import { codeOf, statusOf } from '#src/utils/errors';
import { retryDelayMs } from '#src/utils/retryDelay';
import { filingOf } from './deposit';

/** @import { Destination, Entry } from './deposit' */

const UPLOADS_AT_ONCE = 3;
/** Their waits add up to more than a window of the server's rate limit. */
const RETRIES = 5;

const mayPass = (/** @type {unknown} */ error) => [undefined, 429, 503].includes(statusOf(error));
/** Any other failure would meet the next file too. */
const isAboutTheFile = (/** @type {unknown} */ error) => [400, 409, 413].includes(statusOf(error) ?? 0);

/**
 * @template Result
 * @param {() => Promise<Result>} send Safe to repeat.
 */
async function persistently(send) {
  for (let retries = 0; ; retries += 1) {
    try {
      return await send();
    } catch (error) {
      if (retries === RETRIES || !mayPass(error)) throw error;
      await new Promise((resolve) => setTimeout(resolve, retryDelayMs(retries)));
    }
  }
}

/**
 * Sends files as drafts, then publishes them in one act, so that nobody sees or hears of half a batch. Sending again
 * takes up where it stopped.
 */
export function useSending() {
  const [upload] = useUploadDraftMutation();
  const [change] = useChangeDocumentMutation();
  const [publish] = usePublishDraftsMutation();
  const [withdraw] = useWithdrawDocumentsMutation();
  /** By id, the filing that the server has. Null when it may have the file. */
  const [sent] = useState(() => /** @type {Map<string, object | null>} */ (new Map()));
  const [failures, setFailures] = useState(/** @type {Record<string, unknown>} */ ({}));
  const [doneCount, setDoneCount] = useState(/** @type {number | null} */ (null));

  /** @param {Entry} entry @param {Destination} destination */
  async function store(entry, destination) {
    const { id, file } = entry;
    const filing = filingOf(entry, destination);
    const known = sent.get(id);
    if (isEqual(known, filing)) return;
    sent.set(id, null);
    const correct = () => change({ id, ...filing }).unwrap();
    const create = () =>
      upload({ id, file, ...filing, expiresOn: filing.expiresOn ?? undefined })
        .unwrap()
        .catch((error) => (codeOf(error) === 'already_saved' ? correct() : Promise.reject(error)));
    await persistently(known ? correct : create);
    sent.set(id, filing);
  }

  /** @param {Entry[]} entries @param {Destination} destination */
  async function storeAll(entries, destination) {
    const queue = [...entries];
    /** @type {Record<string, unknown>} */
    const failed = {};
    async function work() {
      for (let entry = queue.shift(); entry; entry = queue.shift()) {
        try {
          await store(entry, destination);
          setDoneCount((count) => (count ?? 0) + 1);
        } catch (error) {
          failed[entry.id] = error;
          if (!isAboutTheFile(error)) queue.length = 0;
        }
      }
    }
    await Promise.all(Array.from({ length: UPLOADS_AT_ONCE }, work));
    setFailures(failed);
    if (Object.keys(failed).length > 0) throw { code: 'files_not_sent' };
  }

  return {
    failures,
    /** Null unless files are being sent. */
    doneCount,
    /** @param {Entry[]} entries @param {Destination} destination @param {'notify' | 'quiet' | 'draft'} way */
    async send(entries, destination, way) {
      setFailures({});
      setDoneCount(0);
      try {
        await storeAll(entries, destination);
        const documentIds = entries.map(({ id }) => id);
        if (way !== 'draft') await persistently(() => publish({ documentIds, notify: way === 'notify' }).unwrap());
      } finally {
        setDoneCount(null);
      }
    },
    /** Takes back what an earlier try left of a file. If that fails, it stays among the drafts. */
    forget: (/** @type {string} */ id) => void (sent.delete(id) && withdraw([id])),
  };
}
