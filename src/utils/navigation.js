import { CommonActions, createNavigationContainerRef, useNavigation } from '@react-navigation/native';

/** @import { StackNavigationProp } from '@react-navigation/stack' */
/** @import { PageLink, PageName, PageParams } from './pageParams' */

/**
 * What every page is given.
 * @template {PageName} [Name=PageName]
 * @typedef {{ route: { params: PageParams[Name] }, navigation: StackNavigationProp<PageParams, Name> }} PageProps
 */

export const TABS_ROUTE = 'Tabs';
export const TAB_NAMES = ['Home', 'Payments', 'Meetings', 'Assistance'];

/** @type {import('@react-navigation/native').NavigationContainerRefWithCurrent<import('@react-navigation/native').ParamListBase>} */
export const navigationRef = createNavigationContainerRef();

/**
 * Opens a page or a tab by name, from anywhere.
 * @template {PageName} Name
 * @param {PageLink<Name>} link
 */
export function openPage(...[name, given]) {
  const params = given ?? {};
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
  /** @type {<Leave extends (...args: any[]) => void>(leave: Leave) => Leave} */
  const ifInView = (leave) =>
    /** @type {typeof leave} */ ((...args) => void (navigation.isFocused() && leave(...args)));
  return {
    goBack: ifInView(navigation.goBack),
    popTo: ifInView(navigation.popTo),
    replacePage: ifInView(navigation.replace),
  };
}
