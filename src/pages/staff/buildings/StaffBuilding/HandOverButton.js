import FolderOutput from 'lucide-react-native/icons/folder-output';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '#src/components/basics/IconButton';
import { Text } from '#src/components/basics/Text';
import { DownloadButton } from '#src/components/files/DownloadButton';
import { Sheet } from '#src/components/sheets/Sheet';

/** @param {{ building: { id: string, name: string } }} props */
export function HandOverButton({ building: { id, name } }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={FolderOutput} label={t('handOver.title')} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} title={t('handOver.title')} onClose={() => setIsOpen(false)}>
        <Text>{t('handOver.contents')}</Text>
        <Text color="secondary">{t('handOver.leftOut')}</Text>
        <Text color="secondary">{t('handOver.after')}</Text>
        <DownloadButton
          variant="primary"
          isLarge
          label={t('handOver.download')}
          path={`/buildings/${id}/hand-over`}
          fileName={`${name}.zip`}
        />
      </Sheet>
    </>
  );
}
