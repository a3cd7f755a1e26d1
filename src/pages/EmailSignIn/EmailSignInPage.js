import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { normalizeEmail } from '#domain/email';
import { codeRequestRules } from '#domain/emailCodes';
import { checkFields } from '#domain/validation';
import { Button } from '#src/components/basics/Button';
import { Text } from '#src/components/basics/Text';
import { Form } from '#src/components/form/Form';
import { TextField } from '#src/components/form/TextField';
import { SignedOutScreen } from '#src/components/page/SignedOutScreen';
import { GuideLink } from '#src/components/users/GuideLink';
import NotLinkedPage from '#src/pages/NotLinked/NotLinkedPage';
import { useAppDispatch } from '#src/redux/store';
import { requestCode } from '#src/redux/users/signIn';
import { codeOf } from '#src/utils/errors';
import { CodeStep } from './CodeStep';

/** @param {{ invitation?: string, onStart: () => void, onBack: () => void }} props */
export default function EmailSignInPage({ invitation, onStart, onBack }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [step, setStep] = useState(/** @type {'address' | 'code' | 'notLinked'} */ ('address'));
  const [{ email, refusal }, setRequest] = useState({ email: '', refusal: /** @type {unknown} */ (null) });

  async function send(/** @type {{ email: string }} */ values) {
    const request = { email: normalizeEmail(values.email), refusal: null };
    await dispatch(requestCode({ email: request.email, invitation })).catch((error) => {
      // No new code comes, but one sent earlier may still be good.
      if (!codeOf(error)?.startsWith('too_many_codes')) throw error;
      request.refusal = error;
    });
    setRequest(request);
    setStep('code');
  }

  if (step === 'notLinked') return <NotLinkedPage onUseAnotherAccount={onBack} />;
  if (step === 'code') {
    return (
      <CodeStep
        {...{ email, invitation, refusal, onStart }}
        onNotLinked={() => setStep('notLinked')}
        onChangeAddress={() => setStep('address')}
      />
    );
  }
  return (
    <SignedOutScreen isCompact title={t('emailSignIn.title')}>
      <Text color="secondary" align="center">
        {t('emailSignIn.intro')}
      </Text>
      <Form
        initialValues={{ email }}
        validate={(values) => checkFields(values, codeRequestRules)}
        onSubmit={send}
        submitLabel={t('emailSignIn.send')}
      >
        <TextField name="email" kind="email" autoComplete="email" autoFocus label={t('emailSignIn.email')} />
      </Form>
      <Button variant="quiet" label={t('emailSignIn.back')} onPress={onBack} />
      <GuideLink />
    </SignedOutScreen>
  );
}
