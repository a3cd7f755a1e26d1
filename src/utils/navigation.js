import { CommonActions, createNavigationContainerRef, useNavigation } from '@react-navigation/native';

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
 * The ways out of a page whose work is done. `replacePage` has Back skip it. They do nothing if it was left while the
 * server answered, since they would then close some other page.
 */
export function useExits() {
  const navigation = /** @type {PageProps['navigation']} */ (useNavigation());
  /** @type {<Args extends unknown[]>(leave: (...args: Args) => void) => (...args: Args) => void} */
  const ifInView =
    (leave) =>
    (...args) =>
      void (navigation.isFocused() && leave(...args));
  return {
    goBack: ifInView(navigation.goBack),
    popTo: ifInView(navigation.popTo),
    replacePage: ifInView(navigation.replace),
  };
}
