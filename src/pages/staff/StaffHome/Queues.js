import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '#src/components/basics/Banner';
import { Button } from '#src/components/basics/Button';
import { Glyph } from '#src/components/basics/Glyph';
import { Plate } from '#src/components/basics/Plate';
import { Text } from '#src/components/basics/Text';
import { Touchable } from '#src/components/basics/Touchable';
import { CardAlertBanner } from '#src/components/buildings/CardAlertBanner';
import { space, useIsWide } from '#src/components/theme';
import { formatNumber } from '#src/utils/format';
import { openPage } from '#src/utils/navigation';

/** @param {{ page: import('#src/utils/pageParams').PageName, count: number }} props */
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

/** @param {{ counts: import('#domain/schemas/staffHome').StaffCounts }} props */
export function Queues({ counts }) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  return (
    <>
      {counts.urgentIncidents > 0 && (
        <Banner tone="danger" message={t('staff.home.urgent', { count: counts.urgentIncidents })}>
          <Button
            isCompact
            variant="danger"
            label={t('staff.home.seeIncidents')}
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
      {counts.cardAlerts.map(({ kind, count, buildingId, buildingName }) => (
        <CardAlertBanner key={kind} kind={kind} count={count}>
          {kind !== 'noSecret' && (
            <Button
              isCompact
              variant="secondary"
              label={t('staff.cardAlerts.open', { buildingName })}
              onPress={() => openPage('StaffBuilding', { buildingId })}
            />
          )}
        </CardAlertBanner>
      ))}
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
