import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { REVIEW_LIMITS } from '#domain/accounting/bankLines.js';
import { MAX_INSTALMENTS } from '#domain/accounting/budgets.js';
import { MAX_BATCH_LINES } from '#domain/accounting/callBatches.js';
import { MAX_OWNERS_CHASED } from '#domain/accounting/chasing.js';
import { ATTEMPT_MINUTES, MAX_CALLS_PER_PAYMENT, MIN_CARD_CENTS } from '#domain/accounting/payments.js';
import { MAX_DOCUMENT_BYTES, MAX_OPEN_REQUESTS } from '#domain/documents.js';
import { CODE_MINUTES } from '#domain/emailCodes.js';
import { MAX_DOCUMENTS_AT_ONCE } from '#domain/filing/headings.js';
import {
  MAX_ATTACHED_AT_ONCE,
  MAX_PHOTO_BYTES,
  MAX_PHOTOS,
  MAX_UPDATES,
  PHOTO_SIDE_PIXELS,
} from '#domain/incidents.js';
import { INVITATION_LINK_DAYS, MAX_LOTS_PER_INVITATION } from '#domain/invitations.js';
import { MAX_AGENDA_ITEMS, MAX_ATTACHMENTS } from '#domain/meetings.js';
import { MAX_AMOUNT_CENTS } from '#domain/money.js';
import { PERFORMANCE_DAYS_KEPT } from '#domain/performance.js';
import { DELETION_DAYS } from '#domain/privacy.js';
import { LOT_LIMITS } from '#domain/property/buildings.js';
import { MAX_BUILDINGS_HANDED_OVER, MAX_PLANNED_ABSENCES } from '#domain/property/desk.js';
import { IMPORT_LIMITS } from '#domain/property/imports.js';
import { MAX_HEADLINES, MAX_NEWS_BUILDINGS } from '#domain/property/news.js';
import { MAX_LOTS_PER_SALE } from '#domain/property/sales.js';
import { DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE } from '#domain/schemas/common.js';
import { MAX_OWNERS_AT_ONCE } from '#domain/schemas/owners/merging.js';
import { SHARE_DECIMALS } from '#domain/shares.js';
import { SESSION_IDLE_MS } from '#domain/users.js';
import { REQUEST_TIMEOUT_MS } from '#server/app.js';
import { NIGHTLY_BACKUPS_KEPT } from '#server/backups/nightly.js';
import { REQUEST_GRACE_MS } from '#server/cli/serve.js';
import { FORCED_EXIT_MS } from '#server/cli/shutdown.js';
import { LONGEST_BACK_OFF_SECONDS } from '#server/db/jobQueue.js';
import { STOP_WAIT_MS } from '#server/db/jobRunner.js';
import { ATTEMPTS_BEFORE_SHOWN, DEFAULT_RETRY_LIMIT } from '#server/db/jobs.js';
import { RESERVED_BYTES } from '#server/disk.js';
import { STATEMENT_LIMITS } from '#server/features/bank/readers/statement.js';
import { CALLS_PER_MINUTE } from '#server/features/incidents/chat/setup.js';
import { MAX_PRINTED_ENTRIES } from '#server/features/money/statements/statementPdf.js';
import { SENDS_A_DAY, SENDS_AN_HOUR, TRIES } from '#server/features/users/signIn/emailCodes.js';
import { CODE_TIME_MS, PROVIDER_TIME_MS } from '#server/features/users/signIn/signIn.js';
import { TIMEOUT_MS as CHAT_MS } from '#server/gateways/chatApi.js';
import { CONNECT_TIMEOUT_MS as MAIL_MS } from '#server/gateways/mail.js';
import { TIMEOUT_SECONDS as OPEN_ID_SECONDS } from '#server/gateways/openId.js';
import { TIMEOUT_MS as PUSH_MS } from '#server/gateways/push.js';
import { TIMEOUT_MS as STRIPE_MS } from '#server/gateways/stripe.js';
import { MAX_BODY_BYTES } from '#server/http/input.js';
import { LARGEST } from '#server/http/preparePhoto.js';
import { RATE_LIMITS } from '#server/http/rateLimits.js';
import { LARGE_FILE_BYTES, MAX_LARGE_FILES_WAITING } from '#server/tables/inWorker.js';
import { AT_ONCE, DEFAULT_LIMITS, MAX_WAITING } from '#server/worker.js';

const [SECOND, MINUTE, HOUR, DAY] = [1000, 60_000, 3_600_000, 86_400_000];
const UNITS = { '€': 100, kB: 1024, MB: 1024 ** 2, second: SECOND, minute: MINUTE, hour: HOUR, day: DAY };
const FIGURE = /(€)?(\d+(?:,\d{3})*(?:\.\d+)?)(?: (kB|MB|second|minute|hour|day))?/g;

