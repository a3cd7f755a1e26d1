import assert from 'node:assert/strict';
import { test } from 'node:test';
import { REJECTION_CODES } from '#domain/accounting/debits.js';
import { FLAG_KINDS } from '#domain/accounting/payments.js';
import { DOCUMENT_KINDS } from '#domain/documents.js';
import { INCIDENT_CATEGORIES, INCIDENT_STATUSES } from '#domain/incidents.js';
import { NOTIFICATION_KINDS } from '#domain/notifications.js';
import { LOCALES } from '#domain/users.js';
import { writeNotice } from './wording.js';

const params = {
  label: 'Travaux',
  title: 'Budget',
  excerpt: 'Bonjour',
  buildingName: 'Les Lilas',
  lotNumber: '4',
  count: 1,
  amountCents: 123_456,
  dueDate: '2027-01-05',
  startsAt: '2027-07-01T22:30:00.000Z',
  formerStartsAt: '2027-06-01T16:00:00.000Z',
  publishedAt: '2027-01-05T09:00:00.000Z',
  type: 'minutes',
  category: 'leak',
  reason: 'refund',
  rejection: 'AM04',
};
const variants = [
  { count: 3 },
  ...['postponed', 'advanced', 'reopened'].map((status) => ({ status })),
  ...DOCUMENT_KINDS.map((type) => ({ type })),
  ...INCIDENT_CATEGORIES.map((category) => ({ category })),
  ...FLAG_KINDS.map((reason) => ({ reason })),
  ...REJECTION_CODES.map((rejection) => ({ rejection })),
  ...['debited', 'restored'].map((status) => ({ status })),
];

test('every kind has words for every code, in both languages', () => {
  for (const kind of NOTIFICATION_KINDS) {
    for (const variant of variants) {
      const [french, english] = LOCALES.map((locale) =>
        writeNotice({ kind, params: { ...params, ...variant } }, locale),
      );
      assert.doesNotMatch(
        [french, english].flatMap(Object.values).join(),
        /notifications\.|\{\{|undefined|false/,
        kind,
      );
      assert.notEqual(french.title, english.title, kind);
    }
  }
});

test('each status has a title of its own', () => {
  const statusesByKind = {
    incidentStatusChanged: INCIDENT_STATUSES,
    requestStatusChanged: ['submitted', 'in_progress', 'delivered', 'rejected', 'reopened'],
  };
  for (const [kind, statuses] of Object.entries(statusesByKind)) {
    for (const locale of LOCALES) {
      const titles = statuses.map((status) => writeNotice({ kind, params: { ...params, status } }, locale).title);
      assert.equal(new Set(titles).size, statuses.length);
    }
  }
});

test('a meeting is given in Paris time', () => {
  const bodies = LOCALES.map((locale) =>
    writeNotice({ kind: 'meetingReminder', params }, locale).body.replace(/\s/g, ' '),
  );
  assert.deepEqual(bodies, [
    'Les Lilas : le 2 juillet 2027 à 0 h 30.',
    'Les Lilas: 2 July 2027 at 00:30 (Paris time).',
  ]);
});

test('a typed value that looks like a placeholder takes the place of no other', () => {
  const { body } = writeNotice({ kind: 'callIssued', params: { ...params, label: '{{amount}}' } }, 'en');
  assert.equal(body, '{{amount}}: €1,234.56 due by 5 January 2027 (Les Lilas).');
});
