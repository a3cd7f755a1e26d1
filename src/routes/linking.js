import { findFocusedRoute, getPathFromState, getStateFromPath } from '@react-navigation/native';
import { APP_SIGN_IN_REDIRECT } from '#domain/users';
import { linksFromNowOn } from '#src/utils/device/runtime/links';
import { getServerUrl } from '#src/utils/device/runtime/server';
import { TAB_NAMES, TABS_ROUTE } from '#src/utils/navigation';
import { screensOf } from './areas';

export const STAFF_HOME = 'StaffHome';

const OPTIONAL_BASE = /^\/?(app\b\/?)?/;

/** @param {import('./areas').ScreenEntry[]} screens */
const pathsOf = (screens) => Object.fromEntries(screens.map(({ name, path }) => [name, path]));

/**
 * The addresses that exist for a role: web URLs under /app/, and the same paths after copro:// on a phone.
 * Any other address opens the role's home.
 * @param {string} role
 * @param {string | null} firstLink
 * @returns {import('@react-navigation/native').LinkingOptions<Record<string, any>>}
 */
export function linkingFor(role, firstLink) {
  const screens = screensOf(role);
  const tabs = screens.filter(({ name }) => TAB_NAMES.includes(name));
  const pushed = pathsOf(screens.filter((screen) => !tabs.includes(screen)));
  return {
    prefixes: ['copro://', getServerUrl()],
    filter: (url) => !url.startsWith(APP_SIGN_IN_REDIRECT),
    getInitialURL: () => firstLink,
    subscribe: linksFromNowOn(),
    config:
      role === 'staff'
        ? { path: 'app', initialRouteName: STAFF_HOME, screens: pushed }
        : {
            path: 'app',
            initialRouteName: TABS_ROUTE,
            screens: { [TABS_ROUTE]: { screens: { Home: '', ...pathsOf(tabs) } }, ...pushed },
          },
    // Home must be /app/: /app is outside the service worker's scope, and would not reload offline.
    getPathFromState: (state, config) => getPathFromState(state, config).replace(OPTIONAL_BASE, '/app/'),
    getStateFromPath(path, config) {
      try {
        const state = getStateFromPath(path.replace(OPTIONAL_BASE, '/app/'), config);
        // A route that remembers its path is given that address back, in place of getPathFromState's.
        if (state) Object.assign(findFocusedRoute(state) ?? {}, { path: undefined });
        return state;
      } catch {
        // A mistyped address, such as one with a stray percent sign, leads nowhere.
        return undefined;
      }
    },
  };
}
