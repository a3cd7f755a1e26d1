import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { parisDateOf } from '#domain/dates';
import { Banner } from '#src/components/basics/Banner';
import { Button } from '#src/components/basics/Button';
import { Row } from '#src/components/basics/Row';
import { useCreation } from '#src/components/form/useCreation';
import { ConfirmSheet } from '#src/components/sheets/ConfirmSheet';
import { space } from '#src/components/theme';
import { usePrepareDebitRunMutation } from '#src/redux/money/debits';
import { currentOf } from '#src/utils/errors';
import { formatDate, formatMoney } from '#src/utils/format';
import { openPage } from '#src/utils/navigation';

/** @import { UpcomingRun } from '#domain/schemas/money/debits' */

/** It outlives its row, which goes once the file is made. @param {{ buildingId: string, upcoming: UpcomingRun, onClose: () => void }} props */
export function PrepareSheet({ buildingId, upcoming, onClose }) {
  const { t } = useTranslation();
  const { id } = useCreation();
  const [prepare] = usePrepareDebitRunMutation();
  const [seen, setSeen] = useState({ count: upcoming.count, totalCents: upcoming.totalCents });
  const { date } = upcoming;

  async function confirm() {
    try {
      await prepare({ id, buildingId, date, seen }).unwrap();
    } catch (error) {
      setSeen({ ...seen, ...currentOf(error) });
      throw error;
    }
    openPage('StaffDebitRun', { runId: id });
  }

  return (
    <ConfirmSheet
      isOpen
      title={t('debits.building.prepareTitle', { date: formatDate(date) })}
      message={t('debits.building.prepareMessage', {
        debits: t('debits.building.count', { count: seen.count }),
        amount: formatMoney(seen.totalCents),
      })}
      confirmLabel={t('debits.building.prepare')}
      onConfirm={confirm}
      onClose={onClose}
    >
      {date <= parisDateOf(new Date()) && <Banner tone="waiting" message={t('debits.building.late')} />}
    </ConfirmSheet>
  );
}

/** @param {{ upcoming: UpcomingRun, onPrepare: () => void }} props */
export function UpcomingRow({ upcoming: { date, count, totalCents, unsentCount, opensOn }, onPrepare }) {
  const { t } = useTranslation();
  const isOpen = opensOn <= parisDateOf(new Date());
  const label = t('debits.building.prepare');
  const details = [
    `${t('debits.building.count', { count })} · ${formatMoney(totalCents)}`,
    unsentCount > 0 && t('debits.building.unsent', { count: unsentCount }),
    !isOpen && t('debits.building.opensOn', { date: formatDate(opensOn) }),
  ];
  return (
    <Row
      title={formatDate(date)}
      detail={details.filter(Boolean).join('\n')}
      actions={
        isOpen &&
        count > 0 && (
          <View style={{ marginLeft: space.s }}>
            <Button isCompact label={label} spokenLabel={`${label}, ${formatDate(date)}`} onPress={onPrepare} />
          </View>
        )
      }
    />
  );
}
