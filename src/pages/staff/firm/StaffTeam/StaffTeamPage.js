import CalendarOff from 'lucide-react-native/icons/calendar-off';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { invitationRules } from '#domain/invitations';
import { checkFields } from '#domain/validation';
import { Button } from '#src/components/basics/Button';
import { IconButton } from '#src/components/basics/IconButton';
import { Row } from '#src/components/basics/Row';
import { Section } from '#src/components/basics/Section';
import { showToast } from '#src/components/basics/Toast';
import { useTeam } from '#src/components/desk/useTeam';
import { Form } from '#src/components/form/Form';
import { TextField } from '#src/components/form/TextField';
import { itemsOf, PagedList } from '#src/components/lists/PagedList';
import { StaleNotice, useRefreshOnReturn } from '#src/components/page/QueryState';
import { Screen } from '#src/components/page/Screen';
import { RemoveButton } from '#src/components/sheets/RemoveButton';
import { Sheet } from '#src/components/sheets/Sheet';
import { InvitationRow } from '#src/components/users/InvitationParts';
import { useInvitationCreation } from '#src/components/users/useInvitationCreation';
import {
  useCreateInvitationMutation,
  useGetInvitationsInfiniteQuery,
  useRemoveStaffMemberMutation,
} from '#src/redux/users/invitations';
import { useUser } from '#src/redux/users/session';
import { openPage } from '#src/utils/navigation';
import { Absences, AbsenceSheet } from './Absences';

/** @import { StaffMember } from '#domain/schemas/building/managers' */
/** @import { NewInvitation } from '#domain/schemas/invitations' */

/** @param {{ onDone: () => void }} props */
function ColleagueForm({ onDone }) {
  const { t } = useTranslation();
  const { id, describeSaved } = useInvitationCreation();
  const [create] = useCreateInvitationMutation();
  const submit = async (/** @type {NewInvitation} */ values) => {
    await create({ ...values, id }).unwrap();
    showToast(t('staff.invitations.created'));
    onDone();
  };
  return (
    <Form
      initialValues={{ role: 'staff' }}
      validate={(values) => checkFields(values, invitationRules)}
      onSubmit={submit}
      describeSaved={describeSaved}
      submitLabel={t('staff.invitations.submit')}
    >
      <TextField
        name="email"
        kind="email"
        autoFocus
        label={t('staff.invitations.email')}
        hint={t('staff.team.emailHint')}
      />
    </Form>
  );
}

/** @param {{ member: StaffMember, isLast: boolean, onAbsence: () => void }} props */
function MemberRow({ member: { id, displayName: name, email, buildingCount }, isLast, onAbsence }) {
  const { t } = useTranslation();
  const isSelf = useUser().id === id;
  const [remove] = useRemoveStaffMemberMutation();
  return (
    <Row
      title={isSelf ? t('staff.team.you', { name }) : name}
      detail={email}
      value={t('desk.managers.count', { count: buildingCount })}
      onPress={() => openPage('StaffPortfolios', buildingCount > 0 ? { of: id } : {})}
      actions={
        !isLast && (
          <>
            <IconButton icon={CalendarOff} label={t('desk.absences.add', { name })} onPress={onAbsence} />
            <RemoveButton
              icon={UserMinus}
              label={t('staff.team.removeSpoken', { name })}
              title={t(isSelf ? 'staff.team.leaveTitle' : 'staff.team.removeTitle', { name })}
              message={t(isSelf ? 'staff.team.leaveMessage' : 'staff.team.removeMessage')}
              confirmLabel={t(isSelf ? 'staff.team.leave' : 'staff.team.remove')}
              doneMessage={t(isSelf ? 'staff.team.left' : 'staff.team.removed')}
              onRemove={() => remove(id).unwrap()}
            />
          </>
        )
      }
    />
  );
}

export default function StaffTeamPage() {
  const { t } = useTranslation();
  const { query: members, members: team } = useTeam();
  const [absent, setAbsent] = useState(/** @type {StaffMember | null} */ (null));
  const pending = useGetInvitationsInfiniteQuery({ role: 'staff', status: 'pending' });
  useRefreshOnReturn(pending);
  const invitations = itemsOf(pending.currentData);
  const [isInviting, setIsInviting] = useState(false);
  const isAlone = team.length === 1;
  const close = () => setIsInviting(false);

  return (
    <Screen
      title={t('menu.StaffTeam')}
      scrolls={false}
      action={<Button icon={UserPlus} label={t('staff.team.add')} onPress={() => setIsInviting(true)} />}
    >
      <PagedList
        query={members}
        header={!!pending.error && !members.error && <StaleNotice query={pending} />}
        sectionOf={() => t('staff.team.members')}
        renderItem={(member) => <MemberRow member={member} isLast={isAlone} onAbsence={() => setAbsent(member)} />}
        footer={
          <>
            <Absences team={team} />
            {invitations.length > 0 && (
              <Section title={t('staff.team.invited')}>
                {invitations.map((invitation) => (
                  <InvitationRow key={invitation.id} invitation={invitation} />
                ))}
              </Section>
            )}
          </>
        }
      />
      {absent && <AbsenceSheet member={absent} onClose={() => setAbsent(null)} />}
      <Sheet isOpen={isInviting} title={t('staff.team.add')} onClose={close}>
        <ColleagueForm onDone={close} />
      </Sheet>
    </Screen>
  );
}
