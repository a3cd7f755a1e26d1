import { useTranslation } from 'react-i18next';
import { Banner } from '#src/components/basics/Banner';

/**
 * Stays until its cause is mended: nobody can dismiss it.
 * @param {{ kind: import('#domain/schemas/buildings').CardAlert, count?: number, children?: import('react').ReactNode }} props
 */
export function CardAlertBanner({ kind, count = 1, children }) {
  const { t } = useTranslation();
  const title = t(`staff.cardAlerts.${kind}.title`);
  return (
    <Banner
      tone={kind === 'noSecret' ? 'waiting' : 'danger'}
      title={count > 1 ? `${title} · ${t('staff.cardAlerts.buildings', { count })}` : title}
      message={t(`staff.cardAlerts.${kind}.message`)}
    >
      {children}
    </Banner>
  );
}
