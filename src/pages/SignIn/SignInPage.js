import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Banner } from '#src/components/basics/Banner';
import { Button } from '#src/components/basics/Button';
import { Text } from '#src/components/basics/Text';
import { ErrorBanner } from '#src/components/page/ErrorBanner';
import { OfflineNotice } from '#src/components/page/OfflineNotice';
import { QueryState } from '#src/components/page/QueryState';
import { SignedOutScreen } from '#src/components/page/SignedOutScreen';
import { FirmContact } from '#src/components/users/FirmContact';
import NotLinkedPage from '#src/pages/NotLinked/NotLinkedPage';
import { useIsOnline } from '#src/redux/offline/connection';
import { useAppDispatch } from '#src/redux/store';
import { useCheckInvitationQuery, useGetConfigQuery } from '#src/redux/users/profile';
import { selectSession } from '#src/redux/users/session';
import { signIn } from '#src/redux/users/signIn';
import { codeOf } from '#src/utils/errors';

/**
 * @param {object} props
 * @param {string} [props.invitation] The token of the invitation link that led here.
 * @param {unknown} props.startError How the sign-in that a browser has just come back from failed.
 * @param {() => void} props.onStart
 * @param {(page: 'code' | 'privacy') => void} props.onOpen
 */
export default function SignInPage({ invitation, startError, onStart, onOpen }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const config = useGetConfigQuery();
  const isLinkDead = useCheckInvitationQuery(invitation ?? skipToken).currentData?.isLive === false;
  const isOnline = useIsOnline();
  const { endReason } = useSelector(selectSession);
  const [error, setError] = useState(startError);
  const [busyProvider, setBusyProvider] = useState('');
  const [wasTurnedAway, setWasTurnedAway] = useState(false);

  const start = async (/** @type {string} */ provider) => {
    setError(null);
    setBusyProvider(provider);
    onStart();
    await dispatch(signIn({ provider, invitation }, { asksAgain: wasTurnedAway || endReason === 'signedOut' })).catch(
      setError,
    );
    setBusyProvider('');
  };
  const tryAnotherAccount = () => {
    setWasTurnedAway(true);
    setError(null);
  };

  if (codeOf(error) === 'not_linked') return <NotLinkedPage onUseAnotherAccount={tryAnotherAccount} />;
  return (
    <SignedOutScreen title={t('signIn.title')}>
      <Text color="secondary" align="center">
        {t(invitation && !isLinkDead ? 'signIn.invited' : 'signIn.intro')}
      </Text>
      {isLinkDead && <Banner tone="waiting" title={t('signIn.deadLink')} message={t('signIn.deadLinkHelp')} />}
      {!error && endReason === 'expired' && <Banner message={t('errors.signed_out')} />}
      {!error && endReason === 'deleted' && (
        <Banner title={t('errors.account_deleted')} message={t('signIn.deleted')} />
      )}
      {!error && endReason === 'removed' && <Banner message={t('errors.staff_removed')} />}
      <ErrorBanner error={error} />
      <QueryState query={config}>
        {({ providers, hasEmailCodes }) => (
          <>
            <OfflineNotice message={t('signIn.offline')} />
            {providers.map(({ id, label }, index) => (
              <Button
                key={id}
                variant={index === 0 ? 'primary' : 'secondary'}
                label={t('signIn.button', { provider: label })}
                isBusy={busyProvider === id}
                disabled={!isOnline}
                onPress={() => start(id)}
              />
            ))}
            {hasEmailCodes && (
              <Button
                variant={providers.length === 0 ? 'primary' : 'secondary'}
                label={t('signIn.byCode')}
                disabled={!isOnline}
                onPress={() => onOpen('code')}
              />
            )}
            {!invitation && (
              <Text variant="detail" color="secondary" align="center">
                {t('signIn.hint')}
              </Text>
            )}
          </>
        )}
      </QueryState>
      {isLinkDead && <FirmContact />}
      <Button variant="quiet" label={t('signIn.privacy')} onPress={() => onOpen('privacy')} />
    </SignedOutScreen>
  );
}
