import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import kebabCase from 'lodash/kebabCase.js';
import {
  describeProblems,
  describeQuestions,
  readStatement,
  STATEMENT_LIMITS,
} from '#server/features/bank/readers/index.js';

/** An open question is a problem, whose fix is an option. @param {ReturnType<typeof describeQuestions>[number]} question */
function asProblem({ id, example, message, choices }) {
  const options = choices.map(({ value, label }) => `--${kebabCase(id)} ${value}: ${label}.`);
  return { row: null, column: null, value: example, code: id, message: [message, ...options].join(' ') };
}

/**
 * `copro statement --check FILE`. Standard output holds only the JSON; the accounts go to standard error.
 * @param {string} file
 * @param {import('#server/features/bank/readers/index.js').Answers} answers
 */
export async function checkStatement(file, answers) {
  // One byte past the limit is enough for the reader to refuse the file.
  const bytes = await buffer(createReadStream(file, { end: STATEMENT_LIMITS.fileBytes }));
  const reading = await readStatement(bytes, answers);
  const lines = reading.accounts.flatMap((account) =>
    account.lines.map(({ date, amountCents, text }) => ({ date, amountCents, text })),
  );
  const problems = [
    ...describeProblems(reading.problems, 'en'),
    ...describeQuestions(reading.questions, 'en').map(asProblem),
  ];
  console.log(JSON.stringify({ lines, problems }, null, 2));
  for (const { iban, accountNumber, lines: own } of reading.accounts) {
    const number = iban ?? accountNumber;
    if (number) console.error(`Account ending in ${number.slice(-4)}: ${own.length} lines`);
  }
  if (problems.length > 0) process.exitCode = 1;
}
