import { Type } from 'typebox';
import { DOCUMENT_KINDS, REQUEST_STATUSES } from '#domain/documents.js';
import { MAX_DOCUMENTS_AT_ONCE } from '#domain/filing/headings.js';
import { SearchText } from './buildings.js';
import { CalendarDate, ChangesTo, Field, Id, Instant, Nullable, OneOf, PageQuery, ScopeQuery, Seen } from './common.js';
import { Audience, Heading } from './filing.js';
import { lotLabelFields } from './lots.js';

/** @import { Static } from 'typebox' */

export const DocumentKind = OneOf(DOCUMENT_KINDS);
/** @typedef {Static<typeof DocumentKind>} DocumentKind */

/** Enough of a document to list it under a meeting or a request, and to open it. */
export const DocumentFile = Type.Object({
  id: Id,
  title: Type.String(),
  kind: DocumentKind,
  fileUrl: Type.String({ description: 'A path on this server. It needs the session, like any other.' }),
  fileName: Type.String(),
  contentType: Type.String(),
  sizeBytes: Type.Integer(),
});
/** @typedef {Static<typeof DocumentFile>} DocumentFile */

export const Document = Type.Object({
  ...DocumentFile.properties,
  audience: Audience,
  heading: Heading,
  datedOn: CalendarDate,
  expiresOn: Nullable(CalendarDate),
  isDraft: Type.Boolean(),
  revision: Type.Integer({ description: 'Grows each time that the file is replaced.' }),
  publicationId: Nullable(Id),
  buildingId: Nullable(Id),
  buildingName: Nullable(Type.String({ description: "Null for the firm's own papers." })),
  lotId: Nullable(Id),
  lotNumber: Nullable(Type.String()),
  meetingId: Nullable(Id),
  publishedAt: Instant,
});
/** @typedef {Static<typeof Document>} Document */

export const DocumentQuery = PageQuery({
  kind: Type.Optional(DocumentKind),
  buildingId: Type.Optional(Id),
  lotId: Type.Optional(Id),
  audience: Type.Optional(Audience),
  heading: Type.Optional(Heading),
  year: Type.Optional(Type.Integer({ minimum: 1900, maximum: 2099 })),
  q: Type.Optional(Type.String({ ...SearchText, description: 'Starts of words of the title.' })),
  draft: Type.Optional(Type.Boolean()),
  publicationId: Type.Optional(Id),
  order: Type.Optional(OneOf(['publishedAt', 'datedOn'])),
});
/** @typedef {Static<typeof DocumentQuery>} DocumentQuery */

/** The body of an upload is the file, so its details come in the query string. The title defaults to the file's name. */
export const UploadDetails = Type.Object({
  id: Type.Optional(Id),
  title: Type.Optional(Field),
  kind: Type.Optional(DocumentKind),
  heading: Type.Optional(Heading),
  datedOn: Type.Optional(CalendarDate),
  expiresOn: Type.Optional(CalendarDate),
});
/** @typedef {Static<typeof UploadDetails>} UploadDetails */

export const NewDocument = Type.Object({
  ...UploadDetails.properties,
  buildingId: Type.Optional(Id),
  lotId: Type.Optional(Id),
  audience: Type.Optional(Audience),
  draft: Type.Optional(Type.Boolean()),
  notify: Type.Optional(Type.Boolean()),
});
/** @typedef {Static<typeof NewDocument>} NewDocument */

const DocumentFields = Type.Object({
  ...Type.Pick(Document, ['audience', 'heading', 'datedOn', 'expiresOn', 'isDraft', 'buildingId', 'lotId']).properties,
  title: Field,
});

export const DocumentChanges = Type.Object({
  ...ChangesTo(DocumentFields, Document).properties,
  notify: Type.Optional(Type.Boolean({ description: 'False does not tell its new readers.' })),
});
/** @typedef {Static<typeof DocumentChanges>} DocumentChanges */

export const Replacement = Type.Object({ seenRevision: Type.Optional(Type.Integer()) });

export const DocumentIds = Type.Object({
  documentIds: Type.Array(Id, { minItems: 1, maxItems: MAX_DOCUMENTS_AT_ONCE }),
});

export const Publication = Type.Object({
  ...DocumentIds.properties,
  notify: Type.Optional(Type.Boolean()),
  seen: Type.Optional(
    Type.Array(Type.Pick(Document, ['id', 'audience', 'buildingId', 'lotId']), {
      maxItems: MAX_DOCUMENTS_AT_ONCE,
      description: 'Who was to read each. If one has moved or gone since, none is published.',
    }),
  ),
});
/** @typedef {Static<typeof Publication>} Publication */

export const DocumentRequest = Type.Object({
  id: Id,
  ...lotLabelFields,
  ownerAccountId: Id,
  soldOn: Nullable(CalendarDate),
  userId: Nullable(Id),
  type: DocumentKind,
  note: Nullable(Type.String()),
  status: OneOf(REQUEST_STATUSES),
  documentId: Nullable(Id),
  document: Nullable(DocumentFile),
  staffMessage: Nullable(
    Type.String({ description: 'Why it was rejected, or the answer if it was delivered in words.' }),
  ),
  revision: Type.Integer({ description: 'Grows with each edit by a co-owner.' }),
  createdAt: Instant,
  updatedAt: Instant,
});
/** @typedef {Static<typeof DocumentRequest>} DocumentRequest */

const RequestFields = Type.Object({ type: DocumentKind, note: Type.Optional(Nullable(Field)) });

export const NewDocumentRequest = Type.Object({ id: Type.Optional(Id), lotId: Id, ...RequestFields.properties });
/** @typedef {Static<typeof NewDocumentRequest>} NewDocumentRequest */

export const DocumentRequestChanges = ChangesTo(RequestFields, DocumentRequest);
/** @typedef {Static<typeof DocumentRequestChanges>} DocumentRequestChanges */

export const DocumentRequestQuery = PageQuery({
  ...ScopeQuery.properties,
  open: Type.Optional(Type.Boolean({ description: 'True gives the queue, oldest first; false, those answered.' })),
  lotId: Type.Optional(Id),
  ownerAccountId: Type.Optional(Id),
});
/** @typedef {Static<typeof DocumentRequestQuery>} DocumentRequestQuery */

export const Taking = Type.Object({ seen: Seen(DocumentRequest, ['revision']) });
/** @typedef {Static<typeof Taking>} Taking */

export const Rejection = Type.Object({ ...Taking.properties, message: Field });
/** @typedef {Static<typeof Rejection>} Rejection */

export const Delivery = Type.Object({ ...UploadDetails.properties, seenRevision: Type.Optional(Type.Integer()) });
/** @typedef {Static<typeof Delivery>} Delivery */
