import Building from 'lucide-react-native/icons/building';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '#src/components/basics/EmptyState';
import { QueryState } from '#src/components/page/QueryState';
import { AS_LOADED } from '#src/redux/api';
import { useGetHomeQuery } from '#src/redux/home';

/** @import { HomeLot } from '#domain/schemas/home' */

/**
 * Holds back a form that needs a lot until the co-owner's lots are known, and says so if there is none.
 * @param {{ noLotMessage: string, children: (lots: HomeLot[]) => import('react').ReactNode }} props
 */
export function WithLots({ noLotMessage, children }) {
  const { t } = useTranslation();
  return (
    <QueryState query={useGetHomeQuery(undefined, AS_LOADED)}>
      {({ lots }) =>
        lots.length > 0 ? children(lots) : <EmptyState icon={Building} title={t('lots.none')} message={noLotMessage} />
      }
    </QueryState>
  );
}
