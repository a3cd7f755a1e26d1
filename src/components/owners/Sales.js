import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '#src/components/basics/Button';
import { Row } from '#src/components/basics/Row';
import { Section } from '#src/components/basics/Section';
import { StatusBadge } from '#src/components/basics/StatusBadge';
import { itemsOf } from '#src/components/lists/PagedList';
import { useGetSalesInfiniteQuery } from '#src/redux/buildings/ownership';
import { formatDate } from '#src/utils/format';
import { openPage } from '#src/utils/navigation';
import { lotsOf, nameOf } from './ownerLabels';

/**
 * The sales of a lot or of an owner, each with the way to cancel it. Draws nothing while there are none.
 * @param {{ lotId?: string, ownerAccountId?: string }} props
 */
export function Sales(props) {
  const { t } = useTranslation();
  const query = useGetSalesInfiniteQuery(props);
  const sales = itemsOf(query.currentData);
  if (sales.length === 0) return null;
  return (
    <Section title={t('ownership.sales')}>
      {sales.map((sale) => {
        const title = `${lotsOf(sale)} · ${formatDate(sale.saleDate)}`;
        const [seller, buyer] = [sale.sellerName, sale.buyerName].map((name) => nameOf({ name }));
        return (
          <Row
            key={sale.id}
            title={title}
            detail={t('ownership.fromTo', { seller, buyer })}
            badge={!!sale.cancelledAt && <StatusBadge tone="neutral" label={t('ownership.cancel.badge')} />}
            actions={
              !sale.cancelledAt && (
                <View>
                  <Button
                    isCompact
                    variant="quietDanger"
                    label={t('common.cancel')}
                    spokenLabel={t('ownership.cancel.of', { title })}
                    onPress={() => openPage('StaffSaleCancellation', { saleId: sale.id })}
                  />
                </View>
              )
            }
          />
        );
      })}
      {query.hasNextPage && <Button variant="quiet" label={t('common.showMore')} onPress={query.fetchNextPage} />}
    </Section>
  );
}
