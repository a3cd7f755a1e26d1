import MenuIcon from 'lucide-react-native/icons/menu';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button } from '#src/components/basics/Button';
import { FirmPlate } from '#src/components/basics/Plate';
import { Text } from '#src/components/basics/Text';
import { Sheet } from '#src/components/sheets/Sheet';
import { makeStyles, size, space, useIsWide, widths } from '#src/components/theme';
import { usePortal } from '#src/redux/users/session';
import { HAS_MOUSE } from '#src/utils/device/input/pointer';
import { Menu, NotificationsBell } from './Menu';
import { currentEntry } from './menus';

/** @import { NavigationState } from '@react-navigation/native' */

/**
 * Puts the menu beside the pages on a wide screen. On a phone, co-owners have tabs and staff have it in a sheet.
 * @param {{ role: string, state: NavigationState, children: import('react').ReactNode }} props
 */
export function MenuLayout({ role, state, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWide = useIsWide();
  const firmName = usePortal()?.firmName ?? t('common.appName');
  const [isOpen, setIsOpen] = useState(false);
  const current = currentEntry(role, state);
  const isDense = role === 'staff' && HAS_MOUSE;
  const close = () => setIsOpen(false);

  return (
    <View style={[styles.fill, isWide && styles.beside]}>
      {isWide && (
        <ScrollView
          style={styles.sidebar}
          contentContainerStyle={[styles.sidebarContent, isDense && styles.denseContent]}
        >
          <FirmPlate name={firmName} caption={t(`menu.${role}Area`)} />
          <Menu role={role} current={current} isDense={isDense} />
        </ScrollView>
      )}
      {!isWide && role === 'staff' && (
        <View style={styles.bar}>
          <Text variant="label" color="secondary" numberOfLines={1} style={styles.fill}>
            {firmName}
          </Text>
          <NotificationsBell />
          <Button isCompact variant="quiet" icon={MenuIcon} label={t('menu.title')} onPress={() => setIsOpen(true)} />
          <Sheet isOpen={isOpen} title={t('menu.title')} onClose={close}>
            <Menu role={role} current={current} onChosen={close} />
          </Sheet>
        </View>
      )}
      <View role="main" style={styles.fill}>
        {children}
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  fill: { flex: 1 },
  beside: { flexDirection: 'row' },
  sidebar: { width: widths.sidebar, flexGrow: 0, flexShrink: 0, backgroundColor: colors.surface },
  sidebarContent: { gap: space.l, padding: space.m, paddingVertical: space.l },
  denseContent: { gap: space.s, paddingVertical: space.s },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.page,
    paddingRight: space.s,
    borderBottomWidth: size.hairline,
    borderColor: colors.hairline,
  },
}));
