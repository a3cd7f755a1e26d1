import i18next from 'i18next';
import Send from 'lucide-react-native/icons/send';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CopyButton } from '#src/components/basics/CopyButton';
import { Group } from '#src/components/basics/Group';
import { IconButton } from '#src/components/basics/IconButton';
import { Row } from '#src/components/basics/Row';
import { StatusBadge } from '#src/components/basics/StatusBadge';
import { Text } from '#src/components/basics/Text';
import { showErrorToast, showToast } from '#src/components/basics/Toast';
import { RemoveButton } from '#src/components/sheets/RemoveButton';
import { forText, space } from '#src/components/theme';
import { useIsOnline } from '#src/redux/offline/connection';
import { useResendInvitationMutation, useRevokeInvitationMutation } from '#src/redux/users/invitations';
import { formatShortDate } from '#src/utils/format';
import { CorrectAddressButton } from './CorrectAddressButton';

/** @import { Invitation } from '#domain/schemas/invitations' */

const TONES = /** @type {const} */ ({
  pending: 'waiting',
  delayed: 'danger',
  refused: 'danger',
  accepted: 'success',
  revoked: 'neutral',
});

/** @param {{ invitation: Invitation }} props */
export function InvitationBadge({ invitation: { status, mailProblem } }) {
  const { t } = useTranslation();
  const state = mailProblem ?? status;
  return <StatusBadge label={t(`staff.invitations.statuses.${state}`)} tone={TONES[state]} />;
}

/**
 * Who accepted an invitation, or else how it stands.
 * @param {Invitation} invitation
 */
export function followUpOf({ email, acceptedBy, acceptedAt, status, role, link, createdAt, mailProblem }) {
  if (mailProblem) return i18next.t(`staff.invitations.mailProblems.${mailProblem}`);
  if (acceptedBy && acceptedAt) {
    const name =
      acceptedBy.email === email ? acceptedBy.displayName : `${acceptedBy.displayName} (${acceptedBy.email})`;
    return i18next.t('staff.invitations.acceptedBy', { name, date: formatShortDate(acceptedAt) });
  }
  if (status === 'pending' && role === 'coowner' && !link) return i18next.t('staff.invitations.linkExpired');
  return i18next.t('staff.invitations.sentOn', { date: formatShortDate(createdAt) });
}

/**
 * Copy the link, correct the address, send again, revoke: what can be done with a pending invitation.
 * @param {{ invitation: Invitation }} props
 */
export function InvitationActions({ invitation }) {
  const { id, email, link, status } = invitation;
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
      <CorrectAddressButton invitation={invitation} />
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

/** @param {{ invitation: Invitation, detail?: string }} props */
export function InvitationRow({ invitation, detail }) {
  return (
    <Row title={invitation.email} detail={detail}>
      <Group isInline gap="s" style={{ marginTop: space.xs }}>
        <Group>
          <InvitationBadge invitation={invitation} />
        </Group>
        <Text variant="detail" color="secondary" style={{ flexGrow: 1, flexShrink: 1, flexBasis: forText(100) }}>
          {followUpOf(invitation)}
        </Text>
        <InvitationActions invitation={invitation} />
      </Group>
    </Row>
  );
}
