import i18next from 'i18next';
import Send from 'lucide-react-native/icons/send';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOnline } from '../redux/connection';
import { useResendInvitationMutation, useRevokeInvitationMutation } from '../redux/invitations';
import { formatShortDate } from '../utils/format';
import { CopyButton } from './CopyButton';
import { IconButton } from './IconButton';
import { RemoveButton } from './RemoveButton';
import { Row } from './Row';
import { showErrorToast, showToast } from './Toast';

/** @import { Invitation } from '../../domain/schemas/invitations' */

/**
 * Who accepted an invitation, or else how it stands.
 * @param {Invitation} invitation
 */
export function followUpOf({ email, acceptedBy, acceptedAt, status, role, link, createdAt }) {
  if (acceptedBy && acceptedAt) {
    const name =
      acceptedBy.email === email ? acceptedBy.displayName : `${acceptedBy.displayName} (${acceptedBy.email})`;
    return i18next.t('desk.invitations.acceptedBy', { name, date: formatShortDate(acceptedAt) });
  }
  if (status === 'pending' && role === 'coowner' && !link) return i18next.t('desk.invitations.linkExpired');
  return i18next.t('desk.invitations.sentOn', { date: formatShortDate(createdAt) });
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
      .then(() => showToast(t('desk.invitations.resent')), showErrorToast);

  return (
    <View style={{ flexDirection: 'row' }}>
      {!!link && <CopyButton label={t('desk.invitations.copy', { email })} text={link} />}
      <IconButton
        icon={Send}
        label={t('desk.invitations.resend', { email })}
        disabled={!isOnline}
        onPress={sendAgain}
      />
      <RemoveButton
        icon={X}
        label={t('desk.invitations.revokeSpoken', { email })}
        title={t('desk.invitations.revokeTitle')}
        message={t('desk.invitations.revokeMessage', { email })}
        confirmLabel={t('desk.invitations.revoke')}
        doneMessage={t('desk.invitations.revoked')}
        onRemove={() => revoke(id).unwrap()}
      />
    </View>
  );
}

/** @param {{ invitation: Invitation }} props */
export function PendingInvitationRow({ invitation }) {
  const { t } = useTranslation();
  const detail = `${t('desk.invitations.statuses.pending')} · ${followUpOf(invitation)}`;
  return <Row title={invitation.email} detail={detail} actions={<InvitationActions invitation={invitation} />} />;
}
