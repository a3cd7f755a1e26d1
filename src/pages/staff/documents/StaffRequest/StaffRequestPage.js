import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { rejectionRules, requestAllows } from '#domain/documents';
import { checkFields } from '#domain/validation';
import { Banner } from '#src/components/basics/Banner';
import { Button } from '#src/components/basics/Button';
import { Group } from '#src/components/basics/Group';
import { SectionTitle } from '#src/components/basics/Section';
import { showErrorToast, showToast } from '#src/components/basics/Toast';
import { describeDocument, DocumentUploadForm } from '#src/components/documents/DocumentUploadForm';
import { RequestDetails } from '#src/components/documents/RequestDetails';
import { RequestScreen } from '#src/components/documents/RequestScreen';
import { WithdrawDocumentButton } from '#src/components/documents/WithdrawDocumentButton';
import { Form } from '#src/components/form/Form';
import { TextField } from '#src/components/form/TextField';
import { useSeen } from '#src/components/form/useSeen';
import { OwnerLink } from '#src/components/owners/OwnerLink';
import { Choice } from '#src/components/inputs/Choice';
import { CloseGuardsContext, useCloseGuards } from '#src/components/sheets/closeGuards';
import {
  useDeliverRequestMutation,
  useGetRequestQuery,
  useRejectRequestMutation,
  useTakeRequestMutation,
} from '#src/redux/documents/documentRequests';
import { useIsOnline } from '#src/redux/offline/connection';
import { WithdrawAnswerButton, WordAnswerForm } from './WordAnswer';

/** @import { DocumentRequest } from '#domain/schemas/documents' */

/** @typedef {{ request: DocumentRequest, asSeen: (write: (seen: { revision: number }) => Promise<unknown>) => Promise<unknown> }} RequestProps */

/** @param {RequestProps} props */
function TakeButton({ request, asSeen }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [take, { isLoading }] = useTakeRequestMutation();
  return (
    <Button
      variant="secondary"
      label={t('documents.queue.take')}
      isBusy={isLoading}
      disabled={!isOnline}
      onPress={() => asSeen((seen) => take({ id: request.id, seen }).unwrap()).catch(showErrorToast)}
    />
  );
}

/** @param {RequestProps} props */
function DeliveryForm({ request, asSeen }) {
  const { t } = useTranslation();
  const [deliver] = useDeliverRequestMutation();
  return (
    <DocumentUploadForm
      initialValues={{ kind: request.type }}
      submitLabel={t('documents.queue.deliver')}
      wordsForSaved={({ document }) => ({
        summary: describeDocument(document),
        advice: t('conflicts.advice.delivery'),
      })}
      onSubmit={async (upload) => {
        await asSeen(({ revision }) =>
          deliver({ ...upload, requestId: request.id, seenRevision: String(revision) }).unwrap(),
        );
        showToast(t('documents.queue.delivered'));
      }}
    />
  );
}

/** @param {RequestProps} props */
function RejectionForm({ request, asSeen }) {
  const { t } = useTranslation();
  const [reject] = useRejectRequestMutation();
  return (
    <Form
      validate={(values) => checkFields(values, rejectionRules)}
      onSubmit={async ({ message }) => {
        await asSeen((seen) => reject({ id: request.id, message, seen }).unwrap());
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

/** @type {Record<string, (props: RequestProps) => import('react').ReactNode>} */
const FORMS = { deliver: DeliveryForm, words: WordAnswerForm, reject: RejectionForm };

/** @param {RequestProps} props */
function Answer({ request, asSeen }) {
  const { t } = useTranslation();
  const [answer, setAnswer] = useState('deliver');
  const { guards, tryClosing } = useCloseGuards();
  const AnswerForm = FORMS[request.soldOn ? 'reject' : answer];

  return (
    <Group gap="page">
      <SectionTitle title={t('documents.queue.answer')} />
      {!requestAllows(request, 'deliver') ? (
        <Banner tone="waiting" message={t('conflicts.answered')} />
      ) : request.soldOn ? (
        <Banner tone="waiting" message={t('errors.request_lot_sold')} />
      ) : (
        <Choice
          label={t('documents.queue.answer')}
          isLabelHidden
          options={Object.keys(FORMS).map((value) => ({
            value,
            label: t(value === 'words' ? 'wordAnswers.option' : `documents.queue.answers.${value}`),
          }))}
          value={answer}
          onChange={(chosen) => chosen === answer || tryClosing(() => setAnswer(chosen))}
        />
      )}
      <CloseGuardsContext value={guards}>
        <AnswerForm request={request} asSeen={asSeen} />
      </CloseGuardsContext>
    </Group>
  );
}

/**
 * The answer's form outlasts a colleague's answer: it holds what was typed, and says why that was not sent.
 * @param {{ request: DocumentRequest }} props
 */
function Actions({ request }) {
  const asSeen = useSeen({ revision: request.revision });
  const isOpen = requestAllows(request, 'deliver');
  const [wasOpen, setWasOpen] = useState(isOpen);
  const [isOwnAnswer, setIsOwnAnswer] = useState(false);
  if (isOpen && !wasOpen) {
    setWasOpen(true);
    setIsOwnAnswer(false);
  }
  if (!isOpen && wasOpen && isOwnAnswer) setWasOpen(false);

  return (
    <>
      {requestAllows(request, 'take') && <TakeButton request={request} asSeen={asSeen} />}
      {wasOpen && <Answer request={request} asSeen={(write) => asSeen(write).then(() => setIsOwnAnswer(true))} />}
    </>
  );
}

/** @param {import('#src/utils/navigation').PageProps<'StaffRequest'>} props */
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
          {request.status === 'delivered' && !request.document && <WithdrawAnswerButton requestId={request.id} />}
          <OwnerLink ownerAccountId={request.ownerAccountId} />
          <Actions key={request.id} request={request} />
        </>
      )}
    </RequestScreen>
  );
}
