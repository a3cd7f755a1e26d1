import { Ajv } from 'ajv';
import addFormats from 'ajv-formats';
import { ApiError } from './errors.js';

/** @import { App } from './fastify.js' */

export const MAX_BODY_BYTES = 256 * 1024;

/** @param {boolean} coerceTypes */
const createAjv = (coerceTypes) =>
  addFormats.default(new Ajv({ coerceTypes, useDefaults: true, removeAdditional: 'all', allowUnionTypes: true }));

/**
 * PostgreSQL stores neither a NUL nor half of a surrogate pair.
 * @param {unknown} input
 */
export function assertStorable(input) {
  const pending = [input];
  while (pending.length > 0) {
    const value = pending.pop();
    if (typeof value === 'string' && (value.includes('\0') || !value.isWellFormed())) {
      throw new ApiError(400, 'invalid', 'The text holds a NUL or a broken character.');
    }
    if (value && typeof value === 'object' && !Buffer.isBuffer(value)) {
      for (const entry of Object.entries(value)) pending.push(...entry);
    }
  }
}

/**
 * Holds every request to its route's schema, dropping the fields that the schema does not name.
 * @param {App} app
 */
export function checkInput(app) {
  // Addresses carry only text, but a JSON body has types: `true` or "" must never pass for an amount.
  const bodies = createAjv(false);
  const addresses = createAjv(true);
  app.setValidatorCompiler(({ schema, httpPart }) => (httpPart === 'body' ? bodies : addresses).compile(schema));

  // Many clients name a content type even when they send no body.
  app.addHook('onRequest', ({ headers }, _reply, done) => {
    if (!headers['transfer-encoding'] && !Number(headers['content-length'])) delete headers['content-type'];
    done();
  });
  app.addHook('preValidation', (request, _reply, done) => {
    if (request.routeOptions.schema?.body) request.body ??= {};
    done();
  });
  app.addHook('preHandler', (request, _reply, done) => {
    assertStorable([request.params, request.query, request.routeOptions.schema?.body && request.body]);
    done();
  });
}
