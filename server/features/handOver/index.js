import { IdParams } from '#domain/schemas/common.js';
import { sendFile } from '#server/http/files.js';
import { openHandOver } from './contents.js';
import { streamZip } from './zip.js';

/** @type {import('#server/features/index.js').Routes} */
function routes(app, portal) {
  app.get(
    '/buildings/:id/hand-over',
    {
      config: { access: 'staff' },
      schema: { summary: 'All that the next firm needs of a building, as a zip', params: IdParams },
    },
    async ({ user, params }, reply) => {
      const { name, files } = await openHandOver(portal, user, params.id);
      return sendFile(reply, {
        body: streamZip(files, portal.now()),
        fileName: `${name}.zip`,
        contentType: 'application/zip',
      });
    },
  );
}

/** @type {import('#server/features/index.js').Feature} */
export default { routes: [routes] };
