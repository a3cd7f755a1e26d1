import { IdParams, PageOf } from '#domain/schemas/common.js';
import { UploadDetails } from '#domain/schemas/documents.js';
import { Cancellation, Meeting, MeetingChanges, MeetingQuery, NewMeeting } from '#domain/schemas/meetings.js';
import { scopeOf } from '#server/features/buildings/index.js';
import { sendFile } from '#server/http/files.js';
import { calendarFileOf } from './calendarFile.js';
import { attachToMeeting, cancelMeeting, correctMeeting, publishMeeting } from './changes.js';
import { listMeetings, requireMeeting } from './queries.js';

/** @type {import('#server/features/index.js').Routes} */
export function routes(app, portal) {
  const { db } = portal;
  const oneMeeting = { params: IdParams, response: { 200: Meeting } };

  app.get(
    '/meetings',
    { schema: { summary: 'List general meetings', querystring: MeetingQuery, response: { 200: PageOf(Meeting) } } },
    ({ user, query }) => listMeetings(db, user, query, portal.now(), scopeOf(portal, user, query)),
  );

  app.get('/meetings/:id', { schema: { summary: 'Read a meeting', ...oneMeeting } }, ({ user, params }) =>
    requireMeeting(db, user, params.id),
  );

  app.get(
    '/meetings/:id/calendar',
    { schema: { summary: 'Download a meeting as an .ics file', params: IdParams } },
    async ({ user, params }, reply) =>
      sendFile(reply, calendarFileOf(portal, await requireMeeting(db, user, params.id), user.locale)),
  );

  app.post(
    '/meetings',
    {
      config: { access: 'staff' },
      schema: { summary: 'Publish a meeting', body: NewMeeting, response: { 201: Meeting } },
    },
    async ({ user, body }, reply) =>
      reply.status(201).send(await db.transaction().execute((trx) => publishMeeting(trx, portal, user, body))),
  );

  app.patch(
    '/meetings/:id',
    {
      config: { access: 'staff' },
      schema: { summary: 'Correct the given fields of a meeting', body: MeetingChanges, ...oneMeeting },
    },
    ({ user, params, body }) =>
      db.transaction().execute((trx) => correctMeeting(trx, portal, user, { ...body, id: params.id })),
  );

  app.post(
    '/meetings/:id/cancel',
    { config: { access: 'staff' }, schema: { summary: 'Cancel a meeting', body: Cancellation, ...oneMeeting } },
    ({ user, params, body }) =>
      db.transaction().execute((trx) => cancelMeeting(trx, portal, user, { ...body, id: params.id })),
  );

  app.post(
    '/meetings/:id/documents',
    {
      config: { access: 'staff' },
      schema: {
        summary: 'Attach a file, such as the minutes, to a meeting',
        consumes: ['multipart/form-data'],
        querystring: UploadDetails,
        ...oneMeeting,
      },
    },
    (request) => attachToMeeting(portal, request, request.params.id, request.query),
  );
}
