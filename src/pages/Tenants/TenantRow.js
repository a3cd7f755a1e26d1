import { useTranslation } from 'react-i18next';
import { formatPhone } from '../../../domain/phone';
import { Button } from '../../components/Button';
import { Group } from '../../components/Group';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import { showErrorToast } from '../../components/Toast';
import { useIsOnline } from '../../redux/connection';
import { dial } from '../../utils/dialler';
import { formatDate } from '../../utils/format';
import { openPage } from '../../utils/navigation';

/** @import { Tenant } from '../../../domain/schemas/tenants' */

export const nameOf = (/** @type {Tenant} */ { firstName, lastName }) => `${firstName} ${lastName}`;

/** @param {{ tenant: Tenant, onRemove: () => void }} props */
export function TenantRow({ tenant, onRemove }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { id, lotId, phone, email, leaseStart, leaseEnd, note, status } = tenant;
  const name = nameOf(tenant);
  const start = formatDate(leaseStart);
  const openEnded = t(status === 'upcoming' ? 'tenants.leaseFrom' : 'tenants.leaseSince', { start });
  const labels = (/** @type {string} */ label) => ({ label, spokenLabel: `${label} ${name}` });

  return (
    <Row title={name} detail={leaseEnd ? t('tenants.leaseBetween', { start, end: formatDate(leaseEnd) }) : openEnded}>
      {!!phone && <Text selectable>{formatPhone(phone)}</Text>}
      {!!email && <Text selectable>{email}</Text>}
      {!!note && (
        <Text variant="detail" color="secondary">
          {note}
        </Text>
      )}
      <Group isInline gap="s" style={{ marginTop: space.s }}>
        {!!phone && (
          <Button
            isCompact
            variant="secondary"
            {...labels(t('contacts.call'))}
            onPress={() => dial(phone).catch(showErrorToast)}
          />
        )}
        <Button
          isCompact
          variant="secondary"
          {...labels(t('common.edit'))}
          disabled={!isOnline}
          onPress={() => openPage('TenantForm', { lotId, tenantId: id })}
        />
        <Button
          isCompact
          variant="quietDanger"
          {...labels(t('common.delete'))}
          disabled={!isOnline}
          onPress={onRemove}
        />
      </Group>
    </Row>
  );
}
