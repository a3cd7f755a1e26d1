import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '#src/components/basics/Button';
import { Fact } from '#src/components/basics/Fact';
import { Group } from '#src/components/basics/Group';
import { ProgressBar } from '#src/components/basics/ProgressBar';
import { Text } from '#src/components/basics/Text';
import { describeFile } from '#src/components/documents/DocumentRow';
import { useOpenFile } from '#src/components/files/useOpenFile';
import { headingName } from '#src/components/filing/words';
import { OfflineNotice } from '#src/components/page/OfflineNotice';
import { QueryState } from '#src/components/page/QueryState';
import { Screen } from '#src/components/page/Screen';
import { useDocument } from '#src/redux/documents/documents';
import { useIsOnline } from '#src/redux/offline/connection';
import { formatDate } from '#src/utils/format';
import { formatPlace } from '#src/utils/formatPlace';
import { openPage } from '#src/utils/navigation';

/**
 * Where the notice of a new document leads.
 * @param {import('#src/utils/navigation').PageProps<'Document'>} props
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
              <Fact label={t('filing.heading')} value={headingName(document.heading)} />
              <Fact label={t('documents.place')} value={formatPlace(document)} />
              <Fact label={t('documents.publishedOn')} value={formatDate(document.publishedAt)} />
              {!!document.expiresOn && <Fact label={t('filing.expiresOn')} value={formatDate(document.expiresOn)} />}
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
