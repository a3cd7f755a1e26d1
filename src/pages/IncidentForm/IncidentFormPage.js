import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { incidentRules, MAX_PHOTOS, QUESTION } from '#domain/incidents';
import { checkFields } from '#domain/validation';
import { Banner } from '#src/components/basics/Banner';
import { WithLots } from '#src/components/buildings/WithLots';
import { Form } from '#src/components/form/Form';
import { Screen } from '#src/components/page/Screen';
import { queueDraft } from '#src/redux/incidents/draftActions';
import { selectDraft } from '#src/redux/incidents/drafts';
import { useAppDispatch } from '#src/redux/store';
import { useExits } from '#src/utils/navigation';
import { PhotosField } from './PhotosField';
import { ReportFields } from './ReportFields';

/** @import { HomeLot } from '#domain/schemas/home' */
/** @import { DraftPhoto } from '#src/redux/incidents/draftActions' */
/** @import { Draft } from '#src/redux/incidents/drafts' */

/** @typedef {Draft['report'] & { photos: DraftPhoto[] }} Values */

/** @param {Values} values */
const validate = (values) => checkFields(values, incidentRules);

/**
 * @param {HomeLot[]} lots
 * @param {string | undefined} lotId
 * @param {Draft | undefined} refused
 * @param {boolean} isQuestion
 * @returns {Partial<Values>}
 */
function initialValuesFor(lots, lotId, refused, isQuestion) {
  // A question goes to the building's manager whichever lot it names.
  const isAnyLotRight = isQuestion
    ? lots.every(({ buildingId }) => buildingId === lots[0].buildingId)
    : lots.length === 1;
  const lot = lots.find(({ id }) => id === (refused?.report.lotId ?? lotId)) ?? (isAnyLotRight ? lots[0] : undefined);
  const photoIds = refused?.photoIds.filter((id) => !refused.sentPhotoIds.includes(id)) ?? [];
  return {
    urgency: 'normal',
    description: '',
    ...(isQuestion && { kind: 'question', ...QUESTION }),
    ...refused?.report,
    ...(!refused?.isFiled && { lotId: lot?.id }),
    photos: photoIds.map((id) => ({ id })),
  };
}

/** @param {{ lots: HomeLot[], lotId?: string, refused?: Draft, isQuestion: boolean }} props */
function IncidentForm({ lots, lotId, refused, isQuestion }) {
  const { t } = useTranslation();
  const { replacePage } = useExits();
  const dispatch = useAppDispatch();
  const [initialValues] = useState(() => initialValuesFor(lots, lotId, refused, isQuestion));
  const [isPreparingPhotos, setIsPreparingPhotos] = useState(false);

  /** @param {Values} values */
  async function submit({ photos, ...report }) {
    if (isPreparingPhotos) throw { code: 'photos_not_ready' };
    const buildingId = lots.find(({ id }) => id === report.lotId)?.buildingId ?? null;
    const incidentId = await dispatch(queueDraft({ report, buildingId, photos }, refused));
    replacePage('IncidentConfirmation', { incidentId });
  }

  return (
    <Form
      worksOffline
      initialValues={initialValues}
      validate={validate}
      onSubmit={submit}
      submitLabel={t(isQuestion ? 'incidents.question.submit' : 'incidents.form.submit')}
    >
      {refused?.isFiled ? (
        <Banner message={t('incidents.form.onlyPhotos')} />
      ) : (
        <ReportFields isQuestion={isQuestion} />
      )}
      <PhotosField
        limit={MAX_PHOTOS - (refused?.sentPhotoIds.length ?? 0)}
        isBusy={isPreparingPhotos}
        onBusyChange={setIsPreparingPhotos}
      />
    </Form>
  );
}

/** @param {import('#src/utils/navigation').PageProps<'IncidentForm'>} props */
export default function IncidentFormPage({ route: { params } }) {
  const { t } = useTranslation();
  const draft = useSelector(selectDraft(params.draftId));
  // Only a refused draft can be edited: any other may already be with the server as it was.
  const [refused] = useState(draft?.refusal ? draft : undefined);
  const isQuestion = (refused ? refused.report.kind : params.kind) === 'question';
  const newTitle = t(isQuestion ? 'incidents.question.ask' : 'incidents.newRequest');

  return (
    <Screen title={refused ? t('incidents.form.editTitle') : newTitle}>
      <WithLots noLotMessage={t('incidents.noLots')}>
        {(lots) => (
          <IncidentForm key={params.kind} lots={lots} lotId={params.lotId} refused={refused} isQuestion={isQuestion} />
        )}
      </WithLots>
    </Screen>
  );
}
