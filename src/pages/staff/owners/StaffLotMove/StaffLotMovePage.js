import xor from 'lodash/xor';
import { useTranslation } from 'react-i18next';
import { checkFields } from '#domain/validation';
import { Banner } from '#src/components/basics/Banner';
import { Fact } from '#src/components/basics/Fact';
import { Note } from '#src/components/basics/Note';
import { Section } from '#src/components/basics/Section';
import { showToast } from '#src/components/basics/Toast';
import { ownerOf } from '#src/components/buildings/LotRow';
import { useCreation } from '#src/components/form/useCreation';
import { Toggle } from '#src/components/inputs/Toggle';
import { nameOf } from '#src/components/owners/ownerLabels';
import { receiverFieldRules, ReceiverFields, receiverOf } from '#src/components/owners/ReceiverFields';
import { ReviewedForm } from '#src/components/owners/ReviewedForm';
import { CallLines } from '#src/components/owners/SummaryForm';
import { QueryState } from '#src/components/page/QueryState';
import { Screen } from '#src/components/page/Screen';
import { useGetStaffLotQuery } from '#src/redux/buildings/buildings';
import { useMoveLotMutation, usePreviewMoveMutation } from '#src/redux/buildings/ownership';
import { formatLot } from '#src/utils/format';
import { useExits } from '#src/utils/navigation';

/** @typedef {import('#src/components/owners/ReceiverFields').ReceiverValues & { keptEmails: string[] }} Values */

/**
 * @param {{
 *   summary: import('#domain/schemas/owners/merging').MoveSummary, keptEmails: string[], onKeep: (emails: string[]) => void,
 * }} props
 */
function MoveSummary({ summary: { fromName, toName, isLastLot, isProcessing, passing, mayKeep }, keptEmails, onKeep }) {
  const { t } = useTranslation();
  return (
    <>
      {isProcessing && <Banner tone="danger" message={t('ownership.processing')} />}
      <Section title={t('ownership.summary')}>
        <Fact label={t('ownership.move.from')} value={nameOf({ name: fromName })} />
        <Fact label={t('ownership.move.to')} value={nameOf({ name: toName })} />
      </Section>
      {isLastLot && !!fromName && <Banner message={t('ownership.move.lastLot', { name: fromName })} />}
      <Section title={t('ownership.move.passing')}>
        <CallLines calls={passing} />
        <Note text={t('ownership.move.paidCalls')} />
      </Section>
      {mayKeep.length > 0 && (
        <Section title={t('ownership.move.mayKeep')}>
          {mayKeep.map(({ email, name }, index) => (
            <Toggle
              key={index}
              role="checkbox"
              label={name ?? email}
              detail={name ? email : t('ownership.sight.invited')}
              value={keptEmails.includes(email)}
              onChange={() => onKeep(xor(keptEmails, [email]))}
            />
          ))}
        </Section>
      )}
    </>
  );
}

/** @param {{ lot: import('#domain/schemas/buildings').StaffLot }} props */
function MoveForm({ lot }) {
  const { t } = useTranslation();
  const { goBack } = useExits();
  const { id, describeSaved } = useCreation((saved) => ({
    summary: t('ownership.move.saved', { name: saved.ownerName }),
    advice: t('ownership.move.savedAdvice'),
    page: ['StaffLot', { lotId: lot.id }],
  }));
  const [preview] = usePreviewMoveMutation();
  const [move] = useMoveLotMutation();
  const draftOf = (/** @type {Values} */ values) => ({
    ...receiverOf(values),
    keptEmails: values.keptEmails,
    lotId: lot.id,
  });

  return (
    <ReviewedForm
      initialValues={/** @type {Values} */ ({ receiver: 'existing', keptEmails: [] })}
      validate={(/** @type {Values} */ values) => checkFields(values, receiverFieldRules(values))}
      preview={(values) => preview(draftOf(values)).unwrap()}
      renderSummary={(summary, values, revise) => (
        <MoveSummary summary={summary} keptEmails={values.keptEmails} onKeep={(keptEmails) => revise({ keptEmails })} />
      )}
      confirmLabel={t('ownership.move.submit')}
      describeSaved={describeSaved}
      onConfirm={async (values, seen) => {
        await move({ ...draftOf(values), id, seen }).unwrap();
        showToast(t('ownership.move.done'));
        goBack();
      }}
    >
      <Banner tone="waiting" title={t('ownership.move.notASale')} message={t('ownership.move.consequences')} />
      <Fact label={t('ownership.move.from')} value={ownerOf(lot)} />
      <ReceiverFields
        buildingId={lot.buildingId}
        giverId={lot.ownerAccountId}
        label={t('ownership.move.to')}
        nameLabel={t('ownership.move.name')}
      />
    </ReviewedForm>
  );
}

/** @param {import('#src/utils/navigation').PageProps<'StaffLotMove'>} props */
export default function StaffLotMovePage({ route }) {
  const { t } = useTranslation();
  const query = useGetStaffLotQuery(route.params.lotId);
  const loaded = query.currentData;
  return (
    <Screen title={t('ownership.move.title')} subtitle={loaded && `${formatLot(loaded)} · ${loaded.buildingName}`}>
      <QueryState query={query}>{(lot) => <MoveForm lot={lot} />}</QueryState>
    </Screen>
  );
}
