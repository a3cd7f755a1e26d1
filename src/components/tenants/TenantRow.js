import { useTranslation } from 'react-i18next';
import { formatPhone } from '#domain/phone';
import { Button } from '#src/components/basics/Button';
import { Group } from '#src/components/basics/Group';
import { Row } from '#src/components/basics/Row';
import { Text } from '#src/components/basics/Text';
import { showErrorToast } from '#src/components/basics/Toast';
import { space } from '#src/components/theme';
import { useIsOnline } from '#src/redux/offline/connection';
import { dial } from '#src/utils/device/dialler';
import { formatDate, unbroken } from '#src/utils/format';
import { openPage } from '#src/utils/navigation';

/** @import { Tenant } from '#domain/schemas/tenants' */

export const nameOf = (/** @type {Tenant} */ { firstName, lastName }) => `${firstName} ${lastName}`;

/** @param {{ tenant: Tenant, onRemove?: () => void }} props Without `onRemove`, the tenant can only be read and called. */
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
      {!!phone && <Text selectable>{unbroken(formatPhone(phone))}</Text>}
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
        {onRemove && (
          <>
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
          </>
        )}
      </Group>
    </Row>
  );
}
