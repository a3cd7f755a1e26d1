import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { parisDateOf } from '#domain/dates';
import { Plate } from '#src/components/basics/Plate';
import { Text } from '#src/components/basics/Text';
import { useHasNoLot } from '#src/redux/home';
import { formatDate, formatMoney, unbroken } from '#src/utils/format';

/** @typedef {ReturnType<typeof import('#domain/accounting/standing').figureOn>} Figure */

/**
 * @param {import('i18next').TFunction} t
 * @param {'detail' | 'note'} form
 * @param {{ date: string, amountCents: number }} debit
 */
export const wordDebit = (t, form, { date, amountCents }) =>
  t(`figure.debit.${form}`, {
    date: unbroken(formatDate(date)),
    amount: formatMoney(amountCents),
    context: date < parisDateOf(new Date()) ? 'past' : undefined,
  });

/**
 * A figure in words: its name, the line that explains it, and what it leaves out.
 * @param {import('i18next').TFunction} t
 * @param {Figure} figure
 * @param {'lotSettled' | 'nothingToPay'} [whenSettled] Where "up to date" would say too much.
 */
export function wordFigure(t, figure, whenSettled) {
  const { kind, date, debits } = figure;
  // With nothing for the owner to pay, the figure is what their bank will.
  const debit = kind === 'settled' ? debits[0] : undefined;
  const { amountCents, takenCents } = debit ?? figure;
  const calledCents = amountCents + takenCents;
  const isUnderWay = kind === 'settled' && figure.processingCents > 0;
  const why = kind === 'credit' ? 'nothingToPay' : (kind === 'settled' && whenSettled) || kind;
  /** @param {'laterCents' | 'otherCreditCents' | 'processingCents'} name */
  const note = (name) => figure[name] > 0 && t(`figure.notes.${name}`, { amount: formatMoney(figure[name]) });
  const detail = isUnderWay ? undefined : t(`figure.details.${why}`, { date: date && unbroken(formatDate(date)) });
  return {
    title: t(debit ? 'figure.debit.title' : `figure.titles.${kind}`),
    amount: formatMoney(amountCents),
    detail: debit ? wordDebit(t, 'detail', debit) : detail,
    notes: [
      takenCents > 0 && t('figure.lessCredit', { called: formatMoney(calledCents), credit: formatMoney(takenCents) }),
      ...debits.slice(debit ? 1 : 0).map((other) => wordDebit(t, 'note', other)),
      note('processingCents'),
      note('laterCents'),
      note('otherCreditCents'),
    ].filter((text) => text !== false),
  };
}

/** @param {{ figure: Figure, title?: string, isOneLot?: boolean, children?: import('react').ReactNode }} props */
export function FigurePlate({ figure, title, isOneLot, children }) {
  const whenSettled = useHasNoLot() ? 'nothingToPay' : undefined;
  const words = wordFigure(useTranslation().t, figure, isOneLot ? 'lotSettled' : whenSettled);
  return (
    <Plate overline={title ?? words.title} amount={words.amount} detail={words.detail}>
      {words.notes.length > 0 && (
        <View>
          {words.notes.map((note) => (
            <Text key={note} variant="detail" align="center">
              {note}
            </Text>
          ))}
        </View>
      )}
      {children}
    </Plate>
  );
}
