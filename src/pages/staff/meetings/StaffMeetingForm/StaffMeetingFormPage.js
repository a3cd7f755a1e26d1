import { useTranslation } from 'react-i18next';
import { inParis, parisInstant } from '#domain/dates';
import { LEGAL_NOTICE_DAYS, MEETING_KINDS, meetingRules, noticeDaysLeft } from '#domain/meetings';
import { checkFields } from '#domain/validation';
import { Banner } from '#src/components/basics/Banner';
import { showToast } from '#src/components/basics/Toast';
import { BuildingField } from '#src/components/buildings/BuildingField';
import { ChoiceField } from '#src/components/form/ChoiceField';
import { DateField } from '#src/components/form/DateField';
import { RecordForm } from '#src/components/form/RecordForm';
import { TextField } from '#src/components/form/TextField';
import { useFormValue } from '#src/components/form/useFormField';
import { Agenda } from '#src/components/meetings/Agenda';
import { QueryState } from '#src/components/page/QueryState';
import { Screen } from '#src/components/page/Screen';
import { useCorrectMeetingMutation, useGetMeetingQuery, usePublishMeetingMutation } from '#src/redux/meetings';
import { formatDateTime } from '#src/utils/format';
import { useExits } from '#src/utils/navigation';
import { agendaOf, textOfAgenda } from './agendaOf';

/** @import { Meeting, NewMeeting } from '#domain/schemas/meetings' */

/**
 * In the form, the start is what Paris clocks show, and the agenda is one text.
 * @typedef {Omit<NewMeeting, 'agenda'> & { agenda?: string }} MeetingValues
 */

const instantOf = (/** @type {string} */ wallTime) => parisInstant(wallTime.slice(0, 10), wallTime.slice(11)).toJSON();

/** @type {(values: MeetingValues) => NewMeeting} */
const toFields = ({ startsAt, agenda = '', ...values }) => ({
  ...values,
  startsAt: startsAt && instantOf(startsAt),
  agenda: agendaOf(agenda),
});

/** @type {(meeting: Meeting) => MeetingValues} */
const toValues = ({ buildingId, kind, startsAt, location, videoUrl, agenda }) => ({
  buildingId,
  kind,
  location,
  videoUrl,
  startsAt: inParis(startsAt).format('YYYY-MM-DDTHH:mm'),
  agenda: textOfAgenda(agenda),
});

function ShortNoticeWarning() {
  const { t } = useTranslation();
  const startsAt = useFormValue('startsAt');
  if (!startsAt) return null;
  const count = noticeDaysLeft(instantOf(startsAt), new Date());
  return (
    count >= 0 &&
    count < LEGAL_NOTICE_DAYS && (
      <Banner
        tone="waiting"
        title={count === 0 ? t('meetings.staff.today') : t('meetings.staff.daysLeft', { count })}
        message={t('meetings.staff.shortNotice', { days: LEGAL_NOTICE_DAYS })}
      />
    )
  );
}

function AgendaPreview() {
  const { t } = useTranslation();
  const agenda = agendaOf(useFormValue('agenda') ?? '');
  return agenda.length > 0 && <Agenda title={t('meetings.staff.agendaPreview')} items={agenda} />;
}

/** @param {{ buildingId?: string, meeting?: Meeting, onSaved: (meetingId: string) => void }} props */
function MeetingForm({ buildingId, meeting, onSaved }) {
  const { t } = useTranslation();
  const [publish] = usePublishMeetingMutation();
  const [correct] = useCorrectMeetingMutation();
  const shownStart = meeting && instantOf(toValues(meeting).startsAt);

  return (
    <RecordForm
      record={meeting}
      initialValues={{ buildingId, kind: 'ordinary' }}
      toValues={toValues}
      toFields={toFields}
      fixedFields={['buildingId']}
      wordsForSaved={(saved) => ({
        summary: `${saved.buildingName} · ${formatDateTime(saved.startsAt)}`,
        advice: t('conflicts.advice.meeting'),
        page: ['StaffMeeting', { meetingId: saved.id }],
      })}
      validate={(values) => checkFields(toFields(values), meetingRules(new Date(), shownStart))}
      onCreate={(fields) => publish(fields).unwrap()}
      onChange={(changes) => correct(changes).unwrap()}
      onSaved={({ id }) => {
        showToast(t(meeting ? 'common.saved' : 'meetings.staff.publishedToast'));
        onSaved(id);
      }}
      submitLabel={t(meeting ? 'common.save' : 'meetings.staff.publishSubmit')}
    >
      <BuildingField name="buildingId" disabled={!!meeting} />
      <ChoiceField
        name="kind"
        label={t('meetings.staff.kind')}
        options={MEETING_KINDS.map((value) => ({ value, label: t(`meetings.shortKinds.${value}`) }))}
      />
      <DateField name="startsAt" mode="datetime" label={t('meetings.staff.date')} hint={t('meetings.staff.dateHint')} />
      <ShortNoticeWarning />
      <TextField name="location" label={t('meetings.place')} hint={t('meetings.staff.placeHint')} />
      <TextField name="videoUrl" kind="url" isOptional label={t('meetings.staff.videoUrl')} />
      <TextField name="agenda" multiline label={t('meetings.agenda')} hint={t('meetings.staff.agendaHint')} />
      <AgendaPreview />
      <Banner message={t(meeting ? 'meetings.staff.correctionNote' : 'meetings.staff.publicationNote')} />
    </RecordForm>
  );
}

/** @param {{ meetingId: string, onSaved: (meetingId: string) => void }} props */
function ExistingMeetingForm({ meetingId, onSaved }) {
  return (
    <QueryState query={useGetMeetingQuery(meetingId)}>
      {(meeting) => <MeetingForm meeting={meeting} onSaved={onSaved} />}
    </QueryState>
  );
}

/** @param {import('#src/utils/navigation').PageProps<'StaffMeetingForm'>} props */
export default function StaffMeetingFormPage({ route }) {
  const { meetingId, buildingId } = route.params;
  const { t } = useTranslation();
  const { popTo } = useExits();
  const show = (/** @type {string} */ id) => popTo('StaffMeeting', { meetingId: id });
  return (
    <Screen title={t(meetingId ? 'meetings.staff.edit' : 'meetings.staff.publish')}>
      {meetingId ? (
        <ExistingMeetingForm meetingId={meetingId} onSaved={show} />
      ) : (
        <MeetingForm buildingId={buildingId} onSaved={show} />
      )}
    </Screen>
  );
}
