import { useTranslation } from 'react-i18next';
import { Button } from '#src/components/basics/Button';
import { openOwner } from './ownerLabels';

/**
 * For staff, from a record to its owner's page.
 * @param {{ ownerAccountId: string }} props
 */
export function OwnerLink({ ownerAccountId }) {
  const { t } = useTranslation();
  return <Button isCompact variant="secondary" label={t('owners.open')} onPress={() => openOwner(ownerAccountId)} />;
}
