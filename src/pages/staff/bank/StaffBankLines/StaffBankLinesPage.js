import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LINE_STATUSES } from '#domain/accounting/bankLines';
import { ImportButton } from '#src/components/bank/ImportButton';
import { ImportList } from '#src/components/bank/ImportList';
import { ImportOutcome } from '#src/components/bank/ImportOutcome';
import { useStatementImport } from '#src/components/bank/useStatementImport';
import { Button } from '#src/components/basics/Button';
import { Group } from '#src/components/basics/Group';
import { LeaveGuard } from '#src/components/form/LeaveGuard';
import { Choice } from '#src/components/inputs/Choice';
import { Screen } from '#src/components/page/Screen';
import { useGetBuildingQuery } from '#src/redux/buildings/buildings';
import { formatMoney } from '#src/utils/format';
import { DecidedLines } from './DecidedLines';
import { ReviewList } from './ReviewList';
import { useReview } from './useReview';

const VIEWS = /** @type {const} */ ([...LINE_STATUSES, 'imports']);

/** @param {{ buildingId: string }} props */
function BankLines({ buildingId }) {
  const { t } = useTranslation();
  const building = useGetBuildingQuery(buildingId).currentData;
  const [view, setView] = useState(/** @type {(typeof VIEWS)[number]} */ ('open'));
  const review = useReview(buildingId);
  const upload = useStatementImport(buildingId, () => setView('open'));
  const isReviewing = view === 'open' && review.lines.length > 0;
  const { count, cents } = review.ticked;

  const header = (
    <>
      <Group isInline style={styles.bar}>
        <View style={styles.views}>
          <Choice
            label={t('bank.view')}
            isLabelHidden
            options={VIEWS.map((value) => ({ value, label: t(`bank.views.${value}`) }))}
            value={view}
            onChange={(chosen) => {
              // A line that is reopened there must not be confirmed again by a late retry.
              review.forgetFailure();
              setView(chosen);
            }}
          />
        </View>
        {isReviewing && <ImportButton isCompact upload={upload} />}
      </Group>
      <ImportOutcome upload={upload} />
    </>
  );
  const confirmButton = (
    <Button
      label={count > 0 ? t('bank.confirm.label', { count, amount: formatMoney(cents) }) : t('bank.confirm.none')}
      isBusy={review.isConfirming}
      disabled={!review.canConfirm}
      onPress={review.confirm}
    />
  );

  return (
    <Screen
      isFullWidth
      scrolls={false}
      title={t('bank.title')}
      subtitle={building?.name}
      action={isReviewing ? confirmButton : <ImportButton upload={upload} />}
    >
      {view === 'open' ? (
        <ReviewList buildingId={buildingId} review={review} header={header} />
      ) : view === 'imports' ? (
        <ImportList buildingId={buildingId} header={header} />
      ) : (
        <DecidedLines buildingId={buildingId} status={view} header={header} />
      )}
      <LeaveGuard wouldLoseInput={() => review.hasOwnChoices} />
    </Screen>
  );
}

/** @param {import('#src/utils/navigation').PageProps<'StaffBankLines'>} props */
export default function StaffBankLinesPage({ route: { params } }) {
  return <BankLines key={params.buildingId} buildingId={params.buildingId} />;
}

const styles = StyleSheet.create({ bar: { justifyContent: 'space-between' }, views: { maxWidth: '100%' } });
