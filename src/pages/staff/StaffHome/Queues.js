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
import { DebitWork } from '#src/components/debits/DebitWork';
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
      {counts.stuckInstalments > 0 && (
        <Banner
          tone="danger"
          title={t('budgets.stuck', { count: counts.stuckInstalments })}
          message={t('budgets.stuckHome')}
        >
          <Button
            isCompact
            variant="secondary"
            label={t('budgets.seeStuck')}
            onPress={() => openPage('StaffBudgets', { view: 'stuck' })}
          />
        </Banner>
      )}
      {counts.noticesToPost > 0 && (
        <Banner
          tone="waiting"
          title={t('notices.pile.count', { count: counts.noticesToPost })}
          message={t('notices.pile.why')}
        >
          <Button
            isCompact
            variant="secondary"
            label={t('notices.pile.see')}
            onPress={() => openPage('StaffNotices')}
          />
        </Banner>
      )}
      {counts.lettersToPost > 0 && (
        <Banner tone="waiting" title={t('chasing.pile.title')} message={t('chasing.pile.waiting')}>
          <Button
            isCompact
            variant="secondary"
            label={t('chasing.pile.open')}
            onPress={() => openPage('StaffChasePile')}
          />
        </Banner>
      )}
      {counts.paymentFlags > 0 && (
        <Banner
          tone="waiting"
          title={t('staff.home.flags', { count: counts.paymentFlags })}
          message={t('staff.home.flagsMessage')}
        >
          <Button
            isCompact
            variant="secondary"
            label={t('staff.home.seeFlags')}
            onPress={() => openPage('StaffPayments')}
          />
        </Banner>
      )}
      <DebitWork />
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
