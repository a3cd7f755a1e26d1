import { Type } from 'typebox';
import { CalendarDate, Id, Instant, Nullable, OneOf, PageQuery, ScopeQuery, Seen } from '#domain/schemas/common.js';

/** @import { Static } from 'typebox' */

/** `withdrawn` is a notice whose calls were all cancelled before it went out. */
const NoticeStatus = OneOf(/** @type {const} */ (['sending', 'emailed', 'toPost', 'posted', 'withdrawn']));

/** `failed` was put off by the mail server for too long, or cut short with no answer. */
const MailStatus = OneOf(/** @type {const} */ (['waiting', 'sending', 'sent', 'refused', 'failed']));
/** @typedef {Static<typeof MailStatus>} MailStatus */

export const Notice = Type.Object({
  id: Id,
  ownerAccountId: Id,
  ownerName: Type.String(),
  buildingName: Type.String(),
  label: Type.String(),
  dueDate: CalendarDate,
  amountCents: Type.Integer({ description: 'What it calls, or credits if negative, without the previous balance.' }),
  createdAt: Instant,
  status: NoticeStatus,
  isCancelled: Type.Boolean({ description: 'All its calls have been cancelled since.' }),
  isCancellation: Type.Boolean({ description: 'It takes back all or part of an earlier notice.' }),
  postedAt: Nullable(Instant),
  hasAddress: Type.Boolean(),
  mails: Type.Array(Type.Object({ email: Nullable(Type.String()), status: MailStatus }), {
    description: 'For staff only. An address is null once its owner’s data is deleted.',
  }),
});
/** @typedef {Static<typeof Notice>} Notice */

export const NoticeQuery = PageQuery({
  ...ScopeQuery.properties,
  ownerAccountId: Type.Optional(Id),
  batchId: Type.Optional(Id),
  status: Type.Optional(NoticeStatus),
});
/** @typedef {Static<typeof NoticeQuery>} NoticeQuery */

export const NoticeChanges = Type.Object({ isPosted: Type.Boolean() });

export const PileQuery = Type.Object({ ...ScopeQuery.properties, batchId: Type.Optional(Id) });

export const Pile = Type.Object({
  count: Type.Integer(),
  printedCount: Type.Integer(),
  withoutAddressCount: Type.Integer(),
});
/** @typedef {Static<typeof Pile>} Pile */

export const Posting = Type.Object({ ...PileQuery.properties, seen: Seen(Pile, ['printedCount']) });
/** @typedef {Static<typeof Posting>} Posting */

export const NoticeProgress = Type.Object({
  total: Type.Integer({ description: 'Zero for a batch that was issued before notices were kept.' }),
  made: Type.Integer(),
  sending: Type.Integer(),
  emailed: Type.Integer(),
  toPost: Type.Integer(),
  posted: Type.Integer(),
});
/** @typedef {Static<typeof NoticeProgress>} NoticeProgress */
