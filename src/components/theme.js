import { useSyncExternalStore } from 'react';
import { Appearance, Dimensions, StyleSheet, useWindowDimensions } from 'react-native';
import { getTextScale } from '#src/utils/device/input/textScale';

const light = {
  ground: '#FFFFFF',
  surface: '#F2F4F8',
  hairline: '#D8DDE6',
  fieldBorder: '#6F7B90',
  text: '#111B2E',
  secondary: '#4C586D',
  plate: '#12336E',
  emergencyPlate: '#A8201A',
  onPlate: '#FFFFFF',
  action: '#17469E',
  onAction: '#FFFFFF',
  actionTint: '#E6EDFA',
  success: '#14623F',
  successTint: '#E2F3EA',
  waiting: '#7A4B00',
  waitingTint: '#FFF1D3',
  danger: '#A8201A',
  dangerTint: '#FCE8E6',
  scrim: 'rgba(12, 19, 32, 0.55)',
  clear: 'transparent',
};

/** @typedef {typeof light} Colors */
/** @typedef {keyof Colors} ColorName */

/** @type {Colors} */
const dark = {
  ground: '#0C1320',
  surface: '#172134',
  hairline: '#2B3750',
  fieldBorder: '#7E8BA3',
  text: '#EEF2F9',
  secondary: '#AAB5C8',
  plate: '#1B3F85',
  emergencyPlate: '#8E1F1A',
  onPlate: '#FFFFFF',
  action: '#9DBEFF',
  onAction: '#0C1320',
  actionTint: '#182B50',
  success: '#7FD8AC',
  successTint: '#12301F',
  waiting: '#F3C56B',
  waitingTint: '#382A0B',
  danger: '#FF9F97',
  dangerTint: '#40171A',
  scrim: 'rgba(0, 0, 0, 0.7)',
  clear: 'transparent',
};

export const palettes = { light, dark };

/**
 * What a status looks like, wherever it is shown.
 * @satisfies {Record<string, { ink: ColorName, tint: ColorName }>}
 */
export const tones = {
  neutral: { ink: 'secondary', tint: 'surface' },
  info: { ink: 'action', tint: 'actionTint' },
  success: { ink: 'success', tint: 'successTint' },
  waiting: { ink: 'waiting', tint: 'waitingTint' },
  danger: { ink: 'danger', tint: 'dangerTint' },
};

/** @typedef {keyof typeof tones} Tone */
/** @typedef {import('lucide-react-native').LucideIcon} Icon */

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32, page: 20 };
export const radius = { plate: 10, control: 6, badge: 4 };
export const size = { control: 52, target: 44, icon: 22, smallIcon: 18, hairline: 1 };

/** A width that must hold text, and so grows with it. */
export const forText = (/** @type {number} */ width) => width * Math.max(1, getTextScale());

export const widths = {
  page: forText(680),
  table: forText(1200),
  sidebar: forText(256),
  sheet: forText(520),
  wideFrom: forText(900),
  crampedUnder: forText(190),
};
export const fonts = { regular: 'Barlow', strong: 'BarlowSemiBold', display: 'BarlowSemiCondensed' };

export const typography = StyleSheet.create({
  amount: { fontFamily: fonts.display, fontSize: 44, lineHeight: 52, fontVariant: ['tabular-nums'] },
  title: { fontFamily: fonts.display, fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: fonts.display, fontSize: 20, lineHeight: 26 },
  figure: { fontFamily: fonts.display, fontSize: 20, lineHeight: 26, fontVariant: ['tabular-nums'] },
  body: { fontFamily: fonts.regular, fontSize: 17, lineHeight: 24 },
  strong: { fontFamily: fonts.strong, fontSize: 17, lineHeight: 24 },
  detail: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fonts.strong, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fonts.strong, fontSize: 13, lineHeight: 18 },
  overline: { fontFamily: fonts.strong, fontSize: 13, lineHeight: 18, letterSpacing: 1.6, textTransform: 'uppercase' },
});

// One copy for the whole app. With `useColorScheme`, each component keeps its own, and in a browser some miss a change.
let colorScheme = Appearance.getColorScheme();
Appearance.addChangeListener((appearance) => (colorScheme = appearance.colorScheme));

/** @param {() => void} onChange */
function watchAppearance(onChange) {
  const subscription = Appearance.addChangeListener(onChange);
  return () => subscription.remove();
}

export const useIsDark = () => useSyncExternalStore(watchAppearance, () => colorScheme === 'dark');

export const useColors = () => (useIsDark() ? dark : light);

/** True where there is room for a sidebar and tables. */
export const useIsWide = () => useWindowDimensions().width >= widths.wideFrom;

/** On a cramped screen, text that does not scroll grows no more than this, to leave room for the page. */
export const CRAMPED_GROWTH = 1.25;

/** @param {() => void} onChange */
function watchWindow(onChange) {
  const subscription = Dimensions.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** True for very large text on a small phone, where a line holds one long word and ornaments must give way. */
export const useIsCramped = () =>
  useSyncExternalStore(watchWindow, () => Dimensions.get('window').width < widths.crampedUnder);

/**
 * Builds a style sheet once for each palette, and returns the hook that picks the current one.
 * @template {StyleSheet.NamedStyles<T>} T
 * @param {(colors: Colors) => T & StyleSheet.NamedStyles<Record<string, unknown>>} describe
 * @returns {() => T}
 */
export function makeStyles(describe) {
  const sheets = { light: StyleSheet.create(describe(light)), dark: StyleSheet.create(describe(dark)) };
  return function useStyles() {
    return useIsDark() ? sheets.dark : sheets.light;
  };
}
