import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Glyph } from '../../../components/Glyph';
import { Plate } from '../../../components/Plate';
import { Text } from '../../../components/Text';
import { space, useIsWide } from '../../../components/theme';
import { Touchable } from '../../../components/Touchable';
import { formatNumber } from '../../../utils/format';
import { openPage } from '../../../utils/navigation';

/** @param {{ page: string, count: number }} props */
function Queue({ page, count }) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const queue = t(`menu.${page}`);
  return (
    <Touchable feedback="fade" onPress={() => openPage(page)} style={isWide ? styles.tile : styles.line}>
      <Text variant="amount" align="center" style={styles.count}>
        {formatNumber(count)}
      </Text>
      <View style={[styles.name, !isWide && styles.fill]}>
        <Text variant="strong" style={isWide ? styles.shrink : styles.fill}>
          {queue}
        </Text>
        <Glyph icon={ChevronRight} color="onPlate" />
      </View>
    </Touchable>
  );
}

/** @param {{ counts: import('../../../../domain/schemas/desk').DeskCounts }} props */
export function Queues({ counts }) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  return (
    <>
      {counts.urgentIncidents > 0 && (
        <Banner tone="danger" message={t('desk.home.urgent', { count: counts.urgentIncidents })}>
          <Button
            isCompact
            variant="danger"
            label={t('desk.home.seeIncidents')}
            onPress={() => openPage('StaffIncidents')}
          />
        </Banner>
      )}
      <Plate overline={t('menu.groups.queues')}>
        <View style={isWide && styles.tiles}>
          <Queue page="StaffIncidents" count={counts.openIncidents} />
          <Queue page="StaffRequests" count={counts.openRequests} />
          <Queue page="StaffDeletions" count={counts.deletionRequests} />
        </View>
      </Plate>
      {counts.paymentFlags > 0 && (
        <Banner
          tone="waiting"
          title={t('desk.home.flags', { count: counts.paymentFlags })}
          message={t('desk.home.flagsMessage')}
        >
          <Button
            isCompact
            variant="secondary"
            label={t('desk.home.seeFlags')}
            onPress={() => openPage('StaffPayments')}
          />
        </Banner>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: space.l },
  tile: { flex: 1, alignItems: 'center' },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.m, paddingVertical: space.xs },
  count: { minWidth: 56 },
  name: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: space.xs },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
});
