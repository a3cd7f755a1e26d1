import groupBy from 'lodash/groupBy';
import uniq from 'lodash/uniq';
import { useTranslation } from 'react-i18next';
import { sideOf } from '#domain/accounting/entries';
import { parisDateOf } from '#domain/dates';
import { Button } from '#src/components/basics/Button';
import { Row } from '#src/components/basics/Row';
import { Section } from '#src/components/basics/Section';
import { Text } from '#src/components/basics/Text';
import { itemsOf } from '#src/components/lists/PagedList';
import { QueryState } from '#src/components/page/QueryState';
import { useEntries } from '#src/redux/money/statements';
import { formatDate, formatMoney } from '#src/utils/format';
import { openPage } from '#src/utils/navigation';

/** @import { Entry } from '#domain/schemas/money/entries' */

/** @typedef {(entry: Entry) => (() => void) | undefined} ActionOn What a tap does on an entry that has no receipt. */

/** @param {{ entry: Entry, onOpen?: () => void }} props */
function EntryRow({ onOpen, entry: { label, date, lotNumber, amountCents, balanceCents, paymentId } }) {
  const { t } = useTranslation();
  const side = date > parisDateOf(new Date()) && balanceCents > 0 ? 'toCome' : sideOf(balanceCents);
  return (
    <Row
      title={label}
      detail={[formatDate(date), lotNumber && t('lots.number', { number: lotNumber })].filter(Boolean).join(' · ')}
      value={`${amountCents < 0 ? '−\u00a0' : ''}${formatMoney(Math.abs(amountCents))}`}
      // With a chevron on some rows only, the amounts would not line up.
      trailingIcon={null}
      onPress={paymentId ? () => openPage('Receipt', { paymentId }) : onOpen}
    >
      <Text variant="detail">{t(`statement.after.${side}`, { amount: formatMoney(Math.abs(balanceCents)) })}</Text>
      {!!(paymentId || onOpen) && (
        <Text variant="label" color="action">
          {t('statement.seeDetail')}
        </Text>
      )}
    </Row>
  );
}

/** The latest first, by year, with those whose date has not come apart. @param {{ entries: Entry[], actionOn?: ActionOn }} props */
function EntrySections({ entries, actionOn }) {
  const { t } = useTranslation();
  const today = parisDateOf(new Date());
  const titleOf = (/** @type {Entry} */ { date }) => (date > today ? t('statement.toCome') : date.slice(0, 4));
  const sections = groupBy(entries, titleOf);
  if (entries.length === 0) return <Text color="secondary">{t('statement.noEntries')}</Text>;
  return uniq(entries.map(titleOf)).map((title) => (
    <Section key={title} title={title}>
      {sections[title].map((entry) => (
        <EntryRow key={entry.id} entry={entry} onOpen={actionOn?.(entry)} />
      ))}
    </Section>
  ));
}

/** @param {{ ownerAccountId: string, pageSize?: number, actionOn?: ActionOn }} props */
export function Entries({ ownerAccountId, pageSize, actionOn }) {
  const { t } = useTranslation();
  const query = useEntries({ ownerAccountId, limit: pageSize });
  return (
    <QueryState query={query}>
      {(data) => (
        <>
          <EntrySections entries={itemsOf(data)} actionOn={actionOn} />
          {query.hasNextPage && (
            <Button
              variant="quiet"
              label={t('common.showMore')}
              isBusy={query.isFetchingNextPage}
              onPress={() => query.fetchNextPage()}
            />
          )}
        </>
      )}
    </QueryState>
  );
}
