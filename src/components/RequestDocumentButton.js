import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../redux/connection';
import { openPage } from '../utils/navigation';
import { Button } from './Button';

/** @param {{ lotId?: string }} props */
export function RequestDocumentButton({ lotId }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <Button
      icon={Plus}
      label={t('documents.requests.ask')}
      disabled={!isOnline}
      onPress={() => openPage('DocumentRequestForm', { lotId })}
    />
  );
}
