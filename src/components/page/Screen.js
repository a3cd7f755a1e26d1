import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { createContext, useContext, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '#src/components/basics/IconButton';
import { Text } from '#src/components/basics/Text';
import { CRAMPED_GROWTH, makeStyles, size, space, useIsCramped, useIsWide, widths } from '#src/components/theme';
import { focusTitle } from '#src/utils/device/input/focus';
import { Scroller } from './Scroller';
import { usePageTiming } from './usePageTiming';
import { usePullToRefresh } from './usePullToRefresh';

/** @import { ReactNode } from 'react' */

const columns = StyleSheet.create({
  page: { width: '100%', maxWidth: widths.page, alignSelf: 'center', paddingHorizontal: space.page },
  table: { width: '100%', maxWidth: widths.table, alignSelf: 'center', paddingHorizontal: space.page },
});

/** @type {import('react').Context<import('react-native').ViewStyle>} */
const ColumnContext = createContext(/** @type {import('react-native').ViewStyle} */ (columns.page));

/** The page's margins and width, for content that scrolls by itself. */
export const usePageColumn = () => useContext(ColumnContext);

/** Whether the page was opened over another, and so has a way back. */
export const IsPushedContext = createContext(false);

/**
 * The frame of every page: title, way back, margins, insets and scrolling.
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.subtitle]
 * @param {ReactNode} [props.tools] Icon buttons beside the title.
 * @param {ReactNode} [props.action] The main button: beside the title at a desk, under the thumb on a phone.
 * @param {ReactNode} [props.footer] Pinned under the content at every width.
 * @param {boolean} [props.scrolls] False when the child is a PagedList, a Table or another list.
 * @param {boolean} [props.isFullWidth] Uses the width of a desk, for tables.
 * @param {() => unknown} [props.onRefresh] Enables pull to refresh.
 * @param {ReactNode} props.children
 */
export function Screen({ title, subtitle, tools, action, footer, scrolls = true, isFullWidth, onRefresh, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useContext(NavigationContext);
  const isPushed = useContext(IsPushedContext);
  const isInTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const isCramped = useIsCramped();
  const refreshControl = usePullToRefresh(onRefresh);
  const column = isFullWidth ? columns.table : columns.page;
  const pinnedAction = !isWide && action;
  const pinned = isCramped && { maxFontSizeMultiplier: CRAMPED_GROWTH };
  const scrollsSubtitle = isCramped && scrolls;
  const subtitleText = !!subtitle && (
    <Text variant="detail" color="secondary" {...(!scrollsSubtitle && { numberOfLines: 3, ...pinned })}>
      {subtitle}
    </Text>
  );

  const titleRef = useRef(null);

  usePageTiming();
  useEffect(() => {
    const announce = () => focusTitle(titleRef.current);
    if (navigation?.isFocused() && navigation.canGoBack()) announce();
    return navigation?.addListener('focus', announce);
  }, [navigation]);
  useEffect(() => navigation?.setOptions({ title }), [navigation, title]);

  return (
    <View style={[styles.screen, !isInTabs && { paddingBottom: insets.bottom }]}>
      <View style={[column, styles.header, isWide && styles.wideHeader]}>
        {isPushed && (
          <View style={styles.back}>
            <IconButton icon={ArrowLeft} label={t('common.back')} onPress={() => navigation?.goBack()} />
          </View>
        )}
        <View style={styles.fill}>
          <Text ref={titleRef} variant="title" headingLevel={1} numberOfLines={3} {...pinned}>
            {title}
          </Text>
          {!scrollsSubtitle && subtitleText}
        </View>
        {tools}
        {isWide && !!action && <View style={styles.wideAction}>{action}</View>}
      </View>
      <ColumnContext value={column}>
        {scrolls ? (
          <Scroller refreshControl={refreshControl} contentContainerStyle={[column, styles.content]}>
            {scrollsSubtitle && subtitleText}
            {children}
          </Scroller>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
      </ColumnContext>
      {!!(pinnedAction || footer) && (
        <View style={styles.footer}>
          <View style={[column, styles.footerContent]}>
            {footer}
            {pinnedAction}
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  fill: { flex: 1 },
  header: { minHeight: 68, flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingVertical: space.m },
  wideHeader: { paddingTop: space.xxl, paddingBottom: space.l },
  back: { marginLeft: -space.m },
  wideAction: { flexDirection: 'row', gap: space.m, marginLeft: space.m },
  content: { gap: space.xl, paddingTop: space.xs, paddingBottom: space.xxl },
  footer: { borderTopWidth: size.hairline, borderColor: colors.hairline },
  footerContent: { gap: space.s, paddingVertical: space.m },
}));
