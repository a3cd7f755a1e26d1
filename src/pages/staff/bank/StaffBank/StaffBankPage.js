import { useTranslation } from 'react-i18next';
import { ImportButton } from '#src/components/bank/ImportButton';
import { ImportList } from '#src/components/bank/ImportList';
import { ImportOutcome } from '#src/components/bank/ImportOutcome';
import { useStatementImport } from '#src/components/bank/useStatementImport';
import { Note } from '#src/components/basics/Note';
import { Row } from '#src/components/basics/Row';
import { Section, SectionTitle } from '#src/components/basics/Section';
import { PageLinks } from '#src/components/desk/PageLinks';
import { ScopeChoice, useScope } from '#src/components/desk/ScopeChoice';
import { QueryState } from '#src/components/page/QueryState';
import { Screen } from '#src/components/page/Screen';
import { useGetLinesToReviewQuery } from '#src/redux/money/bank';
import { formatDate } from '#src/utils/format';
import { openPage } from '#src/utils/navigation';

function Waiting() {
  const { t } = useTranslation();
  return (
    <Section title={t('bank.views.open')}>
      <QueryState query={useGetLinesToReviewQuery({ scope: useScope() })}>
        {({ items }) =>
          items.length === 0 ? (
            <Note text={t('bank.nothingToReview')} />
          ) : (
            items.map(({ buildingId, buildingName, lineCount, oldestDate }) => (
              <Row
                key={buildingId}
                title={buildingName}
                detail={t('bank.since', { date: formatDate(oldestDate) })}
                value={t('bank.lineCount', { count: lineCount })}
                onPress={() => openPage('StaffBankLines', { buildingId })}
              />
            ))
          )
        }
      </QueryState>
    </Section>
  );
}

export default function StaffBankPage() {
  const { t } = useTranslation();
  const upload = useStatementImport(undefined, (buildingId) => openPage('StaffBankLines', { buildingId }));
  return (
    <Screen isFullWidth scrolls={false} title={t('menu.StaffBank')} action={<ImportButton upload={upload} />}>
      <ImportList
        header={
          <>
            <ImportOutcome upload={upload} />
            <PageLinks title={t('desk.links.moneyIn')} pages={['StaffTill', 'StaffDebitQueue', 'StaffPayments']} />
            <ScopeChoice />
            <Waiting />
            <SectionTitle title={t('bank.views.imports')} />
          </>
        }
      />
    </Screen>
  );
}
