import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CODE_DIGITS, CODE_MINUTES, codeRules, digitsOf } from '#domain/emailCodes';
import { checkFields } from '#domain/validation';
import { Banner } from '#src/components/basics/Banner';
import { Button } from '#src/components/basics/Button';
import { Text } from '#src/components/basics/Text';
import { showToast } from '#src/components/basics/Toast';
import { Form } from '#src/components/form/Form';
import { TextField } from '#src/components/form/TextField';
import { ErrorBanner } from '#src/components/page/ErrorBanner';
import { SignedOutScreen } from '#src/components/page/SignedOutScreen';
import { FirmContact } from '#src/components/users/FirmContact';
import { useIsOnline } from '#src/redux/offline/connection';
import { useAppDispatch } from '#src/redux/store';
import { usePortal } from '#src/redux/users/session';
import { requestCode, signInByCode } from '#src/redux/users/signIn';
import { codeOf } from '#src/utils/errors';

/**
 * @param {object} props
 * @param {string} props.email
 * @param {string} [props.invitation]
 * @param {unknown} props.refusal Why no code was sent.
 * @param {() => void} props.onStart
 * @param {() => void} props.onNotLinked
 * @param {() => void} props.onChangeAddress
 */
export function CodeStep({ email, invitation, refusal, onStart, onNotLinked, onChangeAddress }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const isDemo = usePortal()?.isDemo;
  const [error, setError] = useState(refusal);
  const [isSending, setIsSending] = useState(false);

  async function submit(/** @type {{ code: string }} */ { code }) {
    onStart();
    await dispatch(signInByCode({ email, code: digitsOf(code), invitation })).catch((problem) => {
      if (codeOf(problem) !== 'not_linked') throw problem;
      onNotLinked();
    });
  }

  async function sendAgain() {
    setError(null);
    setIsSending(true);
    await dispatch(requestCode({ email, invitation })).then(() => showToast(t('emailSignIn.sentAgain')), setError);
    setIsSending(false);
  }

  return (
    <SignedOutScreen isCompact title={t('emailSignIn.codeTitle')}>
      {!error && <Text align="center">{t('emailSignIn.sent', { email, minutes: CODE_MINUTES })}</Text>}
      {isDemo && <Banner message={t('emailSignIn.demo')} />}
      <Form
        validate={(values) => checkFields(values, codeRules)}
        onSubmit={submit}
        submitLabel={t('emailSignIn.submit')}
      >
        <TextField
          name="code"
          kind="integer"
          autoComplete="one-time-code"
          autoFocus
          label={t('emailSignIn.code', { digits: CODE_DIGITS })}
        />
      </Form>
      <Text variant="detail" color="secondary" align="center">
        {t('emailSignIn.nothingCame')}
      </Text>
      <ErrorBanner error={error} />
      <Button
        variant="secondary"
        label={t('emailSignIn.sendAgain')}
        isBusy={isSending}
        disabled={!isOnline}
        onPress={sendAgain}
      />
      <Button variant="quiet" label={t('emailSignIn.changeAddress')} onPress={onChangeAddress} />
      <FirmContact />
    </SignedOutScreen>
  );
}
