import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Plate } from '#src/components/basics/Plate';
import { Text } from '#src/components/basics/Text';
import { useHasNoLot } from '#src/redux/home';
import { formatDate, formatMoney, unbroken } from '#src/utils/format';

/** @typedef {ReturnType<typeof import('#domain/accounting/standing').figureOn>} Figure */

/**
 * A figure in words: its name, the line that explains it, and what it leaves out.
 * @param {import('i18next').TFunction} t
 * @param {Figure} figure
 * @param {'lotSettled' | 'nothingToPay'} [whenSettled] Where "up to date" would say too much.
 */
export function wordFigure(t, figure, whenSettled) {
  const { kind, date, calledCents, takenCents } = figure;
  const isUnderWay = kind === 'settled' && figure.processingCents > 0;
  const why = kind === 'credit' ? 'nothingToPay' : (kind === 'settled' && whenSettled) || kind;
  /** @param {'laterCents' | 'otherCreditCents' | 'processingCents'} name */
  const note = (name) => figure[name] > 0 && t(`figure.notes.${name}`, { amount: formatMoney(figure[name]) });
  return {
    title: t(`figure.titles.${kind}`),
    amount: formatMoney(figure.amountCents),
    detail: isUnderWay ? undefined : t(`figure.details.${why}`, { date: date && unbroken(formatDate(date)) }),
    notes: [
      takenCents > 0 && t('figure.lessCredit', { called: formatMoney(calledCents), credit: formatMoney(takenCents) }),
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
