import i18next from 'i18next';
import Send from 'lucide-react-native/icons/send';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CopyButton } from '#src/components/basics/CopyButton';
import { IconButton } from '#src/components/basics/IconButton';
import { Row } from '#src/components/basics/Row';
import { showErrorToast, showToast } from '#src/components/basics/Toast';
import { RemoveButton } from '#src/components/sheets/RemoveButton';
import { useIsOnline } from '#src/redux/offline/connection';
import { useResendInvitationMutation, useRevokeInvitationMutation } from '#src/redux/users/invitations';
import { formatShortDate } from '#src/utils/format';

/** @import { Invitation } from '#domain/schemas/invitations' */

/**
 * Who accepted an invitation, or else how it stands.
 * @param {Invitation} invitation
 */
export function followUpOf({ email, acceptedBy, acceptedAt, status, role, link, createdAt }) {
  if (acceptedBy && acceptedAt) {
    const name =
      acceptedBy.email === email ? acceptedBy.displayName : `${acceptedBy.displayName} (${acceptedBy.email})`;
    return i18next.t('staff.invitations.acceptedBy', { name, date: formatShortDate(acceptedAt) });
  }
  if (status === 'pending' && role === 'coowner' && !link) return i18next.t('staff.invitations.linkExpired');
  return i18next.t('staff.invitations.sentOn', { date: formatShortDate(createdAt) });
}

/**
 * Copy the link, send again, revoke: what can be done with a pending invitation.
 * @param {{ invitation: Invitation }} props
 */
export function InvitationActions({ invitation: { id, email, link, status } }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [resend, { isLoading: isResending }] = useResendInvitationMutation();
  const [revoke] = useRevokeInvitationMutation();
  if (status !== 'pending') return null;

  // Not disabled meanwhile, which would lose the keyboard's focus.
  const sendAgain = () =>
    isResending ||
    resend(id)
      .unwrap()
      .then(() => showToast(t('staff.invitations.resent')), showErrorToast);

  return (
    <View style={{ flexDirection: 'row' }}>
      {!!link && <CopyButton label={t('staff.invitations.copy', { email })} text={link} />}
      <IconButton
        icon={Send}
        label={t('staff.invitations.resend', { email })}
        disabled={!isOnline}
        onPress={sendAgain}
      />
      <RemoveButton
        icon={X}
        label={t('staff.invitations.revokeSpoken', { email })}
        title={t('staff.invitations.revokeTitle')}
        message={t('staff.invitations.revokeMessage', { email })}
        confirmLabel={t('staff.invitations.revoke')}
        doneMessage={t('staff.invitations.revoked')}
        onRemove={() => revoke(id).unwrap()}
      />
    </View>
  );
}

/** @param {{ invitation: Invitation }} props */
export function PendingInvitationRow({ invitation }) {
  const { t } = useTranslation();
  const detail = `${t('staff.invitations.statuses.pending')} · ${followUpOf(invitation)}`;
  return <Row title={invitation.email} detail={detail} actions={<InvitationActions invitation={invitation} />} />;
}
