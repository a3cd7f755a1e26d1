import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { describeFile } from '../../components/DocumentRow';
import { Fact } from '../../components/Fact';
import { Group } from '../../components/Group';
import { OfflineNotice } from '../../components/OfflineNotice';
import { ProgressBar } from '../../components/ProgressBar';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useOpenFile } from '../../components/useOpenFile';
import { useIsOnline } from '../../redux/connection';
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
  const isOnline = useIsOnline();
  const { openFile, isOpening, progress } = useOpenFile();
  return (
    <Screen title={t('documents.one')}>
      <QueryState query={useDocument(route.params.documentId)}>
        {(document) => (
          <Group gap="l">
            <Text variant="heading" headingLevel={2}>
              {document.title}
            </Text>
            <View>
              <Fact label={t('documents.kind')} value={t(`documents.kinds.${document.kind}`)} />
              <Fact label={t('documents.place')} value={formatPlace(document)} />
              <Fact label={t('documents.publishedOn')} value={formatDate(document.publishedAt)} />
              <Fact label={t('documents.upload.file')} value={describeFile(document)} />
            </View>
            <OfflineNotice />
            <Button
              icon={Download}
              label={t('documents.openThis')}
              isBusy={isOpening}
              disabled={!isOnline}
              onPress={() => openFile({ path: document.fileUrl, fileName: document.fileName })}
            />
            {isOpening && <ProgressBar label={t('documents.downloading')} fraction={progress} />}
          </Group>
        )}
      </QueryState>
      <Button variant="quiet" label={t('documents.seeAll')} onPress={() => openPage('Documents')} />
    </Screen>
  );
}
