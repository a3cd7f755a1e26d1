import { StatusBar } from 'expo-status-bar';
import i18next from 'i18next';
import { useEffect, useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { AppFrame } from '#src/components/page/AppFrame';
import { ErrorBoundary } from '#src/components/page/ErrorBoundary';
import { useTypefaces } from '#src/components/useTypefaces';
import { savedUserId, STORAGE_KEY } from '#src/redux/offline/persistence';
import { watchConnection } from '#src/redux/offline/watchConnection';
import { openStore } from '#src/redux/store';
import { selectLocale, selectUser } from '#src/redux/users/session';
import { startSession } from '#src/redux/users/signIn';
import { catchDroppedFocus } from '#src/utils/device/input/focus';
import { declareLanguage, followOtherTabs } from '#src/utils/device/runtime/appShell';
import { getDeviceLocale } from '#src/utils/i18n';
import { Gate } from './Gate';

/** @param {import('#src/redux/store').Store} store */
function followLanguage(store) {
  const deviceLocale = getDeviceLocale();
  const apply = () => {
    const locale = selectLocale(store.getState()) ?? deviceLocale;
    if (locale === i18next.language) return;
    i18next.changeLanguage(locale);
    declareLanguage(locale);
  };
  apply();
  store.subscribe(apply);
}

async function startApp() {
  const store = await openStore();
  followLanguage(store);
  const signInError = await store.dispatch(startSession()).then(
    () => null,
    (/** @type {unknown} */ error) => error,
  );
  followOtherTabs(STORAGE_KEY, (saved) => savedUserId(saved) !== selectUser(store.getState())?.id);
  return { store, signInError };
}

export function Root() {
  const hasTypefaces = useTypefaces();
  const [app, setApp] = useState(/** @type {Awaited<ReturnType<typeof startApp>> | null} */ (null));

  useEffect(() => void startApp().then(setApp), []);
  useEffect(catchDroppedFocus, []);
  useEffect(() => (app ? watchConnection(app.store) : undefined), [app]);

  if (!app || !hasTypefaces) return null;
  return (
    <Provider store={app.store}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="auto" />
        <AppFrame>
          <ErrorBoundary>
            <Gate signInError={app.signInError} />
          </ErrorBoundary>
        </AppFrame>
      </SafeAreaProvider>
    </Provider>
  );
}
