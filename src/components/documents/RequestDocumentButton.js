import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Button } from '#src/components/basics/Button';
import { useIsOnline } from '#src/redux/offline/connection';
import { openPage } from '#src/utils/navigation';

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
