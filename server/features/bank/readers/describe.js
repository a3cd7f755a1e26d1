import mapValues from 'lodash/mapValues.js';
import { formatMoney } from '#domain/money.js';
import { describeFindings } from '#server/tables/describe.js';
import { textsIn } from '#server/texts/index.js';

/** @import { Locale } from '#domain/schemas/users.js' */

/**
 * @param {import('#server/tables/findings.js').Finding[]} problems
 * @param {Locale} locale
 */
export function describeProblems(problems, locale) {
  const inEuros = problems.map((problem) => ({
    ...problem,
    params: mapValues(problem.params, (value, name) =>
      name.endsWith('Cents') ? formatMoney(Number(value), locale) : value,
    ),
  }));
  return describeFindings(inEuros, locale, 'bankFiles');
}

/**
 * Gives each question its `message`, and each choice its `label`.
 * @param {import('./statement.js').Question[]} questions
 * @param {Locale} locale
 */
export function describeQuestions(questions, locale) {
  const t = textsIn(locale);
  return questions.map(({ id, example, choices }) => ({
    id,
    example,
    message: t(`bankFiles.questions.${id}`, { replace: { example } }),
    choices: choices.map((choice) => ({
      ...choice,
      label: t([`bankFiles.choices.${choice.value}`, 'bankFiles.choices.column'], { replace: choice }),
    })),
  }));
}