/** By the words before its colon, each item's figures in order: in cents, bytes or milliseconds if they have a unit. */
const LIMITS = {
  'A JSON body or a webhook': [MAX_BODY_BYTES],
  'A document': [MAX_DOCUMENT_BYTES],
  'A photo': [MAX_PHOTO_BYTES, LARGEST.plainJpeg.pixels, LARGEST.other.pixels, PHOTO_SIDE_PIXELS],
  'A spreadsheet': ['fileBytes', 'unpackedBytes', 'rows', 'records', 'columns'].map((key) => IMPORT_LIMITS[key]),
  'A bank statement': ['fileBytes', 'lines', 'accounts', 'nesting', 'amountCents'].map((key) => STATEMENT_LIMITS[key]),
  'Reading a file': [
    DEFAULT_LIMITS.seconds * SECOND,
    DEFAULT_LIMITS.heapMb * UNITS.MB,
    AT_ONCE,
    MAX_WAITING,
    LARGE_FILE_BYTES,
    MAX_LARGE_FILES_WAITING,
  ],
  'Free disk space': [RESERVED_BYTES],
  'A call or a card payment': [MAX_AMOUNT_CENTS, MIN_CARD_CENTS],
  "A lot's shares": [LOT_LIMITS.shares, SHARE_DECIMALS, LOT_LIMITS.keys],
  'A page of a list': [DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE],
  'A budget': [MAX_BATCH_LINES, MAX_INSTALMENTS],
  'A payment': [MAX_CALLS_PER_PAYMENT],
  "A statement's PDF": [MAX_PRINTED_ENTRIES],
  'A bank review': [REVIEW_LIMITS.shownLines, REVIEW_LIMITS.lines],
  'Late payers written to at once': [MAX_OWNERS_CHASED],
  'A sale': [MAX_LOTS_PER_SALE],
  'A merge': [MAX_OWNERS_AT_ONCE],
  'An invitation': [MAX_LOTS_PER_INVITATION],
  'Documents published or withdrawn at once': [MAX_DOCUMENTS_AT_ONCE],
  'Open document requests': [MAX_OPEN_REQUESTS],
  'An announcement': [MAX_NEWS_BUILDINGS, MAX_HEADLINES],
  Managers: [MAX_BUILDINGS_HANDED_OVER, MAX_PLANNED_ABSENCES],
  'A meeting': [MAX_AGENDA_ITEMS, MAX_ATTACHMENTS],
  'An incident': [MAX_PHOTOS, MAX_UPDATES, MAX_ATTACHED_AT_ONCE],
  Requests: [RATE_LIMITS.windowMs, RATE_LIMITS.perAccount, RATE_LIMITS.perAddress],
  'Sign-in codes': [SENDS_AN_HOUR, SENDS_A_DAY, TRIES],
  "The app's calls to Rocket.Chat": [CALLS_PER_MINUTE],
  'A sign-in': [PROVIDER_TIME_MS, CODE_TIME_MS],
  'A code sent by e-mail': [CODE_MINUTES * MINUTE],
  'An unused session': [SESSION_IDLE_MS.coowner, SESSION_IDLE_MS.staff],
  "An invitation's link": [INVITATION_LINK_DAYS * DAY],
  'An open card sheet': [ATTEMPT_MINUTES * MINUTE],
  'The deadline of a data deletion': [DELETION_DAYS * DAY],
  'A performance report': [PERFORMANCE_DAYS_KEPT * DAY],
  'Nightly backups': [NIGHTLY_BACKUPS_KEPT],
  'A request, to arrive whole': [REQUEST_TIMEOUT_MS],
  'Outside services': [STRIPE_MS, CHAT_MS, OPEN_ID_SECONDS * SECOND, PUSH_MS, MAIL_MS],
  Stopping: [REQUEST_GRACE_MS, STOP_WAIT_MS, FORCED_EXIT_MS],
  'A failed job': [DEFAULT_RETRY_LIMIT, LONGEST_BACK_OFF_SECONDS * SECOND, ATTEMPTS_BEFORE_SHOWN],
};

const figuresIn = (text) =>
  [...text.matchAll(FIGURE)].map(([, euro, digits, unit]) =>
    Math.round(Number(digits.replaceAll(',', '')) * (UNITS[euro ?? unit] ?? 1)),
  );

test('every figure of docs/limits.md is the code’s', () => {
  const page = readFileSync(new URL('../../docs/limits.md', import.meta.url), 'utf8');
  const lines = page.replaceAll('\n  ', ' ').split('\n');
  const stated = lines
    .map((line) => [line.replace(/^- (.+?):.*/, '$1'), figuresIn(line)])
    .filter(([, figures]) => figures.length > 0);
  assert.deepEqual(stated, Object.entries(LIMITS));
});
