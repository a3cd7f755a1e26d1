import { CommonActions, createNavigationContainerRef, StackActions } from '@react-navigation/native';

/** @typedef {Record<string, string | undefined>} Params */

/**
 * What every page is given.
 * @template {object} [PageParams=Params]
 * @typedef {{
 *   route: { params: PageParams },
 *   navigation: import('@react-navigation/stack').StackNavigationProp<import('@react-navigation/native').ParamListBase>,
 * }} PageProps
 */

export const TABS_ROUTE = 'Tabs';
export const TAB_NAMES = ['Home', 'Payments', 'Meetings', 'Assistance'];

/** @type {import('@react-navigation/native').NavigationContainerRefWithCurrent<import('@react-navigation/native').ParamListBase>} */
export const navigationRef = createNavigationContainerRef();

/**
 * Opens a page or a tab by name, from anywhere.
 * @param {string} name
 * @param {Params} [params]
 */
export function openPage(name, params = {}) {
  navigationRef.dispatch(
    TAB_NAMES.includes(name)
      ? CommonActions.navigate(TABS_ROUTE, { screen: name, params }, { pop: true })
      : CommonActions.navigate(name, params),
  );
}

/**
 * Opens a page in place of the current one, so that Back skips a form that was sent.
 * @param {string} name
 * @param {Params} [params]
 */
export function replacePage(name, params = {}) {
  if (TAB_NAMES.includes(name)) openPage(name, params);
  else navigationRef.dispatch(StackActions.replace(name, params));
}

export const goBack = () => navigationRef.goBack();
