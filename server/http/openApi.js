import swagger from '@fastify/swagger';
import { ErrorReply } from '#domain/schemas/common.js';
import { VERSION } from '#server/version.js';

/** @import { App } from './fastify.js' */

const UPLOAD_BODY = { type: 'object', required: ['file'], properties: { file: { type: 'string', format: 'binary' } } };

/**
 * Publishes the routes registered after it as /openapi.json.
 * @param {App} app
 */
export async function describeApi(app) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Co-owner portal', version: VERSION },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: ({ schema = {}, url, route }) => {
      const access = route.config?.access ?? 'user';
      return {
        url,
        schema: {
          ...schema,
          ...(schema.consumes?.includes('multipart/form-data') && { body: UPLOAD_BODY }),
          'x-access': access,
          security: access === 'public' ? [] : [{ session: [] }],
          response: {
            .../** @type {object} */ (schema.response ?? { 200: { description: 'Done.' } }),
            '4xx': ErrorReply,
          },
        },
      };
    },
  });
  app.get('/openapi.json', { config: { access: 'public' }, schema: { summary: 'This document' } }, () => app.swagger());
}
