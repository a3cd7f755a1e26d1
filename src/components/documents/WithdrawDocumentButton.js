import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { RemoveButton } from '#src/components/sheets/RemoveButton';
import { useWithdrawDocumentMutation } from '#src/redux/documents/documents';

/** @param {{ document: { id: string, title: string } }} props */
export function WithdrawDocumentButton({ document: { id, title } }) {
  const { t } = useTranslation();
  const [withdraw] = useWithdrawDocumentMutation();
  return (
    <RemoveButton
      icon={Trash}
      label={t('documents.withdraw.button', { title })}
      title={t('documents.withdraw.title')}
      message={t('documents.withdraw.message', { title })}
      confirmLabel={t('documents.withdraw.confirm')}
      doneMessage={t('documents.withdraw.done')}
      onRemove={() => withdraw(id).unwrap()}
    />
  );
}
