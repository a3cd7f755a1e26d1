import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { invitationRules } from '../../../../domain/invitations';
import { checkFields } from '../../../../domain/validation';
import { Button } from '../../../components/Button';
import { Form } from '../../../components/form/Form';
import { TextField } from '../../../components/form/TextField';
import { PendingInvitationRow } from '../../../components/InvitationParts';
import { itemsOf, PagedList } from '../../../components/PagedList';
import { StaleNotice, useRefreshOnReturn } from '../../../components/QueryState';
import { RemoveButton } from '../../../components/RemoveButton';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { Sheet } from '../../../components/Sheet';
import { showToast } from '../../../components/Toast';
import {
  useCreateInvitationMutation,
  useGetInvitationsInfiniteQuery,
  useGetStaffMembersInfiniteQuery,
  useRemoveStaffMemberMutation,
} from '../../../redux/invitations';
import { useUser } from '../../../redux/session';
import { newId } from '../../../utils/ids';

/** @import { NewInvitation } from '../../../../domain/schemas/invitations' */

/** @param {{ onDone: () => void }} props */
function ColleagueForm({ onDone }) {
  const { t } = useTranslation();
  const [id] = useState(newId);
  const [create] = useCreateInvitationMutation();
  const submit = async (/** @type {NewInvitation} */ values) => {
    await create({ ...values, id }).unwrap();
    showToast(t('desk.invitations.created'));
    onDone();
  };
  return (
    <Form
      initialValues={{ role: 'staff' }}
      validate={(values) => checkFields(values, invitationRules)}
      onSubmit={submit}
      submitLabel={t('desk.invitations.submit')}
    >
      <TextField
        name="email"
        kind="email"
        autoFocus
        label={t('desk.invitations.email')}
        hint={t('desk.team.emailHint')}
      />
    </Form>
  );
}

/** @param {{ member: import('../../../../domain/schemas/accounts').Person, isLast: boolean }} props */
function MemberRow({ member: { id, displayName: name, email }, isLast }) {
  const { t } = useTranslation();
  const isSelf = useUser().id === id;
  const [remove] = useRemoveStaffMemberMutation();
  return (
    <Row
      title={isSelf ? t('desk.team.you', { name }) : name}
      detail={email}
      actions={
        !isLast && (
          <RemoveButton
            icon={UserMinus}
            label={t('desk.team.removeSpoken', { name })}
            title={t(isSelf ? 'desk.team.leaveTitle' : 'desk.team.removeTitle', { name })}
            message={t(isSelf ? 'desk.team.leaveMessage' : 'desk.team.removeMessage')}
            confirmLabel={t(isSelf ? 'desk.team.leave' : 'desk.team.remove')}
            doneMessage={t(isSelf ? 'desk.team.left' : 'desk.team.removed')}
            onRemove={() => remove(id).unwrap()}
          />
        )
      }
    />
  );
}

export default function StaffTeamPage() {
  const { t } = useTranslation();
  const members = useGetStaffMembersInfiniteQuery();
  const pending = useGetInvitationsInfiniteQuery({ role: 'staff', status: 'pending' });
  useRefreshOnReturn(pending);
  const invitations = itemsOf(pending.currentData);
  const [isInviting, setIsInviting] = useState(false);
  const isAlone = itemsOf(members.currentData).length === 1;
  const close = () => setIsInviting(false);

  return (
    <Screen
      title={t('menu.StaffTeam')}
      scrolls={false}
      action={<Button icon={UserPlus} label={t('desk.team.add')} onPress={() => setIsInviting(true)} />}
    >
      <PagedList
        query={members}
        header={!!pending.error && !members.error && <StaleNotice query={pending} />}
        sectionOf={() => t('desk.team.members')}
        renderItem={(member) => <MemberRow member={member} isLast={isAlone} />}
        footer={
          invitations.length > 0 && (
            <Section title={t('desk.team.invited')}>
              {invitations.map((invitation) => (
                <PendingInvitationRow key={invitation.id} invitation={invitation} />
              ))}
            </Section>
          )
        }
      />
      <Sheet isOpen={isInviting} title={t('desk.team.add')} onClose={close}>
        <ColleagueForm onDone={close} />
      </Sheet>
    </Screen>
  );
}
