import { readdirSync } from 'node:fs';

const NOT_LISTS = ['index.js', 'capture.js'];

/**
 * Every view of the app on the sample firm, for the screenshots and the accessibility test. Each other file here
 * default-exports a list of:
 * - `name`: the start of its files' names.
 * - `as`: a key of USERS in demo/sampleFirm/property.js; none for someone signed out.
 * - `path`: the address under /app/, or `async (api) => path`, where `api` is that user's client.
 * - `steps`: `async (app) => {}` with the acceptance checks' driver, to open a sheet or fail a form. It runs in French
 *   and in English, so it names controls as in `/Payer|Pay/`, and many times, so it must change nothing.
 */
export const screens = (
  await Promise.all(
    readdirSync(new URL('.', import.meta.url))
      .filter((file) => !NOT_LISTS.includes(file))
      .map(async (file) =>
        (await import(`./${file}`)).default.map((screen) => ({ ...screen, subject: file.slice(0, -3) })),
      ),
  )
).flat();
