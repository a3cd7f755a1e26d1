import { readdirSync } from 'node:fs';

const FOLDER = new URL('../access/', import.meta.url);
const files = readdirSync(FOLDER).filter((name) => !name.endsWith('.test.js'));

/** A valid request for every route, by 'METHOD /path/{id}'. test/access/access.test.js describes their form. */
export const cases = Object.assign(
  {},
  ...(await Promise.all(files.map(async (name) => (await import(new URL(name, FOLDER))).default))),
);

export const send = (caller, method, { path, file, fields, ...content }) =>
  file ? caller.upload(path, file, fields) : caller.request(method, path, content);
