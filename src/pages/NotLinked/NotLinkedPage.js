import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Doorway } from '../../components/Doorway';
import { Text } from '../../components/Text';

/** @param {{ onUseAnotherAccount: () => void }} props */
export default function NotLinkedPage({ onUseAnotherAccount }) {
  const { t } = useTranslation();
  return (
    <Doorway title={t('notLinked.title')}>
      <Text role="alert" variant="strong" align="center">
        {t('errors.not_linked')}
      </Text>
      <Text color="secondary" align="center">
        {t('notLinked.help')}
      </Text>
      <Button variant="secondary" label={t('notLinked.otherAccount')} onPress={onUseAnotherAccount} />
    </Doorway>
  );
}
