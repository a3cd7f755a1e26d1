import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { Row } from '#src/components/basics/Row';
import { Section } from '#src/components/basics/Section';
import { showErrorToast } from '#src/components/basics/Toast';
import { useGetConfigQuery } from '#src/redux/users/profile';
import { dial, writeTo } from '#src/utils/device/dialler';

/** How to reach the firm without an account. */
export function FirmContact() {
  const { t } = useTranslation();
  const { phone, email } = useGetConfigQuery().data?.firmContact ?? {};
  if (!phone && !email) return null;

  return (
    <Section title={t('signIn.contact')}>
      {!!phone && (
        <Row title={phone} trailingIcon={Phone} onPress={() => dial(phone.replace(/\s/g, '')).catch(showErrorToast)} />
      )}
      {!!email && <Row title={email} trailingIcon={Mail} onPress={() => writeTo(email).catch(showErrorToast)} />}
    </Section>
  );
}
