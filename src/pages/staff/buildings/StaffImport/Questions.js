import { useTranslation } from 'react-i18next';
import { Choice } from '#src/components/inputs/Choice';

/**
 * What the file leaves open about its owners and its amounts.
 * @param {import('./useImport').DraftProps} props
 */
export function Questions({ draft: { preview, options }, disabled, onCorrect }) {
  const { t } = useTranslation();
  const { kind = 'lots', positiveBalance, postBalances } = options;
  const isAsked = (/** @type {string} */ question) => preview.questions.includes(question);
  const subject = kind === 'adjustment' ? 'adjustment' : 'balance';
  /** @type {('owed' | 'credit' | 'none')[]} */
  const signs = kind === 'lots' ? ['owed', 'credit', 'none'] : ['owed', 'credit'];
  const yesOrNo = /** @type {const} */ (['carryNames', 'jointRows', 'balancesPerLot']).filter(
    (question) => isAsked(question) && (question !== 'balancesPerLot' || postBalances !== false),
  );

  return (
    <>
      {isAsked('positiveBalance') && (
        <Choice
          label={t(`imports.questions.sign.${subject}`)}
          options={signs.map((value) => ({
            value,
            label: t(`imports.questions.sign.${value}`),
            detail: t(`imports.questions.sign.${value}Detail`),
          }))}
          value={positiveBalance ?? (postBalances === false ? 'none' : null)}
          disabled={disabled}
          onChange={(sign) =>
            onCorrect(
              sign === 'none'
                ? { positiveBalance: undefined, postBalances: false }
                : { positiveBalance: sign, postBalances: undefined },
            )
          }
        />
      )}
      {yesOrNo.map((question) => {
        const words = `imports.questions.${question === 'balancesPerLot' && kind !== 'lots' ? 'repeatedOwner' : question}`;
        return (
          <Choice
            key={question}
            label={t(`${words}.label`)}
            options={['true', 'false'].map((value) => ({ value, label: t(`${words}.${value}`) }))}
            value={options[question]?.toString()}
            disabled={disabled}
            onChange={(answer) => onCorrect({ [question]: answer === 'true' })}
          />
        );
      })}
    </>
  );
}
