import { useTranslation } from 'react-i18next';
import { MAX_OPEN_REQUESTS, MAX_REQUEST_NOTE_LENGTH, requestRules } from '#domain/documents';
import { checkFields } from '#domain/validation';
import { Banner } from '#src/components/basics/Banner';
import { showToast } from '#src/components/basics/Toast';
import { useLotOptions } from '#src/components/buildings/LotSelect';
import { WithLots } from '#src/components/buildings/WithLots';
import { useDocumentKindOptions } from '#src/components/documents/useDocumentKindOptions';
import { RecordForm } from '#src/components/form/RecordForm';
import { SelectField } from '#src/components/form/SelectField';
import { TextField } from '#src/components/form/TextField';
import { useFormValue } from '#src/components/form/useFormField';
import { QueryState } from '#src/components/page/QueryState';
import { Screen } from '#src/components/page/Screen';
import { useEditRequestMutation, useMyRequest, useSubmitRequestMutation } from '#src/redux/documents/documentRequests';
import { useMyLots } from '#src/redux/home';
import { formatPlace } from '#src/utils/formatPlace';
import { useExits } from '#src/utils/navigation';

/** @import { DocumentRequest, NewDocumentRequest } from '#domain/schemas/documents' */

/** @type {(request: DocumentRequest) => NewDocumentRequest} */
const toValues = ({ lotId, type, note }) => ({ lotId, type, note });

/** Says before anything is typed that the chosen lot can take no more requests. */
function QuotaWarning() {
  const { t } = useTranslation();
  const lotId = useFormValue('lotId');
  const isFull = useMyLots().some((lot) => lot.id === lotId && lot.openRequests >= MAX_OPEN_REQUESTS);
  return isFull && <Banner tone="waiting" message={t('errors.too_many_requests_open')} />;
}

/** @param {{ lotId?: string, request?: DocumentRequest, onSaved: () => void }} props */
function RequestForm({ lotId, request, onSaved }) {
  const { t } = useTranslation();
  const lotOptions = useLotOptions();
  const kindOptions = useDocumentKindOptions();
  const [submitRequest] = useSubmitRequestMutation();
  const [editRequest] = useEditRequestMutation();
  const onlyLotId = lotOptions.length === 1 ? lotOptions[0].value : undefined;

  return (
    <RecordForm
      record={request}
      initialValues={{ lotId: lotId ?? onlyLotId }}
      toValues={toValues}
      fixedFields={['lotId']}
      wordsForSaved={(saved) => ({
        summary: `${t(`documents.kinds.${saved.type}`)} · ${formatPlace(saved)}`,
        advice: t('conflicts.advice.request'),
        page: ['DocumentRequest', { requestId: saved.id }],
      })}
      validate={(values) => checkFields(values, requestRules)}
      onCreate={(fields) => submitRequest(fields).unwrap()}
      onChange={(changes) => editRequest(changes).unwrap()}
      onSaved={() => {
        showToast(t(request ? 'common.saved' : 'documents.requests.sent'));
        onSaved();
      }}
      submitLabel={t(request ? 'common.save' : 'documents.requests.send')}
    >
      <SelectField name="type" label={t('documents.kind')} options={kindOptions} />
      <SelectField name="lotId" label={t('lots.label')} options={lotOptions} disabled={!!request} />
      {!request && <QuotaWarning />}
      <TextField
        name="note"
        isOptional
        multiline
        limit={MAX_REQUEST_NOTE_LENGTH}
        label={t('documents.requests.note')}
        hint={t('documents.requests.noteHint')}
      />
    </RecordForm>
  );
}

/** @param {{ requestId: string, onSaved: () => void }} props */
function ExistingRequestForm({ requestId, onSaved }) {
  return (
    <QueryState query={useMyRequest(requestId)}>
      {(request) => <RequestForm request={request} onSaved={onSaved} />}
    </QueryState>
  );
}

/** @param {import('#src/utils/navigation').PageProps<'DocumentRequestForm'>} props */
export default function DocumentRequestFormPage({ route }) {
  const { lotId, requestId } = route.params;
  const { t } = useTranslation();
  const { popTo } = useExits();
  return (
    <Screen title={t(requestId ? 'documents.requests.edit' : 'documents.requests.ask')}>
      {requestId ? (
        <ExistingRequestForm requestId={requestId} onSaved={() => popTo('DocumentRequest', { requestId })} />
      ) : (
        <WithLots noLotMessage={t('documents.noLots')}>
          {() => <RequestForm lotId={lotId} onSaved={() => popTo('DocumentRequests', {})} />}
        </WithLots>
      )}
    </Screen>
  );
}
