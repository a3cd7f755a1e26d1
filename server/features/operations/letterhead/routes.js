import { Letterhead, LetterheadChanges } from '#domain/schemas/letterhead.js';
import { sendFile } from '#server/http/files.js';
import { createLetter } from '#server/print/letter.js';
import { textsIn } from '#server/texts/index.js';
import { changeLetterhead, getLetterhead, removeLogo, setLogo } from './changes.js';

/** @type {import('#server/features/index.js').Routes} */
export function letterheadRoutes(app, portal) {
  const { db } = portal;
  const config = /** @type {const} */ ({ access: 'staff' });
  const response = { 200: Letterhead };

  app.get('/letterhead', { config, schema: { summary: "What heads the firm's letters", response } }, () =>
    getLetterhead(db),
  );

  app.patch(
    '/letterhead',
    { config, schema: { summary: 'Change it for the letters to come', body: LetterheadChanges, response } },
    ({ body }) => changeLetterhead(db, body),
  );

  app.post(
    '/letterhead/logo',
    {
      config,
      schema: { summary: 'Set the logo: a JPEG, PNG or WebP `file`', consumes: ['multipart/form-data'], response },
    },
    (request) => setLogo(portal, request),
  );

  app.delete('/letterhead/logo', { config, schema: { summary: 'Remove the logo', response } }, () => removeLogo(db));

  app.get(
    '/letterhead/sample',
    { config, schema: { summary: 'A page to try in an envelope, as a PDF' } },
    async ({ user: { locale } }, reply) => {
      const t = textsIn(locale);
      const title = t('print.sample.title');
      const letter = await createLetter(portal, { title, locale });
      letter.addPage(title, { to: t('print.sample.to').split('\n') });
      letter.paragraph(t('print.sample.text'));
      return sendFile(reply, { body: letter.finish(), fileName: `${title}.pdf`, contentType: 'application/pdf' });
    },
  );
}
