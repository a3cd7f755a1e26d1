import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { DocumentRow } from '../../components/DocumentRow';
import { Fact } from '../../components/Fact';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { useDocument } from '../../redux/documents';
import { formatDate } from '../../utils/format';
import { formatPlace } from '../../utils/formatPlace';
import { openPage } from '../../utils/navigation';

/**
 * Where the notice of a new document leads.
 * @param {import('../../utils/navigation').PageProps<{ documentId: string }>} props
 */
export default function DocumentPage({ route }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('documents.one')}>
      <QueryState query={useDocument(route.params.documentId)}>
        {(document) => (
          <View>
            <DocumentRow document={document} />
            <Fact label={t('documents.kind')} value={t(`documents.kinds.${document.kind}`)} />
            <Fact label={t('documents.place')} value={formatPlace(document)} />
            <Fact label={t('documents.publishedOn')} value={formatDate(document.publishedAt)} />
          </View>
        )}
      </QueryState>
      <Button variant="secondary" label={t('documents.seeAll')} onPress={() => openPage('Documents')} />
    </Screen>
  );
}
