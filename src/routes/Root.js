import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import i18next from 'i18next';
import { useEffect, useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { AppFrame } from '../components/AppFrame';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { fontFiles } from '../components/fontFiles';
import { savedUserId, STORAGE_KEY } from '../redux/persistence';
import { selectLocale, selectUser } from '../redux/session';
import { startSession } from '../redux/signIn';
import { openStore } from '../redux/store';
import { watchConnection } from '../redux/watchConnection';
import { declareLanguage, followOtherTabs } from '../utils/appShell';
import { catchDroppedFocus } from '../utils/focus';
import { getDeviceLocale } from '../utils/i18n';
import { Gate } from './Gate';

/** @param {import('../redux/store').Store} store */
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
  const [areFontsLoaded, fontError] = useFonts(fontFiles);
  const [app, setApp] = useState(/** @type {Awaited<ReturnType<typeof startApp>> | null} */ (null));

  useEffect(() => void startApp().then(setApp), []);
  useEffect(catchDroppedFocus, []);
  useEffect(() => (app ? watchConnection(app.store) : undefined), [app]);

  if (!app || !(areFontsLoaded || fontError)) return null;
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
