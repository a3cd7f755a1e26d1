import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Doorway } from '../../components/Doorway';
import { ErrorBanner } from '../../components/ErrorBanner';
import { OfflineNotice } from '../../components/OfflineNotice';
import { QueryState } from '../../components/QueryState';
import { Text } from '../../components/Text';
import { useGetConfigQuery } from '../../redux/accounts';
import { useIsOnline } from '../../redux/connection';
import { selectSession } from '../../redux/session';
import { signIn } from '../../redux/signIn';
import { useAppDispatch } from '../../redux/store';
import { codeOf } from '../../utils/errors';
import NotLinkedPage from '../NotLinked/NotLinkedPage';

/**
 * @param {object} props
 * @param {string} [props.invitation] The token of the invitation link that led here.
 * @param {unknown} props.startError How the sign-in that a browser has just come back from failed.
 * @param {() => void} props.onStart
 */
export default function SignInPage({ invitation, startError, onStart }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const config = useGetConfigQuery();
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
    <Doorway title={t('signIn.title')}>
      <Text color="secondary" align="center">
        {t(invitation ? 'signIn.invited' : 'signIn.intro')}
      </Text>
      {!error && endReason === 'expired' && <Banner message={t('errors.signed_out')} />}
      {!error && endReason === 'deleted' && (
        <Banner title={t('errors.account_deleted')} message={t('signIn.deleted')} />
      )}
      <ErrorBanner error={error} />
      <QueryState query={config}>
        {({ providers }) => (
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
            {!invitation && (
              <Text variant="detail" color="secondary" align="center">
                {t('signIn.hint')}
              </Text>
            )}
          </>
        )}
      </QueryState>
    </Doorway>
  );
}
