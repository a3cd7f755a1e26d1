import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '#src/components/basics/Banner';
import { Button } from '#src/components/basics/Button';
import { Fact } from '#src/components/basics/Fact';
import { Note } from '#src/components/basics/Note';
import { Row } from '#src/components/basics/Row';
import { Section } from '#src/components/basics/Section';
import { StatusBadge } from '#src/components/basics/StatusBadge';
import { Text } from '#src/components/basics/Text';
import { QueryState } from '#src/components/page/QueryState';
import { Screen } from '#src/components/page/Screen';
import { Sheet } from '#src/components/sheets/Sheet';
import { useGetBuildingDebitsQuery } from '#src/redux/money/debits';
import { formatDate, formatMoney, formatNumber } from '#src/utils/format';
import { openPage } from '#src/utils/navigation';
import { CreditorForm } from './CreditorForm';
import { PrepareSheet, UpcomingRow } from './UpcomingRow';

/** @import { BuildingDebits, RunSummary, UpcomingRun } from '#domain/schemas/money/debits' */

/** @type {Record<RunSummary['status'], import('#src/components/theme').Tone>} */
const TONES = { prepared: 'waiting', confirmed: 'success', cancelled: 'neutral' };

/** @param {{ run: RunSummary }} props */
function RunRow({ run: { id, date, count, rejectedCount, totalCents, status } }) {
  const { t } = useTranslation();
  const rejected = rejectedCount > 0 && t('debits.building.rejected', { count: rejectedCount });
  return (
    <Row
      title={formatDate(date)}
      detail={[t('debits.building.count', { count }), rejected].filter(Boolean).join(' · ')}
      value={formatMoney(totalCents)}
      badge={<StatusBadge label={t(`debits.run.statuses.${status}`)} tone={TONES[status]} />}
      onPress={() => openPage('StaffDebitRun', { runId: id })}
    />
  );
}

/** @param {{ buildingId: string, creditorId: string, debits: BuildingDebits }} props */
function Collection({ buildingId, creditorId, debits: { mandateCount, upcoming } }) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const [preparing, setPreparing] = useState(/** @type {UpcomingRun | null} */ (null));
  const close = () => setIsEditing(false);
  return (
    <>
      <View>
        <Fact
          label={t('debits.creditorId')}
          value={creditorId}
          action={
            <Button isCompact variant="quiet" label={t('debits.building.edit')} onPress={() => setIsEditing(true)} />
          }
        />
        <Fact label={t('debits.building.mandates')} value={formatNumber(mandateCount)} />
      </View>
      <Section title={t('debits.building.upcoming')}>
        {upcoming.map((one) => (
          <UpcomingRow key={one.date} upcoming={one} onPrepare={() => setPreparing(one)} />
        ))}
        {upcoming.length === 0 && <Note text={t('debits.building.nothingUpcoming')} />}
      </Section>
      {upcoming.some(({ unsentCount }) => unsentCount > 0) && (
        <Button variant="secondary" label={t('notices.pile.see')} onPress={() => openPage('StaffNotices')} />
      )}
      {preparing && <PrepareSheet buildingId={buildingId} upcoming={preparing} onClose={() => setPreparing(null)} />}
      {isEditing && (
        <Sheet isOpen title={t('debits.creditor')} onClose={close}>
          <CreditorForm buildingId={buildingId} creditorId={creditorId} onSaved={close} />
        </Sheet>
      )}
    </>
  );
}

/** @param {import('#src/utils/navigation').PageProps<'StaffDebits'>} props */
export default function StaffDebitsPage({ route }) {
  const { t } = useTranslation();
  const { buildingId } = route.params;
  const query = useGetBuildingDebitsQuery(buildingId);
  return (
    <Screen title={t('menu.StaffDebits')} subtitle={query.currentData?.buildingName} onRefresh={query.refetch}>
      <QueryState query={query}>
        {(debits) => (
          <>
            {!debits.hasBankDetails && <Banner tone="waiting" message={t('debits.building.noBankDetails')} />}
            {debits.creditorId ? (
              <Collection buildingId={buildingId} creditorId={debits.creditorId} debits={debits} />
            ) : (
              <>
                <Text>{t('debits.building.intro')}</Text>
                <CreditorForm buildingId={buildingId} creditorId={null} />
              </>
            )}
            {debits.runs.length > 0 && (
              <Section title={t('debits.building.runs')}>
                {debits.runs.map((run) => (
                  <RunRow key={run.id} run={run} />
                ))}
              </Section>
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
