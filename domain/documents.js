/** @import { Rules } from './validation.js' */

/** A request's `type` and a document's `kind` share these values. */
export const DOCUMENT_KINDS = /** @type {const} */ (['statement', 'minutes', 'rules', 'insurance', 'other']);

export const REQUEST_STATUSES = /** @type {const} */ (['submitted', 'in_progress', 'delivered', 'rejected']);
/** @typedef {(typeof REQUEST_STATUSES)[number]} RequestStatus */

export const MAX_OPEN_REQUESTS = 5;
export const MAX_REQUEST_NOTE_LENGTH = 500;
export const MAX_DOCUMENT_BYTES = 50 * 1024 * 1024;

/** The formats that staff may publish, by extension. None of them can carry a script or a macro that runs unasked. */
export const DOCUMENT_FORMATS = /** @type {const} */ ({
  pdf: 'application/pdf',
  jpg: 'image/jpeg',
  png: 'image/png',
  doc: 'application/msword',
  xls: 'application/vnd.ms-excel',
  docx: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  odt: 'application/vnd.oasis.opendocument.text',
  ods: 'application/vnd.oasis.opendocument.spreadsheet',
});

const KNOWN_EXTENSION = new RegExp(`\\.(${Object.keys(DOCUMENT_FORMATS).join('|')}|jpeg)$`, 'i');

export const withoutExtension = (/** @type {string} */ fileName) => fileName.replace(KNOWN_EXTENSION, '');

/**
 * What can be done to a request, and in which statuses.
 * @satisfies {Record<string, readonly RequestStatus[]>}
 */
const ALLOWED_STATUSES = /** @type {const} */ ({
  edit: ['submitted'],
  withdraw: ['submitted', 'in_progress'],
  take: ['submitted'],
  deliver: ['submitted', 'in_progress'],
  reject: ['submitted', 'in_progress'],
});
/** @typedef {keyof typeof ALLOWED_STATUSES} RequestAction */

/**
 * @param {{ status: RequestStatus }} request
 * @param {RequestAction} action
 */
export const requestAllows = ({ status }, action) => ALLOWED_STATUSES[action].some((allowed) => allowed === status);

/** @type {Rules} */
export const requestDetailRules = {
  type: { presence: true, inclusion: DOCUMENT_KINDS },
  note: { length: { maximum: MAX_REQUEST_NOTE_LENGTH } },
};

/** @type {Rules} */
export const requestRules = { lotId: { presence: true }, ...requestDetailRules };

/** @type {Rules} */
export const rejectionRules = { message: { presence: true, length: { maximum: 1000 } } };

/** @type {Rules} */
export const documentRules = { title: { length: { maximum: 200 } } };

/** An upload may leave its title and date to the portal; a change may not. @type {Rules} */
export const filedDocumentRules = {
  title: { presence: true, ...documentRules.title },
  datedOn: { presence: true, calendarDate: true },
};
