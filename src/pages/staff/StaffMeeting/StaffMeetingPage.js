import Paperclip from 'lucide-react-native/icons/paperclip';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isMeetingOver } from '../../../../domain/meetings';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { DocumentUploadForm } from '../../../components/DocumentUploadForm';
import { Group } from '../../../components/Group';
import { MeetingScreen } from '../../../components/MeetingScreen';
import { Sheet } from '../../../components/Sheet';
import { showToast } from '../../../components/Toast';
import { WithdrawDocumentButton } from '../../../components/WithdrawDocumentButton';
import { useAttachToMeetingMutation, useCancelMeetingMutation, useGetMeetingQuery } from '../../../redux/meetings';
import { openPage } from '../../../utils/navigation';

/** @typedef {{ meeting: import('../../../../domain/schemas/meetings').Meeting }} MeetingProps */

/** @param {MeetingProps} props */
function AttachButton({ meeting }) {
  const { t } = useTranslation();
  const [attach] = useAttachToMeetingMutation();
  const [isOpen, setIsOpen] = useState(false);
  const needsMinutes = isMeetingOver(meeting, new Date()) && !meeting.documents.some(({ kind }) => kind === 'minutes');
  const title = t(needsMinutes ? 'meetings.staff.attachMinutes' : 'meetings.staff.attach');
  return (
    <>
      <Button
        variant={needsMinutes ? 'primary' : 'secondary'}
        icon={Paperclip}
        label={title}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <DocumentUploadForm
          initialValues={{ kind: needsMinutes ? 'minutes' : 'other' }}
          submitLabel={t('meetings.staff.attachSubmit')}
          onSubmit={async (upload) => {
            await attach({ ...upload, meetingId: meeting.id }).unwrap();
            setIsOpen(false);
            showToast(t('meetings.staff.attached'));
          }}
        />
      </Sheet>
    </>
  );
}

/** @param {MeetingProps} props */
function CancelButton({ meeting }) {
  const { t } = useTranslation();
  const [cancel] = useCancelMeetingMutation();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Button variant="quietDanger" label={t('meetings.staff.cancel')} onPress={() => setIsAsking(true)} />
      <ConfirmSheet
        isOpen={isAsking}
        isDestructive
        title={t('meetings.staff.cancelTitle')}
        message={t('meetings.staff.cancelMessage')}
        confirmLabel={t('meetings.staff.cancelConfirm')}
        cancelLabel={t('meetings.staff.keep')}
        onConfirm={() => cancel(meeting.id).unwrap()}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
}

/** @param {import('../../../utils/navigation').PageProps<{ meetingId: string }>} props */
export default function StaffMeetingPage({ route }) {
  const { meetingId } = route.params;
  const { t } = useTranslation();
  const query = useGetMeetingQuery(meetingId);
  const isEditable = query.currentData && !query.currentData.cancelledAt;
  return (
    <MeetingScreen
      query={query}
      renderDocumentActions={(document) => <WithdrawDocumentButton document={document} />}
      action={
        isEditable && (
          <Button
            variant="secondary"
            icon={Pencil}
            label={t('common.edit')}
            onPress={() => openPage('StaffMeetingForm', { meetingId })}
          />
        )
      }
    >
      {(meeting) =>
        isEditable && (
          <Group gap="s">
            <AttachButton meeting={meeting} />
            {!isMeetingOver(meeting, new Date()) && <CancelButton meeting={meeting} />}
          </Group>
        )
      }
    </MeetingScreen>
  );
}
