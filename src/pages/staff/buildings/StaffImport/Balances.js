import i18next from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isCalendarDate, parisDateOf } from '#domain/dates';
import { Group } from '#src/components/basics/Group';
import { Note } from '#src/components/basics/Note';
import { Row } from '#src/components/basics/Row';
import { Section } from '#src/components/basics/Section';
import { StatusBadge } from '#src/components/basics/StatusBadge';
import { ownerOf } from '#src/components/buildings/LotRow';
import { Choice } from '#src/components/inputs/Choice';
import { DateInput } from '#src/components/inputs/DateInput';
import { Toggle } from '#src/components/inputs/Toggle';
import { formatDate, formatMoney } from '#src/utils/format';
import { Excerpt } from './Excerpt';

/** @import { DraftProps } from './useImport' */

/** No figure here is shown by its sign alone. @param {number} cents */
const inWords = (cents) =>
  i18next.t(`imports.standing.${cents === 0 ? 'zero' : cents > 0 ? 'owes' : 'credit'}`, {
    amount: formatMoney(Math.abs(cents)),
  });

/**
 * Whether the amounts are imported, and for which day.
 * @param {DraftProps} props
 */
export function BalanceTerms({ draft: { preview, options }, disabled, onCorrect }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(/** @type {{ date: string | null } | null} */ (null));
  const { balances, questions } = preview;
  const isLeftOut = questions.includes('positiveBalance') && !options.positiveBalance;
  if (!balances || (options.kind === 'lots' && isLeftOut)) return null;
  const thisYear = Number(parisDateOf(new Date()).slice(0, 4));
  const years = new Set([thisYear - 2, thisYear - 1, thisYear, balances.year ?? thisYear].sort());
  return (
    <Group>
      {options.kind === 'lots' && (
        <Toggle
          role="checkbox"
          label={t('imports.postBalances')}
          detail={t('imports.postBalancesDetail')}
          value={balances.isPosted}
          disabled={disabled}
          onChange={(postBalances) => onCorrect({ postBalances })}
        />
      )}
      {balances.year !== null && (
        <Choice
          label={t('imports.year')}
          options={[...years].map(String).map((year) => ({ value: year, label: year }))}
          value={String(balances.year)}
          disabled={disabled}
          onChange={(year) => onCorrect({ year: Number(year) })}
        />
      )}
      {balances.isPosted && (
        <DateInput
          label={t(balances.year === null ? 'imports.balanceDate' : 'imports.dueDate')}
          hint={balances.year === null ? t('imports.balanceDateHint') : undefined}
          value={typed ? typed.date : balances.date}
          error={
            typed && !isCalendarDate(typed.date)
              ? t('imports.dateKept', { date: formatDate(balances.date) })
              : undefined
          }
          onChange={(date) => {
            setTyped({ date });
            if (date && isCalendarDate(date)) onCorrect({ date });
          }}
        />
      )}
    </Group>
  );
}

/**
 * Each owner's figure in the portal and in the file, and what is posted to close the gap.
 * @param {{ draft: DraftProps['draft'] }} props
 */
export function BalanceLines({ draft: { preview, options } }) {
  const { t } = useTranslation();
  const { balances, questions } = preview;
  const isSigned = questions.includes('positiveBalance');
  if (!balances || balances.lines.count === 0 || (isSigned && !options.positiveBalance)) return null;
  const { year, date, isPosted, lines, portalCents, fileCents } = balances;
  const title =
    year === null ? t('imports.balancesAt', { date: formatDate(date) }) : t('imports.adjustmentOf', { year });
  const figures = (/** @type {{ portalCents: number, fileCents: number }} */ line) =>
    t('imports.figures', { portal: inWords(line.portalCents), file: inWords(line.fileCents) });

  return (
    <Section title={title}>
      <Note text={t(`imports.signs.${isSigned ? options.positiveBalance : 'sided'}`)} />
      {!isPosted && <Note text={t('imports.notPosted')} />}
      <Excerpt name={title} list={lines}>
        {({ name, code, differenceCents, ...line }, index) => {
          const outcome = differenceCents === 0 ? 'same' : differenceCents > 0 ? 'call' : 'credit';
          const tone = /** @type {const} */ ({ same: 'success', call: 'waiting', credit: 'info' })[outcome];
          return (
            <Row
              key={index}
              title={[ownerOf({ ownerName: name }), code].filter(Boolean).join(' · ')}
              detail={figures(line)}
              value={differenceCents === 0 ? undefined : formatMoney(Math.abs(differenceCents))}
              badge={<StatusBadge tone={tone} label={t(`imports.outcomes.${outcome}`)} />}
            />
          );
        }}
      </Excerpt>
      {lines.count > 1 && <Row title={t('imports.allOwners')} detail={figures({ portalCents, fileCents })} />}
    </Section>
  );
}
