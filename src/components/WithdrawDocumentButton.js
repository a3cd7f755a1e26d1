import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWithdrawDocumentMutation } from '../redux/documents';
import { ConfirmSheet } from './ConfirmSheet';
import { IconButton } from './IconButton';
import { showToast } from './Toast';

/** @param {{ document: { id: string, title: string } }} props */
export function WithdrawDocumentButton({ document: { id, title } }) {
  const { t } = useTranslation();
  const [withdraw] = useWithdrawDocumentMutation();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <IconButton
        icon={Trash}
        color="danger"
        label={t('documents.withdraw.button', { title })}
        onPress={() => setIsAsking(true)}
      />
      <ConfirmSheet
        isOpen={isAsking}
        isDestructive
        title={t('documents.withdraw.title')}
        message={t('documents.withdraw.message', { title })}
        confirmLabel={t('documents.withdraw.confirm')}
        onConfirm={async () => {
          await withdraw(id).unwrap();
          showToast(t('documents.withdraw.done'));
        }}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
}
