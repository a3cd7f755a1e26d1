import { useTranslation } from 'react-i18next';
import { parisDateOf } from '#domain/dates';
import { announcementRules, DAYS_ON_HOME } from '#domain/property/news';
import { checkFields } from '#domain/validation';
import { Banner } from '#src/components/basics/Banner';
import { Fact } from '#src/components/basics/Fact';
import { showToast } from '#src/components/basics/Toast';
import { BuildingsField } from '#src/components/buildings/BuildingField';
import { DateField } from '#src/components/form/DateField';
import { RecordForm } from '#src/components/form/RecordForm';
import { TextField } from '#src/components/form/TextField';
import { isOver, placeOf } from '#src/components/news/newsWords';
import { QueryState } from '#src/components/page/QueryState';
import { Screen } from '#src/components/page/Screen';
import {
  useCorrectAnnouncementMutation,
  useGetAnnouncementQuery,
  usePublishAnnouncementMutation,
} from '#src/redux/buildings/news';
import { useExits } from '#src/utils/navigation';
import { AttachmentField, SENDING } from './AttachmentField';

/** @import { Announcement, AnnouncementFields } from '#domain/schemas/building/news' */
/** @typedef {AnnouncementFields & { buildingIds: string[] }} Values */

/** @type {import('#domain/validation').Rules} */
const fileRules = { fileId: { custom: { test: (id) => id === SENDING && 'file_on_its_way' } } };

/** @type {(announcement: Announcement) => Values} */
const toValues = ({ buildingIds, title, body, startsOn, endsOn, fileId }) => ({
  buildingIds,
  title,
  body,
  startsOn,
  endsOn,
  fileId,
});

/** @param {Values} values */
const toFields = ({ buildingIds = [], startsOn, endsOn, fileId, ...texts }) => ({
  ...texts,
  buildingIds: [...buildingIds].sort(),
  startsOn: startsOn || null,
  endsOn: endsOn || null,
  fileId: fileId ?? null,
});

/** @param {{ buildingId?: string, announcement?: Announcement, onSaved: (id: string) => void }} props */
function AnnouncementForm({ buildingId, announcement, onSaved }) {
  const { t } = useTranslation();
  const [publish] = usePublishAnnouncementMutation();
  const [correct] = useCorrectAnnouncementMutation();
  const rulesNow = () => ({ ...announcementRules(announcement ? undefined : parisDateOf(new Date())), ...fileRules });

  return (
    <RecordForm
      record={announcement}
      initialValues={{ buildingIds: buildingId ? [buildingId] : [] }}
      toValues={toValues}
      toFields={toFields}
      fixedFields={['buildingIds']}
      wordsForSaved={(saved) => ({
        summary: `${saved.title} · ${placeOf(saved)}`,
        advice: t('news.staff.savedAdvice'),
        page: ['StaffAnnouncement', { announcementId: saved.id }],
      })}
      validate={(values) => checkFields(toFields(values), rulesNow())}
      onCreate={(fields) => publish(fields).unwrap()}
      onChange={(changes) => correct(changes).unwrap()}
      onSaved={({ id }) => {
        showToast(t(announcement ? 'common.saved' : 'news.staff.publishedToast'));
        onSaved(id);
      }}
      submitLabel={t(announcement ? 'common.save' : 'news.staff.publishSubmit')}
    >
      {announcement ? (
        <Fact label={t('news.staff.buildings')} value={placeOf(announcement)} />
      ) : (
        <BuildingsField name="buildingIds" label={t('news.staff.buildings')} />
      )}
      <TextField name="title" label={t('news.staff.title')} hint={t('news.staff.titleHint')} />
      <TextField name="body" multiline label={t('news.staff.body')} />
      <DateField name="startsOn" isOptional label={t('news.staff.startsOn')} />
      <DateField
        name="endsOn"
        isOptional
        label={t('news.staff.endsOn')}
        hint={t('news.staff.endsOnHint', { days: DAYS_ON_HOME })}
      />
      <AttachmentField saved={announcement?.file} />
      <Banner
        message={t(
          announcement
            ? isOver(announcement)
              ? 'news.staff.overNote'
              : 'news.staff.correctionNote'
            : 'news.staff.publicationNote',
        )}
      />
    </RecordForm>
  );
}

/** @param {{ id: string, onSaved: (id: string) => void }} props */
function ExistingForm({ id, onSaved }) {
  return (
    <QueryState query={useGetAnnouncementQuery(id)}>
      {(announcement) => <AnnouncementForm announcement={announcement} onSaved={onSaved} />}
    </QueryState>
  );
}

/** @param {import('#src/utils/navigation').PageProps<'StaffAnnouncementForm'>} props */
export default function StaffAnnouncementFormPage({ route }) {
  const { announcementId, buildingId } = route.params;
  const { t } = useTranslation();
  const { popTo } = useExits();
  const show = (/** @type {string} */ id) => popTo('StaffAnnouncement', { announcementId: id });
  return (
    <Screen title={t(announcementId ? 'news.staff.correctTitle' : 'news.staff.publish')}>
      {announcementId ? (
        <ExistingForm id={announcementId} onSaved={show} />
      ) : (
        <AnnouncementForm buildingId={buildingId} onSaved={show} />
      )}
    </Screen>
  );
}
