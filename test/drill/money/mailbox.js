import groupBy from 'lodash/groupBy.js';
import uniqBy from 'lodash/uniqBy.js';

const LOST_REPLY_EVERY = 7;

/** Keeps every e-mail, where the stand-in keeps the last thousand, and now and then fails to acknowledge one. */
export function watchMailbox(mail) {
  const received = [];
  let isFailing = true;
  let count = 0;
  mail.faults.acknowledgeAfter(() => {
    received.push(...mail.messages.splice(0));
    if (isFailing && count++ % LOST_REPLY_EVERY === 0) throw new Error('The acknowledgement was lost.');
  });
  const distinct = () => uniqBy(received, 'messageId');

  return {
    stopFailing: () => void (isFailing = false),
    countRepeats: () => received.length - distinct().length,
    /** What a mailbox that drops copies shows, each with the `id` in its Message-ID. */
    readBy: ({ user }) =>
      distinct()
        .filter(({ to }) => to === user.email)
        .map((message) => ({ ...message, id: message.messageId.slice(1).split('@')[0] })),
    /** A notification's e-mail has a link of its own, so the same text under two ids is one e-mail doubled. */
    findDoubles: () =>
      Object.values(
        groupBy(
          distinct().filter(({ text }) => text.includes('/notifications?open=')),
          ({ to, text }) => to + text,
        ),
      ).flatMap(([{ to, subject }, ...copies]) => (copies.length > 0 ? `${subject}, to ${to}` : [])),
  };
}
