import { useTranslation } from 'react-i18next';
import { Banner } from '#src/components/basics/Banner';
import { describeDecline } from '#src/utils/declines';

/** @param {{ decline: import('#domain/schemas/money/calls').Decline | null | undefined }} props */
export function DeclineBanner({ decline }) {
  const { t } = useTranslation();
  return decline ? <Banner tone="danger" title={t('payments.declined')} message={describeDecline(decline)} /> : null;
}
