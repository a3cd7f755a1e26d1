import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBoundary } from '#src/components/page/ErrorBoundary';
import { IsPushedContext } from '#src/components/page/Screen';
import { useColors, useIsDark, useIsWide } from '#src/components/theme';
import { useFreshHome } from '#src/redux/home';
import { usePortal } from '#src/redux/users/session';
import { navigationRef, TAB_NAMES, TABS_ROUTE } from '#src/utils/navigation';
import { screensOf } from './areas';
import { Background } from './background/Background';
import { linkingFor, STAFF_HOME } from './linking';
import { MenuLayout } from './MenuLayout';
import { isInMenu } from './menus';
import { OnDemandPage } from './OnDemandPage';
import { Tabs } from './Tabs';

const Stack = createStackNavigator();
const NO_PARAMS = {};
// Without `flex`, a page does not scroll in a browser.
const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

function useNavigationTheme() {
  const colors = useColors();
  const base = useIsDark() ? DarkTheme : DefaultTheme;
  return useMemo(
    () => ({
      ...base,
      colors: {
        ...base.colors,
        primary: colors.action,
        background: colors.ground,
        card: colors.ground,
        text: colors.text,
        border: colors.hairline,
      },
    }),
    [base, colors],
  );
}

/** @param {{ role: string, screen: import('./areas').ScreenEntry, route: { params?: object }, navigation: { isFocused: () => boolean } }} props */
function StackPage({ role, screen: { name, path, load }, ...props }) {
  const params = Object.entries(props.route.params ?? {});
  const isSidebarPage = useIsWide() && isInMenu(role, name) && params.length === 0;
  // A link to another record reuses the open page, which must not keep what was typed for the last one.
  const record = params.filter(([param]) => path.includes(`:${param}`)).join();
  return (
    <IsPushedContext value={name !== STAFF_HOME && !isSidebarPage}>
      <ErrorBoundary key={record}>
        <OnDemandPage load={load} {...props} />
      </ErrorBoundary>
    </IsPushedContext>
  );
}

/** @param {string} role */
function stackFor(role) {
  const pages = screensOf(role).filter(({ name }) => !TAB_NAMES.includes(name));
  return (
    <Stack.Navigator
      initialRouteName={role === 'staff' ? STAFF_HOME : TABS_ROUTE}
      screenOptions={SCREEN_OPTIONS}
      layout={({ state, children }) => (
        <MenuLayout role={role} state={state}>
          {children}
        </MenuLayout>
      )}
    >
      {role === 'coowner' && <Stack.Screen name={TABS_ROUTE} component={Tabs} />}
      {pages.map((screen) => (
        <Stack.Screen key={screen.name} name={screen.name} initialParams={NO_PARAMS}>
          {(props) => <StackPage role={role} screen={screen} {...props} />}
        </Stack.Screen>
      ))}
    </Stack.Navigator>
  );
}

/**
 * The pages of one account. Those of the other role are not registered, so no link can lead to them.
 * @param {{ role: string, firstLink: string | null }} props
 */
export default function Navigator({ role, firstLink }) {
  const { t } = useTranslation();
  const theme = useNavigationTheme();
  const siteName = usePortal()?.firmName ?? t('common.appName');
  const [linking] = useState(() => linkingFor(role, firstLink));
  const [isReady, setIsReady] = useState(false);
  const stack = useMemo(() => stackFor(role), [role]);
  useFreshHome();

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      documentTitle={{ formatter: (options) => [options?.title, siteName].filter(Boolean).join(' · ') }}
      onReady={() => setIsReady(true)}
    >
      {stack}
      {isReady && <Background role={role} />}
    </NavigationContainer>
  );
}
