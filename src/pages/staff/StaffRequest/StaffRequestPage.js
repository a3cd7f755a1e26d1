import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { rejectionRules, requestAllows } from '../../../../domain/documents';
import { checkFields } from '../../../../domain/validation';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Choice } from '../../../components/Choice';
import { CloseGuardsContext, useCloseGuards } from '../../../components/closeGuards';
import { DocumentUploadForm } from '../../../components/DocumentUploadForm';
import { Form } from '../../../components/form/Form';
import { TextField } from '../../../components/form/TextField';
import { Group } from '../../../components/Group';
import { RequestDetails } from '../../../components/RequestDetails';
import { RequestScreen } from '../../../components/RequestScreen';
import { SectionTitle } from '../../../components/Section';
import { showErrorToast, showToast } from '../../../components/Toast';
import { WithdrawDocumentButton } from '../../../components/WithdrawDocumentButton';
import { useIsOnline } from '../../../redux/connection';
import {
  useDeliverRequestMutation,
  useGetRequestQuery,
  useRejectRequestMutation,
  useTakeRequestMutation,
} from '../../../redux/documentRequests';

/** @typedef {{ request: import('../../../../domain/schemas/documents').DocumentRequest }} RequestProps */

/** @param {RequestProps} props */
function TakeButton({ request }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [take, { isLoading }] = useTakeRequestMutation();
  return (
    <Button
      variant="secondary"
      label={t('documents.queue.take')}
      isBusy={isLoading}
      disabled={!isOnline}
      onPress={() => take(request.id).unwrap().catch(showErrorToast)}
    />
  );
}

/** @param {RequestProps} props */
function DeliveryForm({ request }) {
  const { t } = useTranslation();
  const [deliver] = useDeliverRequestMutation();
  return (
    <DocumentUploadForm
      initialValues={{ kind: request.type }}
      submitLabel={t('documents.queue.deliver')}
      onSubmit={async (upload) => {
        await deliver({ ...upload, requestId: request.id }).unwrap();
        showToast(t('documents.queue.delivered'));
      }}
    />
  );
}

/** @param {RequestProps} props */
function RejectionForm({ request }) {
  const { t } = useTranslation();
  const [reject] = useRejectRequestMutation();
  return (
    <Form
      validate={(values) => checkFields(values, rejectionRules)}
      onSubmit={async ({ message }) => {
        await reject({ id: request.id, message }).unwrap();
        showToast(t('documents.queue.rejected'));
      }}
      submitLabel={t('documents.queue.reject')}
      isDestructive
    >
      <TextField
        name="message"
        multiline
        limit={rejectionRules.message.length?.maximum}
        label={t('documents.queue.message')}
        hint={t('documents.queue.messageHint')}
      />
    </Form>
  );
}

/** @param {RequestProps} props */
function Answer({ request }) {
  const { t } = useTranslation();
  const [answer, setAnswer] = useState('deliver');
  const { guards, tryClosing } = useCloseGuards();

  return (
    <Group gap="page">
      <SectionTitle title={t('documents.queue.answer')} />
      {request.soldOn ? (
        <Banner tone="waiting" message={t('errors.request_lot_sold')} />
      ) : (
        <Choice
          label={t('documents.queue.answer')}
          isLabelHidden
          options={['deliver', 'reject'].map((value) => ({ value, label: t(`documents.queue.answers.${value}`) }))}
          value={answer}
          onChange={(chosen) => chosen === answer || tryClosing(() => setAnswer(chosen))}
        />
      )}
      <CloseGuardsContext value={guards}>
        {answer === 'deliver' && !request.soldOn ? (
          <DeliveryForm request={request} />
        ) : (
          <RejectionForm request={request} />
        )}
      </CloseGuardsContext>
    </Group>
  );
}

/** @param {import('../../../utils/navigation').PageProps<{ requestId: string }>} props */
export default function StaffRequestPage({ route }) {
  const query = useGetRequestQuery(route.params.requestId);
  return (
    <RequestScreen query={query}>
      {(request) => (
        <>
          <RequestDetails
            request={request}
            documentActions={request.document && <WithdrawDocumentButton document={request.document} />}
          />
          {requestAllows(request, 'take') && <TakeButton request={request} />}
          {requestAllows(request, 'deliver') && <Answer request={request} />}
        </>
      )}
    </RequestScreen>
  );
}
