import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { parisDateOf } from '#domain/dates';
import { defaultTermEnd, seatRules } from '#domain/property/council';
import { checkFields } from '#domain/validation';
import { Note } from '#src/components/basics/Note';
import { showToast } from '#src/components/basics/Toast';
import { DateField } from '#src/components/form/DateField';
import { RecordForm } from '#src/components/form/RecordForm';
import { SwitchField } from '#src/components/form/SwitchField';
import { useFormField } from '#src/components/form/useFormField';
import { Matches, SearchPicker } from '#src/components/inputs/SearchPicker';
import { Sheet } from '#src/components/sheets/Sheet';
import { useAddSeatMutation, useChangeSeatMutation, useGetCandidatesInfiniteQuery } from '#src/redux/buildings/council';
import { formatPeriod } from '#src/utils/formatPeriod';

/** @import { Seat } from '#domain/schemas/building/council' */

/** @param {{ buildingId: string, text: string, value: string, onChoose: (userId: string, name: string) => void }} props */
function Candidates({ buildingId, text, value, onChoose }) {
  const { t } = useTranslation();
  const query = useGetCandidatesInfiniteQuery({ buildingId, q: text || undefined });
  const matches = query.data?.pages[0].items.map(({ userId, name, email, lotNumbers }) => ({
    value: userId,
    title: name,
    detail: `${t('council.staff.lots', { count: lotNumbers.length, numbers: lotNumbers.join(', ') })} · ${email}`,
  }));
  return (
    <Matches
      query={query}
      matches={matches}
      hasMore={query.hasNextPage}
      chosenValues={[value]}
      onChoose={(userId) => onChoose(userId, matches?.find((match) => match.value === userId)?.title ?? '')}
    />
  );
}

/** @param {{ buildingId: string }} props */
function MemberField({ buildingId }) {
  const { t } = useTranslation();
  const { value, onChange, error } = useFormField('userId');
  const [name, setName] = useState(/** @type {string | undefined} */ (undefined));
  return (
    <SearchPicker
      label={t('council.staff.member')}
      hint={t('council.staff.memberHint')}
      error={error}
      chosen={name}
      searchLabel={t('council.staff.search')}
      renderMatches={(text, choose) => (
        <Candidates
          {...{ buildingId, text, value }}
          onChoose={(userId, chosenName) => {
            setName(chosenName);
            choose(userId);
          }}
        />
      )}
      onChoose={onChange}
    />
  );
}

/**
 * Seats someone, or changes a seat. One meeting elects a whole council, so a new seat starts with the dates of `like`.
 * @param {{ buildingId: string, seat?: Seat, like?: Seat, onClose: () => void }} props
 */
export function SeatSheet({ buildingId, seat, like, onClose }) {
  const { t } = useTranslation();
  const [add] = useAddSeatMutation();
  const [change] = useChangeSeatMutation();
  const today = parisDateOf(new Date());
  const [term] = useState({ startsOn: like?.startsOn ?? today, endsOn: like?.endsOn ?? defaultTermEnd(today) });
  return (
    <Sheet isOpen title={seat?.name ?? t('council.staff.add')} onClose={onClose}>
      <RecordForm
        record={seat}
        initialValues={{ ...term, isChair: false }}
        toValues={({ userId, startsOn, endsOn, isChair }) => ({ userId, startsOn, endsOn, isChair })}
        fixedFields={['userId']}
        wordsForSaved={(saved) => ({
          summary: `${saved.name} · ${formatPeriod(saved)}`,
          advice: t('council.staff.savedAdvice'),
        })}
        validate={(values) => checkFields(values, seatRules)}
        onCreate={(fields) => add({ ...fields, buildingId }).unwrap()}
        onChange={(changes) => change(changes).unwrap()}
        onSaved={() => {
          showToast(t('common.saved'));
          onClose();
        }}
        submitLabel={t('common.save')}
      >
        {!seat && <MemberField buildingId={buildingId} />}
        <DateField name="startsOn" label={t('council.staff.startsOn')} />
        <DateField name="endsOn" label={t('council.staff.endsOn')} />
        <SwitchField name="isChair" label={t('council.chair')} />
        <Note text={t('council.staff.note')} />
      </RecordForm>
    </Sheet>
  );
}
