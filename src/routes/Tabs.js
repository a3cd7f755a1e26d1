import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Glyph } from '#src/components/basics/Glyph';
import { Text } from '#src/components/basics/Text';
import { Touchable } from '#src/components/basics/Touchable';
import { ErrorBoundary } from '#src/components/page/ErrorBoundary';
import { makeStyles, size, space, useIsWide } from '#src/components/theme';
import HomePage from '#src/pages/Home/HomePage';
import { useHasHomeSettled } from '#src/redux/home';
import { chooseWithArrows, tabStop } from '#src/utils/device/input/keyboard';
import { TAB_NAMES } from '#src/utils/navigation';
import { screensOf } from './areas';
import { TAB_ICONS } from './menus';
import { OnDemandPage } from './OnDemandPage';

const Tab = createBottomTabNavigator();
const NO_PARAMS = {};
/** The width in which the longest label just fits its quarter, at the usual text size. */
const LABELS_WIDTH = 300;
const MAX_LABEL_GROWTH = 1.3;

/** @param {import('@react-navigation/bottom-tabs').BottomTabBarProps} props */
function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const growth = Math.max(1, Math.min(MAX_LABEL_GROWTH, useWindowDimensions().width / LABELS_WIDTH));
  if (useIsWide()) return null;
  return (
    <View role="tablist" {...chooseWithArrows()} style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => {
        const isCurrent = index === state.index;
        const color = isCurrent ? 'action' : 'secondary';
        return (
          <Touchable
            key={key}
            role="tab"
            aria-label={t(`menu.${name}`)}
            aria-selected={isCurrent}
            {...tabStop(isCurrent)}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.mark, isCurrent && styles.currentMark]} />
            <Glyph icon={TAB_ICONS[name]} color={color} size={space.xl} />
            <Text variant="caption" color={color} numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={growth}>
              {t(`menu.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

/**
 * A browser would otherwise lay out and paint the tabs behind, and let the keyboard reach them.
 * @param {import('react').PropsWithChildren} props
 */
function Scene({ children }) {
  const styles = useStyles();
  const isBehind = !useIsFocused();
  return (
    <View style={[styles.scene, isBehind && styles.behind]} {...{ inert: isBehind }}>
      <ErrorBoundary>{children}</ErrorBoundary>
    </View>
  );
}

const tabPages = screensOf('coowner')
  .filter(({ name }) => TAB_NAMES.includes(name))
  .sort((a, b) => TAB_NAMES.indexOf(a.name) - TAB_NAMES.indexOf(b.name));

export function Tabs() {
  // Once Home is shown, the other tabs are drawn behind it, so that a tap has only to bring one forward.
  const isHomeShown = useDeferredValue(useHasHomeSettled(), false);
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false, lazy: !isHomeShown }}
      screenLayout={({ children }) => <Scene>{children}</Scene>}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Home" component={HomePage} />
      {tabPages.map(({ name, load }) => (
        <Tab.Screen key={name} name={name} initialParams={NO_PARAMS}>
          {(props) => <OnDemandPage load={load} {...props} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}

const useStyles = makeStyles((colors) => ({
  scene: { flex: 1 },
  behind: /** @type {object} */ ({ contentVisibility: 'hidden' }),
  bar: {
    flexDirection: 'row',
    borderTopWidth: size.hairline,
    borderColor: colors.hairline,
    backgroundColor: colors.ground,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingBottom: space.s },
  mark: { width: size.target, height: 3, marginTop: -size.hairline, marginBottom: 6 },
  currentMark: { backgroundColor: colors.action },
}));
