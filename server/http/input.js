import { ApiError } from './errors.js';
import { validatorCompiler } from './schemaCompilers.js';

/** @import { App } from './fastify.js' */

export const MAX_BODY_BYTES = 256 * 1024;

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
  app.setValidatorCompiler(validatorCompiler);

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
