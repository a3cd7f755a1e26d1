import { CALENDAR_DATE_PATTERN } from '#domain/dates.js';
import { ID_PATTERN, INSTANT_PATTERN } from '#domain/schemas/common.js';
import { checkFields } from '#domain/validation.js';
import { isDatabaseUnavailable } from '#server/db/pool.js';
import { hasCode, isDiskFull } from '#server/disk.js';
import { MissingFileError, StorageFullError } from '#server/gateways/storage/errors.js';

/** @import { FastifyError, FastifyReply, FastifyRequest, FastifySchemaValidationError } from 'fastify' */
/** @import { FieldErrors, Rules, Values } from '#domain/validation.js' */

/** A refusal. The app translates it by `code`; `message` is for whoever reads the API. */
export class ApiError extends Error {
  /**
   * @param {number} status
   * @param {string} code
   * @param {string} message
   * @param {FieldErrors} [fields]
   */
  constructor(status, code, message, fields) {
    super(message);
    this.status = status;
    this.code = code;
    this.fields = fields;
  }
}

/** A 409 that says what the server has, so that the person can be shown it. */
export class Conflict extends ApiError {
  /**
   * @param {string} code
   * @param {string} message
   * @param {{ saved?: object, current?: object }} state `saved` is what the route would have answered.
   */
  constructor(code, message, state) {
    super(409, code, message);
    this.state = state;
  }
}

/**
 * Also the answer for someone else's record, which must look the same as a missing one.
 * @param {string} subject
 */
export const notFound = (subject) => new ApiError(404, 'not_found', `No such ${subject}.`);

/** @param {FieldErrors} fields */
export function invalidFields(fields) {
  const causes = Object.entries(fields).map(([field, code]) => `${field} (${code})`);
  return new ApiError(400, 'invalid', `Invalid input: ${causes.join(', ')}.`, fields);
}

/**
 * Refuses values that break the rules which the form applies.
 * @param {Values} values
 * @param {Rules} rules
 */
export function assertValid(values, rules) {
  const fields = checkFields(values, rules);
  if (fields) throw invalidFields(fields);
}

/** @type {Record<string, string>} */
const FIELD_CODE_BY_KEYWORD = {
  required: 'required',
  enum: 'not_a_choice',
  maxLength: 'too_long',
  minLength: 'too_short',
  maximum: 'too_large',
  minimum: 'too_small',
};

const WORDS_BY_PATTERN = new Map([
  [ID_PATTERN, 'a UUID'],
  [CALENDAR_DATE_PATTERN, 'a day, as YYYY-MM-DD'],
  [INSTANT_PATTERN, 'an instant with its zone, such as 2027-03-01T18:30:00Z'],
]);

/**
 * What would have been accepted, where the validator's own message does not say it in words.
 * @param {FastifySchemaValidationError['params']} params
 */
const expectationOf = ({ allowedValues, pattern }) =>
  Array.isArray(allowedValues) ? `one of ${allowedValues.join(', ')}` : WORDS_BY_PATTERN.get(String(pattern));

/**
 * @param {FastifySchemaValidationError} failure
 * @param {FastifyError} error
 */
function fromSchemaFailure({ keyword, instancePath, params }, { message, validationContext }) {
  const field = instancePath.split('/')[1] ?? params.missingProperty;
  const code = FIELD_CODE_BY_KEYWORD[keyword];
  const fieldCode = code ? [code, params.limit].filter((part) => part !== undefined).join(':') : 'invalid';
  const expectation = expectationOf(params);
  const cause = expectation ? `${validationContext}${instancePath} must be ${expectation}` : message;
  return new ApiError(400, 'invalid', cause, field ? { [field]: fieldCode } : undefined);
}

/** @param {FastifyError} error */
function toRefusal(error) {
  if (error instanceof ApiError) return error;
  if (error.validation) return fromSchemaFailure(error.validation[0], error);
  // Only Fastify's own errors speak of the request: an outside service's client also sets `statusCode`.
  const isAboutRequest = String(error.code).startsWith('FST_') && Number(error.statusCode) < 500;
  if (!isAboutRequest) return undefined;
  if (error.statusCode === 413) return new ApiError(413, 'too_large', error.message);
  const cause = error.statusCode === 415 ? 'Send a JSON body, or a file as a multipart form.' : error.message;
  return new ApiError(400, 'invalid', cause);
}

/** A deadlock, or a row referred to that another request has just deleted. Either way the transaction is undone. */
const COLLISION_CODES = ['40P01', '23503'];
const DATABASE_DISK_FULL_CODE = '53100';

/**
 * What the caller is told of a fault on this side. The details go to the log alone.
 * @param {FastifyError} error
 */
function toFailure(error) {
  if (error instanceof StorageFullError) return new ApiError(507, 'storage_full', error.message);
  if (isDiskFull(error) || hasCode(error, DATABASE_DISK_FULL_CODE))
    return new ApiError(507, 'storage_full', 'The server’s disk is full.');
  if (error instanceof MissingFileError) return notFound('file');
  if (isDatabaseUnavailable(error)) return new ApiError(503, 'unavailable', 'The database cannot be reached for now.');
  if (COLLISION_CODES.includes(error.code))
    return new ApiError(503, 'unavailable', 'Another change got in the way. Try again.');
  return new ApiError(500, 'internal', 'Something went wrong.');
}

/**
 * A saved record goes through the route's own schema, which drops the columns that the API does not show.
 * @param {Conflict} conflict
 * @param {FastifyReply} reply
 */
function stateOf({ state: { saved, current } }, reply) {
  const [success] = Object.keys(reply.routeOptions.schema?.response ?? {});
  return { saved: saved && JSON.parse(String(reply.serializeInput({ ...saved }, success))), current };
}

/**
 * @param {FastifyError} error
 * @param {FastifyRequest} request
 * @param {FastifyReply} reply
 */
export function replyWithError(error, request, reply) {
  const refusal = toRefusal(error);
  if (!refusal) request.log.error({ err: error, route: request.routeOptions.url }, 'request failed');
  const { status, code, message, fields } = refusal ?? toFailure(error);
  return reply
    .status(status)
    .type('application/json')
    .removeHeader('content-disposition')
    .send({ code, message, fields, ...(error instanceof Conflict && stateOf(error, reply)) });
}
