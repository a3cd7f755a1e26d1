import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatPhone } from '#domain/phone';
import { Banner } from '#src/components/basics/Banner';
import { Button } from '#src/components/basics/Button';
import { Fact } from '#src/components/basics/Fact';
import { IconButton } from '#src/components/basics/IconButton';
import { Row } from '#src/components/basics/Row';
import { Section } from '#src/components/basics/Section';
import { StatusBadge } from '#src/components/basics/StatusBadge';
import { Text } from '#src/components/basics/Text';
import { showToast } from '#src/components/basics/Toast';
import { lotsOf, nameOf } from '#src/components/owners/ownerLabels';
import { OwnerPicker } from '#src/components/owners/OwnerPicker';
import { SummaryForm } from '#src/components/owners/SummaryForm';
import { QueryState } from '#src/components/page/QueryState';
import { Screen } from '#src/components/page/Screen';
import { useGetStaffOwnerQuery } from '#src/redux/buildings/owners';
import { AS_READ, useGetMergeSummaryQuery, useMergeOwnersMutation } from '#src/redux/buildings/ownership';
import { formatMoney } from '#src/utils/format';
import { useExits } from '#src/utils/navigation';

/** @import { MergeSummary } from '#domain/schemas/owners/merging' */

/** @typedef {{ ids: string[], onChange: (ids: string[]) => void }} Selection The first is the one that is kept. */

/** @param {Selection & Pick<MergeSummary, 'owners'>} props */
function Owners({ owners, ids, onChange }) {
  const { t } = useTranslation();
  return owners.map((owner, index) => {
    const others = ids.filter((id) => id !== owner.id);
    const title = `${nameOf(owner)}, ${lotsOf(owner)}`;
    const actions = (
      <>
        <View>
          <Button
            isCompact
            variant="quiet"
            label={t('ownership.merge.keep')}
            spokenLabel={`${t('ownership.merge.keep')} ${title}`}
            onPress={() => onChange([owner.id, ...others])}
          />
        </View>
        <IconButton
          icon={X}
          color="secondary"
          label={t('staff.picker.remove', { title })}
          onPress={() => onChange(others)}
        />
      </>
    );
    return (
      <Row
        key={owner.id}
        title={nameOf(owner)}
        detail={[lotsOf(owner), owner.code, owner.reference].filter(Boolean).join(' · ')}
        badge={index === 0 && <StatusBadge tone="success" label={t('ownership.merge.kept')} />}
        actions={index > 0 && actions}
      />
    );
  });
}

/** @param {Pick<MergeSummary, 'conflicts'>} props */
function Conflicts({ conflicts }) {
  const { t } = useTranslation();
  if (conflicts.length === 0) return null;
  return (
    <Section title={t('ownership.merge.conflicts')}>
      {conflicts.map(({ field, kept, dropped }) => {
        function inWords(/** @type {string} */ value) {
          if (!value) return t('conflicts.noValue');
          if (field === 'delivery') return t(`ownership.merge.deliveries.${value}`);
          return field === 'phone' ? formatPhone(value) : value;
        }
        return (
          <Row key={field} title={t(`ownership.merge.fields.${field}`)}>
            <Text variant="detail">{t('ownership.merge.keptValue', { value: inWords(kept) })}</Text>
            <Text variant="detail" color="secondary">
              {t('ownership.merge.droppedValue', { value: dropped.map(inWords).join(' · ') })}
            </Text>
          </Row>
        );
      })}
    </Section>
  );
}

/** @param {Selection} props */
function MergeReview({ ids, onChange }) {
  const { t } = useTranslation();
  const { goBack } = useExits();
  const [id, ...otherIds] = ids;
  const query = useGetMergeSummaryQuery({ id, otherIds }, AS_READ);
  const [merge] = useMergeOwnersMutation();

  async function confirm(/** @type {{ fingerprint: string }} */ seen) {
    await merge({ id, otherIds, seen }).unwrap();
    showToast(t('ownership.merge.done'));
    goBack();
  }

  return (
    <QueryState query={query}>
      {(summary) => (
        <SummaryForm
          summary={summary}
          submitLabel={t('ownership.merge.submit')}
          onConfirm={confirm}
          onStale={query.refetch}
          footer={
            <Banner tone="waiting" title={t('ownership.merge.final')} message={t('ownership.merge.consequences')} />
          }
        >
          <Section title={t('ownership.merge.owners')}>
            <Owners owners={summary.owners} ids={ids} onChange={onChange} />
            <Fact
              label={t(summary.balanceCents < 0 ? 'ownership.merge.credit' : 'ownership.merge.balance')}
              value={formatMoney(Math.abs(summary.balanceCents))}
            />
          </Section>
          <Conflicts conflicts={summary.conflicts} />
        </SummaryForm>
      )}
    </QueryState>
  );
}

/** @param {import('#src/utils/navigation').PageProps<'StaffMerge'>} props */
export default function StaffMergePage({ route }) {
  const { t } = useTranslation();
  const { ownerAccountId, otherIds } = route.params;
  const [ids, setIds] = useState([ownerAccountId, ...(otherIds?.split(',') ?? [])]);
  const query = useGetStaffOwnerQuery(ownerAccountId);
  const kept = useGetStaffOwnerQuery(ids[0]).currentData;
  return (
    <Screen title={t('ownership.merge.title')} subtitle={kept && `${nameOf(kept)} · ${kept.buildingName}`}>
      <QueryState query={query}>
        {({ buildingId }) => (
          <>
            <OwnerPicker
              label={t(ids.length > 1 ? 'ownership.merge.add' : 'ownership.merge.with')}
              buildingId={buildingId}
              exceptIds={ids}
              onChoose={(id) => setIds([...ids, id])}
            />
            {ids.length > 1 && <MergeReview ids={ids} onChange={setIds} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
