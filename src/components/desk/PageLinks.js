import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '#src/components/basics/Button';
import { Text } from '#src/components/basics/Text';
import { forText, makeStyles, size, space, useIsWide } from '#src/components/theme';
import { openPage } from '#src/utils/navigation';

/**
 * A subject and its pages, on one line at a desk.
 * @param {object} props
 * @param {string} props.title
 * @param {readonly import('#src/utils/pageParams').PageName[]} props.pages
 * @param {{ id: string, name: string }} [props.building] The one that they open on.
 * @param {import('react').ReactNode} [props.children] More quiet buttons.
 */
export function PageLinks({ title, pages, building, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWide = useIsWide();
  return (
    <View role="group" aria-label={title} style={[styles.group, isWide ? styles.beside : styles.stacked]}>
      <Text variant="detail" color="secondary" style={isWide && styles.title}>
        {title}
      </Text>
      <View style={[styles.links, isWide && styles.fill]}>
        {pages.map((page) => (
          <Button
            key={page}
            isCompact
            variant="quiet"
            label={t(`menu.${page}`)}
            spokenLabel={building && `${t(`menu.${page}`)}, ${building.name}`}
            onPress={() => openPage(page, building && { buildingId: building.id })}
          />
        ))}
        {children}
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  group: { borderBottomWidth: size.hairline, borderColor: colors.hairline },
  beside: { flexDirection: 'row', alignItems: 'center' },
  stacked: { paddingTop: space.s },
  title: { width: forText(170) },
  // The first link's words line up with the page's margin.
  links: { flexDirection: 'row', flexWrap: 'wrap', marginLeft: -space.m },
  fill: { flex: 1 },
}));
