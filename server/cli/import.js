import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import kebabCase from 'lodash/kebabCase.js';
import { IMPORT_LIMITS } from '#domain/property/imports.js';
import { readLots } from '#server/features/imports/reader/index.js';
import { describeFindings } from '#server/tables/describe.js';

/**
 * `copro import --check FILE`. Standard output holds only the JSON; what the preview would add goes to standard error.
 * @param {string} file
 * @param {import('#server/features/imports/reader/reading.js').Corrections} answers
 */
export async function checkImport(file, answers) {
  // One byte past the limit is enough for the reader to refuse the file.
  const bytes = await buffer(createReadStream(file, { end: IMPORT_LIMITS.fileBytes }));
  const { entries, columns, owners, questions, problems, warnings } = await readLots(bytes, answers);
  const lots = entries.map(({ lot }) => lot);
  console.log(JSON.stringify({ lots, owners, problems: describeFindings(problems, 'en', 'imports') }, null, 2));

  const ignored = columns.filter(({ role, samples }) => role === 'ignored' && samples.length > 0);
  if (ignored.length > 0) console.error(`Ignored columns: ${ignored.map(({ heading }) => heading).join(', ')}`);
  for (const { row, message } of describeFindings(warnings, 'en', 'imports')) {
    console.error(row === null ? `Warning: ${message}` : `Warning, row ${row}: ${message}`);
  }
  const open = questions.filter((question) => !answers[question]).map((question) => `--${kebabCase(question)}`);
  if (open.length > 0) console.error(`To answer: ${open.join(', ')}`);
  if (problems.length > 0) process.exitCode = 1;
}
