import { useTranslation } from 'react-i18next';
import { Row } from '#src/components/basics/Row';
import { Section } from '#src/components/basics/Section';
import { Text } from '#src/components/basics/Text';
import { QueryState } from '#src/components/page/QueryState';
import { useYears } from '#src/redux/money/statements';
import { formatDate, formatMoney } from '#src/utils/format';

/** @param {{ summary: import('#domain/schemas/money/statements').AccountYear }} props */
function Year({ summary: { year, natures, worksFund, worksFundDate } }) {
  const { t } = useTranslation();
  return (
    <Section title={String(year)}>
      {natures.map(({ nature, calledCents, paidCents }) => (
        <Row
          key={nature}
          title={t(`callBatches.natures.${nature}`)}
          detail={t('statement.paid', { amount: formatMoney(paidCents) })}
          value={formatMoney(calledCents)}
        />
      ))}
      {worksFund.map(({ lotId, lotNumber, amountCents }) => (
        <Row
          key={lotId}
          title={t('statement.worksFund', { number: lotNumber })}
          detail={t('statement.onDate', { date: formatDate(worksFundDate) })}
          value={formatMoney(amountCents)}
        />
      ))}
    </Section>
  );
}

/** What was called and paid each year, and each lot's share of the works fund. @param {{ ownerAccountId: string }} props */
export function Years({ ownerAccountId }) {
  const { t } = useTranslation();
  return (
    <QueryState query={useYears(ownerAccountId)}>
      {({ items }) => (
        <>
          {items.map((summary) => (
            <Year key={summary.year} summary={summary} />
          ))}
          {items.length === 0 && <Text color="secondary">{t('statement.noYears')}</Text>}
          {items.some(({ worksFund }) => worksFund.length > 0) && (
            <Text variant="detail" color="secondary">
              {t('statement.staysWithLot')}
            </Text>
          )}
        </>
      )}
    </QueryState>
  );
}
