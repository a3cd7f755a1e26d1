import { useTranslation } from 'react-i18next';
import { Banner } from '#src/components/basics/Banner';
import { Note } from '#src/components/basics/Note';
import { Section } from '#src/components/basics/Section';
import { Text } from '#src/components/basics/Text';
import { showToast } from '#src/components/basics/Toast';
import { SaleTerms } from '#src/components/owners/SaleTerms';
import { CallLines, SummaryForm } from '#src/components/owners/SummaryForm';
import { QueryState } from '#src/components/page/QueryState';
import { Screen } from '#src/components/page/Screen';
import { AS_READ, useCancelSaleMutation, useGetCancellationSummaryQuery } from '#src/redux/buildings/ownership';
import { useExits } from '#src/utils/navigation';

/** @param {import('#src/utils/navigation').PageProps<'StaffSaleCancellation'>} props */
export default function StaffSaleCancellationPage({ route }) {
  const { t } = useTranslation();
  const { popTo } = useExits();
  const { saleId } = route.params;
  const query = useGetCancellationSummaryQuery(saleId, AS_READ);
  const [cancel] = useCancelSaleMutation();

  async function confirm(/** @type {{ fingerprint: string }} */ seen) {
    const { sellerId } = await cancel({ id: saleId, seen }).unwrap();
    showToast(t('ownership.cancel.done'));
    // Not back: that may be the page of a buyer who is no more.
    popTo('StaffOwner', { ownerAccountId: sellerId });
  }

  return (
    <Screen title={t('ownership.cancel.title')}>
      <QueryState query={query}>
        {(summary) => (
          <>
            <SaleTerms sale={summary.sale} />
            {summary.obstacles.length > 0 ? (
              <Banner tone="danger" title={t('ownership.cancel.refused')} message={t('ownership.cancel.inTheWay')}>
                {summary.obstacles.map((obstacle) => (
                  <Text key={obstacle} variant="detail">
                    {t(`ownership.cancel.obstacles.${obstacle}`)}
                  </Text>
                ))}
              </Banner>
            ) : (
              <SummaryForm
                summary={summary}
                submitLabel={t('ownership.cancel.submit')}
                onConfirm={confirm}
                onStale={query.refetch}
                footer={<Banner message={t('ownership.cancel.consequences')} />}
              >
                <Section title={t('ownership.cancel.returning')}>
                  {summary.returning.length === 0 && <Note text={t('ownership.cancel.nothingReturns')} />}
                  <CallLines calls={summary.returning} />
                </Section>
              </SummaryForm>
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
