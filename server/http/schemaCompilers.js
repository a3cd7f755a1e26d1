// A schema is compiled at its first use, and once for all the routes that share it. Compiling every one before
// listening would take half of a start.
import { Ajv } from 'ajv';
import addFormats from 'ajv-formats';
import compileSerializer from 'fast-json-stringify';
import memoize from 'lodash/memoize.js';
import once from 'lodash/once.js';

/** @import { FastifySchemaCompiler, FastifySerializerCompiler } from 'fastify' */

/** @param {boolean} coerceTypes */
function createValidators(coerceTypes) {
  const ajv = new Ajv({ coerceTypes, useDefaults: true, removeAdditional: 'all', allowUnionTypes: true });
  addFormats.default(ajv);
  return memoize((/** @type {object} */ schema) => ajv.compile(schema), JSON.stringify);
}

// Addresses carry only text, but a JSON body has types: `true` or "" must never pass for an amount.
const bodyValidatorOf = createValidators(false);
const addressValidatorOf = createValidators(true);
const serializerOf = memoize((/** @type {object} */ schema) => compileSerializer(schema), JSON.stringify);

/** @type {FastifySchemaCompiler<object>} */
export function validatorCompiler({ schema, httpPart }) {
  const compiled = once(() => (httpPart === 'body' ? bodyValidatorOf : addressValidatorOf)(schema));
  return (data) => {
    const validate = compiled();
    return validate(data) || { error: validate.errors ?? [] };
  };
}

/** @type {FastifySerializerCompiler<object>} */
export function serializerCompiler({ schema }) {
  const compiled = once(() => serializerOf(schema));
  return (data) => compiled()(data);
}
