import MailPlus from 'lucide-react-native/icons/mail-plus';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useTranslation } from 'react-i18next';
import { formatPhone } from '../../../../domain/phone';
import { Button } from '../../../components/Button';
import { PendingInvitationRow } from '../../../components/InvitationParts';
import { Note } from '../../../components/Note';
import { itemsOf } from '../../../components/PagedList';
import { StaleNotice } from '../../../components/QueryState';
import { RemoveButton } from '../../../components/RemoveButton';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { useUnlinkOwnerMutation } from '../../../redux/buildings';
import { useGetInvitationsInfiniteQuery } from '../../../redux/invitations';
import { openPage } from '../../../utils/navigation';

/** @import { StaffLot } from '../../../../domain/schemas/buildings' */

/** @param {{ lotId: string, owner: StaffLot['owners'][number] }} props */
function OwnerRow({ lotId, owner: { id, displayName: name, email, phone } }) {
  const { t } = useTranslation();
  const [unlink] = useUnlinkOwnerMutation();
  return (
    <Row
      title={name}
      detail={phone ? `${email} · ${formatPhone(phone)}` : email}
      actions={
        <RemoveButton
          icon={UserMinus}
          label={t('desk.lot.unlinkSpoken', { name })}
          title={t('desk.lot.unlinkTitle', { name })}
          message={t('desk.lot.unlinkMessage')}
          confirmLabel={t('desk.lot.unlink')}
          doneMessage={t('desk.lot.unlinked')}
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
      title={t('desk.lot.access')}
      action={<Button isCompact variant="quiet" icon={MailPlus} label={t('desk.lot.invite')} onPress={invite} />}
    >
      {lot.access === 'none' && <Note text={t('desk.lot.noAccess')} />}
      {lot.owners.map((owner) => (
        <OwnerRow key={owner.id} lotId={lot.id} owner={owner} />
      ))}
      <StaleNotice query={invitations} />
      {itemsOf(invitations.currentData).map((invitation) => (
        <PendingInvitationRow key={invitation.id} invitation={invitation} />
      ))}
    </Section>
  );
}
