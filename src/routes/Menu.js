import { StackActions } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CountBadge, shortCount } from '#src/components/basics/CountBadge';
import { Glyph } from '#src/components/basics/Glyph';
import { IconButton } from '#src/components/basics/IconButton';
import { Text, WordGap } from '#src/components/basics/Text';
import { Touchable } from '#src/components/basics/Touchable';
import { makeStyles, radius, size, space } from '#src/components/theme';
import { AS_LOADED } from '#src/redux/api';
import { useGetHomeQuery } from '#src/redux/home';
import { navigationRef, openPage, TAB_NAMES } from '#src/utils/navigation';
import { STAFF_HOME } from './linking';
import { MENUS } from './menus';

/** A menu's page opens straight over the home page, so that pages do not pile up through a day's work. */
function openFromMenu(/** @type {string} */ name) {
  if (TAB_NAMES.includes(name)) return openPage(/** @type {import('#src/utils/pageParams').PageName} */ (name));
  const routes = navigationRef.getRootState()?.routes ?? [];
  if (name === STAFF_HOME) return routes.length > 1 ? navigationRef.dispatch(StackActions.popToTop()) : undefined;
  const kept = routes[1]?.name === name && Object.keys(routes[1].params ?? {}).length === 0 ? routes[1] : { name };
  return navigationRef.reset({ index: 1, routes: /** @type {any} */ ([routes[0], kept]) });
}

const useUnreadCount = () =>
  useGetHomeQuery(undefined, {
    ...AS_LOADED,
    selectFromResult: ({ data }) => ({ unread: data?.unreadNotifications ?? 0 }),
  }).unread;

/** @param {string} name @param {number} count */
const withCount = (name, count) => (count > 0 ? `${name} ${shortCount(count)}` : name);

/** Keeps the unread count in view while the menu is in a closed sheet. */
export function NotificationsBell() {
  const { t } = useTranslation();
  const count = useUnreadCount();
  const label = withCount(t('menu.Notifications'), count);
  return <IconButton icon={Bell} count={count} label={label} onPress={() => openPage('Notifications')} />;
}

/**
 * @param {object} props
 * @param {string} props.role
 * @param {string | undefined} props.current
 * @param {boolean} [props.isDense] Rows for a mouse, so that a long menu fits a laptop's screen.
 * @param {() => void} [props.onChosen]
 */
export function Menu({ role, current, isDense, onChosen }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const unread = useUnreadCount();

  return (
    <View role="navigation" aria-label={t('menu.title')} style={isDense ? styles.denseMenu : styles.menu}>
      {MENUS[role].map(({ title, links }, index) => (
        <View key={index}>
          {!!title && (
            <Text variant="caption" color="secondary" style={[styles.groupTitle, !isDense && styles.spacedTitle]}>
              {t(`menu.groups.${title}`)}
            </Text>
          )}
          {Object.entries(links).map(([name, icon]) => {
            const isCurrent = name === current;
            const count = name === 'Notifications' ? unread : 0;
            return (
              <Touchable
                key={name}
                aria-label={withCount(t(`menu.${name}`), count)}
                aria-current={isCurrent ? 'page' : undefined}
                feedback="fade"
                onPress={() => {
                  onChosen?.();
                  openFromMenu(name);
                }}
                style={[styles.link, isDense && styles.denseLink, isCurrent && styles.current]}
              >
                <Glyph icon={icon} color={isCurrent ? 'onAction' : 'action'} size={isDense ? size.smallIcon : 20} />
                <Text
                  variant={role === 'staff' ? 'label' : 'strong'}
                  color={isCurrent ? 'onAction' : 'text'}
                  style={styles.label}
                >
                  {t(`menu.${name}`)}
                </Text>
                {count > 0 && <WordGap />}
                <CountBadge count={count} />
              </Touchable>
            );
          })}
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  menu: { gap: space.m },
  denseMenu: { gap: space.s },
  groupTitle: { paddingHorizontal: space.m },
  spacedTitle: { paddingBottom: space.xs },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  denseLink: { minHeight: 30 },
  current: { backgroundColor: colors.action },
  label: { flex: 1 },
}));
