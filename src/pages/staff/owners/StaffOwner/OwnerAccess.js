import MailPlus from 'lucide-react-native/icons/mail-plus';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useTranslation } from 'react-i18next';
import { Button } from '#src/components/basics/Button';
import { Note } from '#src/components/basics/Note';
import { Row } from '#src/components/basics/Row';
import { Section } from '#src/components/basics/Section';
import { Text } from '#src/components/basics/Text';
import { itemsOf } from '#src/components/lists/PagedList';
import { lotsOf } from '#src/components/owners/ownerLabels';
import { contactOf } from '#src/components/owners/OwnerPeople';
import { StaleNotice, useRefreshOnReturn } from '#src/components/page/QueryState';
import { RemoveButton } from '#src/components/sheets/RemoveButton';
import { InvitationRow } from '#src/components/users/InvitationParts';
import { useRemoveOwnerUserMutation } from '#src/redux/buildings/owners';
import { useGetInvitationsInfiniteQuery } from '#src/redux/users/invitations';
import { openPage } from '#src/utils/navigation';

/** @import { OwnerUser, StaffOwner } from '#domain/schemas/owners/ownerRecord' */

/** @param {{ ownerAccountId: string, user: OwnerUser }} props */
function UserRow({ ownerAccountId, user }) {
  const { t } = useTranslation();
  const [remove] = useRemoveOwnerUserMutation();
  const name = user.displayName;
  const whole = t(user.lotNumbers.length > 0 ? 'owners.access.whole' : 'owners.access.seller');
  return (
    <Row
      title={name}
      detail={contactOf(user)}
      actions={
        <RemoveButton
          icon={UserMinus}
          label={t('staff.lot.unlinkSpoken', { name })}
          title={t('staff.lot.unlinkTitle', { name })}
          message={t(user.lotNumbers.length > 0 ? 'owners.access.remove' : 'owners.access.removeSeller')}
          confirmLabel={t('staff.lot.unlink')}
          doneMessage={t('staff.lot.unlinked')}
          onRemove={() => remove({ ownerAccountId, userId: user.id }).unwrap()}
        />
      }
    >
      <Text variant="detail">{user.isMember ? whole : t('owners.access.partial', { lots: lotsOf(user) })}</Text>
    </Row>
  );
}

/**
 * Who sees the account or some of its lots, and who is invited to.
 * @param {{ owner: StaffOwner }} props
 */
export function OwnerAccess({ owner }) {
  const { t } = useTranslation();
  const ownerAccountId = owner.id;
  const query = useGetInvitationsInfiniteQuery({ ownerAccountId, status: 'pending' });
  useRefreshOnReturn(query);
  const invite = () => openPage('StaffInvitationForm', { ownerAccountId });
  return (
    <Section
      title={t('staff.lot.access')}
      action={
        owner.lotIds.length > 0 && (
          <Button isCompact variant="quiet" icon={MailPlus} label={t('staff.lot.invite')} onPress={invite} />
        )
      }
    >
      {owner.users.length === 0 && <Note text={t('owners.access.none')} />}
      {owner.users.map((user) => (
        <UserRow key={user.id} ownerAccountId={ownerAccountId} user={user} />
      ))}
      <StaleNotice query={query} />
      {itemsOf(query.currentData).map((invitation) => (
        <InvitationRow
          key={invitation.id}
          invitation={invitation}
          detail={lotsOf({
            lotNumbers: invitation.lots.filter(({ id }) => owner.lotIds.includes(id)).map(({ number }) => number),
          })}
        />
      ))}
    </Section>
  );
}
