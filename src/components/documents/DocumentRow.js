import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { ProgressBar } from '#src/components/basics/ProgressBar';
import { Row } from '#src/components/basics/Row';
import { useOpenFile } from '#src/components/files/useOpenFile';
import { formatFileSize } from '#src/utils/format';

/** @import { DocumentFile } from '#domain/schemas/documents' */

/** PDF, 11 Ko */
export const describeFile = (/** @type {DocumentFile} */ { fileName, sizeBytes }) =>
  `${fileName.split('.').at(-1)?.toUpperCase()}, ${formatFileSize(sizeBytes)}`;

/**
 * A tap downloads the document and opens it.
 * @param {{ document: DocumentFile, detail?: string, badge?: import('react').ReactNode, actions?: import('react').ReactNode }} props
 */
export function DocumentRow({ document, detail, badge, actions }) {
  const { t } = useTranslation();
  const { openFile, isOpening, progress } = useOpenFile();
  const { title, fileUrl, fileName } = document;
  return (
    <Row
      icon={FileText}
      title={title}
      detail={[detail, describeFile(document)].filter(Boolean).join(' · ')}
      trailingIcon={Download}
      onPress={() => openFile({ path: fileUrl, fileName })}
      actions={actions}
    >
      {badge}
      {isOpening && <ProgressBar label={t('documents.downloading')} fraction={progress} />}
    </Row>
  );
}
