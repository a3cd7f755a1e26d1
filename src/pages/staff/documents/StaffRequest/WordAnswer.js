import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { rejectionRules } from '#domain/documents';
import { checkFields } from '#domain/validation';
import { Button } from '#src/components/basics/Button';
import { showToast } from '#src/components/basics/Toast';
import { Form } from '#src/components/form/Form';
import { TextField } from '#src/components/form/TextField';
import { ConfirmSheet } from '#src/components/sheets/ConfirmSheet';
import { useAnswerRequestMutation, useWithdrawAnswerMutation } from '#src/redux/documents/documentRequests';

/** @param {import('./StaffRequestPage').RequestProps} props */
export function WordAnswerForm({ request, asSeen }) {
  const { t } = useTranslation();
  const [answer] = useAnswerRequestMutation();
  return (
    <Form
      validate={(values) => checkFields(values, rejectionRules)}
      onSubmit={async ({ message }) => {
        await asSeen((seen) => answer({ id: request.id, message, seen }).unwrap());
        showToast(t('wordAnswers.sent'));
      }}
      submitLabel={t('wordAnswers.send')}
    >
      <TextField
        name="message"
        multiline
        limit={rejectionRules.message.length?.maximum}
        label={t('wordAnswers.label')}
        hint={t('wordAnswers.hint')}
      />
    </Form>
  );
}

/** @param {{ requestId: string }} props */
export function WithdrawAnswerButton({ requestId }) {
  const { t } = useTranslation();
  const [withdraw] = useWithdrawAnswerMutation();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Button isCompact variant="quietDanger" label={t('wordAnswers.withdraw')} onPress={() => setIsAsking(true)} />
      <ConfirmSheet
        isOpen={isAsking}
        isDestructive
        title={t('wordAnswers.withdrawTitle')}
        message={t('wordAnswers.withdrawMessage')}
        confirmLabel={t('wordAnswers.withdrawConfirm')}
        onConfirm={() => withdraw(requestId).unwrap()}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
}
