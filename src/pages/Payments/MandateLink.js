import Landmark from 'lucide-react-native/icons/landmark';
import { useTranslation } from 'react-i18next';
import { Row } from '#src/components/basics/Row';
import { useGetMandatesQuery } from '#src/redux/money/debits';
import { openPage } from '#src/utils/navigation';

/** Only where a building offers direct debit. */
export function MandateLink() {
  const { t } = useTranslation();
  const accounts = useGetMandatesQuery({}).data?.items;
  if (!accounts?.length) return null;
  const isOffered = accounts.some(({ canSign, mandate }) => canSign && !mandate);
  const isActive = accounts.some(({ mandate }) => mandate);
  return (
    <Row
      icon={Landmark}
      title={t('debits.title')}
      detail={isOffered === isActive ? null : t(isActive ? 'debits.link.active' : 'debits.link.none')}
      onPress={() => openPage('Mandate')}
    />
  );
}
