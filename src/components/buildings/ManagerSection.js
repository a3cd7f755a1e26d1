import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { formatPhone } from '#domain/phone';
import { Row } from '#src/components/basics/Row';
import { Section } from '#src/components/basics/Section';
import { showErrorToast } from '#src/components/basics/Toast';
import { dial } from '#src/utils/device/dialler';
import { unbroken } from '#src/utils/format';

/** @param {{ building: { managerName: string, managerPhone: string } }} props */
export function ManagerSection({ building: { managerName, managerPhone } }) {
  const { t } = useTranslation();
  const phone = unbroken(formatPhone(managerPhone));
  return (
    <Section title={t('lotDetail.manager')}>
      <Row
        title={managerName}
        detail={phone}
        trailingIcon={Phone}
        spokenLabel={t('lotDetail.call', { name: managerName, phone })}
        onPress={() => dial(managerPhone).catch(showErrorToast)}
      />
    </Section>
  );
}
