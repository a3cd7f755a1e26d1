import MailPlus from 'lucide-react-native/icons/mail-plus';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useTranslation } from 'react-i18next';
import { Button } from '#src/components/basics/Button';
import { Note } from '#src/components/basics/Note';
import { Row } from '#src/components/basics/Row';
import { Section } from '#src/components/basics/Section';
import { itemsOf } from '#src/components/lists/PagedList';
import { contactOf } from '#src/components/owners/OwnerPeople';
import { StaleNotice } from '#src/components/page/QueryState';
import { RemoveButton } from '#src/components/sheets/RemoveButton';
import { InvitationRow } from '#src/components/users/InvitationParts';
import { useUnlinkOwnerMutation } from '#src/redux/buildings/buildings';
import { useGetInvitationsInfiniteQuery } from '#src/redux/users/invitations';
import { openPage } from '#src/utils/navigation';

/** @import { StaffLot } from '#domain/schemas/buildings' */

/** @param {{ lotId: string, owner: StaffLot['owners'][number] }} props */
function OwnerRow({ lotId, owner: { id, displayName: name, email, phone } }) {
  const { t } = useTranslation();
  const [unlink] = useUnlinkOwnerMutation();
  return (
    <Row
      title={name}
      detail={contactOf({ email, phone })}
      actions={
        <RemoveButton
          icon={UserMinus}
          label={t('staff.lot.unlinkSpoken', { name })}
          title={t('staff.lot.unlinkTitle', { name })}
          message={t('staff.lot.unlinkMessage')}
          confirmLabel={t('staff.lot.unlink')}
          doneMessage={t('staff.lot.unlinked')}
          onRemove={() => unlink({ lotId, userId: id }).unwrap()}
        />
      }
    />
  );
}

/**
 * Who has the lot in their account, and who is invited to.
 * @param {{ lot: StaffLot }} props
 */
export function LotAccess({ lot }) {
  const { t } = useTranslation();
  const invitations = useGetInvitationsInfiniteQuery({ lotId: lot.id, status: 'pending' });
  const invite = () => openPage('StaffInvitationForm', { lotId: lot.id });
  return (
    <Section
      title={t('staff.lot.access')}
      action={<Button isCompact variant="quiet" icon={MailPlus} label={t('staff.lot.invite')} onPress={invite} />}
    >
      {lot.access === 'none' && <Note text={t('staff.lot.noAccess')} />}
      {lot.owners.map((owner) => (
        <OwnerRow key={owner.id} lotId={lot.id} owner={owner} />
      ))}
      <StaleNotice query={invitations} />
      {itemsOf(invitations.currentData).map((invitation) => (
        <InvitationRow key={invitation.id} invitation={invitation} />
      ))}
    </Section>
  );
}
