import Paperclip from 'lucide-react-native/icons/paperclip';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isMeetingOver } from '#domain/meetings';
import { Button } from '#src/components/basics/Button';
import { Fact } from '#src/components/basics/Fact';
import { Group } from '#src/components/basics/Group';
import { showToast } from '#src/components/basics/Toast';
import { describeDocument, DocumentUploadForm } from '#src/components/documents/DocumentUploadForm';
import { WithdrawDocumentButton } from '#src/components/documents/WithdrawDocumentButton';
import { useSeen } from '#src/components/form/useSeen';
import { MeetingScreen } from '#src/components/meetings/MeetingScreen';
import { ConfirmSheet } from '#src/components/sheets/ConfirmSheet';
import { Sheet } from '#src/components/sheets/Sheet';
import { useAttachToMeetingMutation, useCancelMeetingMutation, useGetMeetingQuery } from '#src/redux/meetings';
import { formatDateTime } from '#src/utils/format';
import { openPage } from '#src/utils/navigation';

/** @typedef {{ meeting: import('#domain/schemas/meetings').Meeting }} MeetingProps */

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
          wordsForSaved={(/** @type {MeetingProps['meeting']} */ { documents }, id) => ({
            summary: documents
              .filter((document) => document.id === id)
              .map(describeDocument)
              .join(),
            advice: t('conflicts.advice.attachment'),
          })}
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

/** @param {MeetingProps & { onClose: () => void }} props */
function CancelSheet({ meeting, onClose }) {
  const { t } = useTranslation();
  const [cancel] = useCancelMeetingMutation();
  const asSeen = useSeen({ revision: meeting.revision });
  return (
    <ConfirmSheet
      isOpen
      isDestructive
      title={t('meetings.staff.cancelTitle')}
      message={t('meetings.staff.cancelMessage')}
      confirmLabel={t('meetings.staff.cancelConfirm')}
      cancelLabel={t('meetings.staff.keep')}
      onConfirm={() => asSeen((seen) => cancel({ id: meeting.id, seen }).unwrap())}
      onClose={onClose}
    >
      <Fact label={t('meetings.staff.date')} value={formatDateTime(meeting.startsAt)} />
    </ConfirmSheet>
  );
}

/** @param {MeetingProps} props */
function CancelButton({ meeting }) {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Button variant="quietDanger" label={t('meetings.staff.cancel')} onPress={() => setIsAsking(true)} />
      {isAsking && <CancelSheet meeting={meeting} onClose={() => setIsAsking(false)} />}
    </>
  );
}

/** @param {import('#src/utils/navigation').PageProps<'StaffMeeting'>} props */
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
