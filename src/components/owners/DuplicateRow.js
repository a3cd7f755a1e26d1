import uniq from 'lodash/uniq';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '#src/components/basics/Button';
import { Text } from '#src/components/basics/Text';
import { showToast } from '#src/components/basics/Toast';
import { ErrorBanner } from '#src/components/page/ErrorBanner';
import { makeStyles, size, space, useIsWide } from '#src/components/theme';
import { useDismissDuplicatesMutation } from '#src/redux/buildings/ownership';
import { useIsOnline } from '#src/redux/offline/connection';
import { openPage } from '#src/utils/navigation';
import { lotsOf, nameOf } from './ownerLabels';

/** @import { LikelyDuplicates } from '#domain/schemas/owners/merging' */

const OWNERS_LISTED = 6;

/** @param {LikelyDuplicates} suggestion */
export const keyOfDuplicates = ({ owners }) => owners.map(({ id }) => id).join();

/**
 * Owners who look alike, why, and the two answers.
 * @param {{ buildingId: string, suggestion: LikelyDuplicates }} props
 */
export function DuplicateRow({ buildingId, suggestion: { owners, reasons } }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const [dismiss, { error, isLoading }] = useDismissDuplicatesMutation();
  const ownerAccountIds = owners.map(({ id }) => id);
  const [ownerAccountId, ...otherIds] = ownerAccountIds;
  const names = uniq(owners.slice(0, OWNERS_LISTED).map(nameOf)).join(', ');

  async function keepApart() {
    if (!(await dismiss({ buildingId, ownerAccountIds })).error) showToast(t('ownership.duplicates.dismissed'));
  }

  return (
    <View style={styles.row}>
      <View style={styles.line}>
        <View style={[styles.words, !useIsWide() && styles.wholeLine]}>
          {owners.slice(0, OWNERS_LISTED).map((owner) => (
            <Text key={owner.id}>
              <Text variant="strong">{nameOf(owner)}</Text> · {lotsOf(owner)}
            </Text>
          ))}
          {owners.length > OWNERS_LISTED && (
            <Text>{t('ownership.duplicates.more', { count: owners.length - OWNERS_LISTED })}</Text>
          )}
          <Text variant="detail" color="secondary">
            {reasons.map((reason) => t(`ownership.duplicates.reasons.${reason}`)).join(' · ')}
          </Text>
        </View>
        <Button
          isCompact
          variant="secondary"
          label={t('ownership.duplicates.merge')}
          spokenLabel={`${t('ownership.duplicates.merge')} ${names}`}
          onPress={() => openPage('StaffMerge', { ownerAccountId, otherIds: otherIds.join() })}
        />
        <Button
          isCompact
          variant="quiet"
          label={t('ownership.duplicates.dismiss')}
          spokenLabel={`${t('ownership.duplicates.dismiss')} ${names}`}
          isBusy={isLoading}
          disabled={!isOnline}
          onPress={keepApart}
        />
      </View>
      <ErrorBanner error={error} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { gap: space.s, paddingVertical: space.m, borderBottomWidth: size.hairline, borderColor: colors.hairline },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.s },
  words: { flexGrow: 1, flexShrink: 1, gap: 2 },
  wholeLine: { width: '100%' },
}));
