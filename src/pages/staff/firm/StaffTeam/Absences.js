import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { parisDateOf } from '#domain/dates';
import { absenceRules } from '#domain/property/desk';
import { checkFields } from '#domain/validation';
import { Row } from '#src/components/basics/Row';
import { Section } from '#src/components/basics/Section';
import { showToast } from '#src/components/basics/Toast';
import { useTeam } from '#src/components/desk/useTeam';
import { DateField } from '#src/components/form/DateField';
import { Form } from '#src/components/form/Form';
import { SelectField } from '#src/components/form/SelectField';
import { useCreation } from '#src/components/form/useCreation';
import { RemoveButton } from '#src/components/sheets/RemoveButton';
import { Sheet } from '#src/components/sheets/Sheet';
import { useAddAbsenceMutation, useRemoveAbsenceMutation } from '#src/redux/buildings/managers';
import { formatPeriod } from '#src/utils/formatPeriod';

/** @import { StaffMember } from '#domain/schemas/building/managers' */

const NOBODY = 'nobody';

/** @param {{ member: StaffMember, onClose: () => void }} props */
export function AbsenceSheet({ member, onClose }) {
  const { t } = useTranslation();
  const { options } = useTeam();
  const [add] = useAddAbsenceMutation();
  const { id, describeSaved } = useCreation((saved) => ({
    summary: formatPeriod(saved),
    advice: t('desk.absences.savedAdvice'),
  }));
  const today = parisDateOf(new Date());

  /** @param {{ startsOn: string, endsOn: string, standInId: string }} values */
  async function save({ standInId, ...period }) {
    await add({ id, userId: member.id, ...period, standInId: standInId === NOBODY ? null : standInId }).unwrap();
    showToast(t('desk.absences.added'));
    onClose();
  }

  return (
    <Sheet isOpen title={t('desk.absences.of', { name: member.displayName })} onClose={onClose}>
      <Form
        initialValues={{ startsOn: today, standInId: NOBODY }}
        validate={(values) => checkFields(values, absenceRules(today))}
        onSubmit={save}
        describeSaved={describeSaved}
        submitLabel={t('common.save')}
      >
        <DateField name="startsOn" label={t('desk.absences.startsOn')} />
        <DateField name="endsOn" label={t('desk.absences.endsOn')} />
        <SelectField
          name="standInId"
          label={t('desk.absences.standIn')}
          hint={t('desk.absences.standInHint')}
          options={[
            ...options.filter(({ value }) => value !== member.id),
            { value: NOBODY, label: t('desk.absences.nobody') },
          ]}
        />
      </Form>
    </Sheet>
  );
}

/** @param {{ member: StaffMember, absence: StaffMember['absences'][number], team: StaffMember[] }} props */
function AbsenceRow({ member: { displayName: name, actingName }, absence, team }) {
  const { t } = useTranslation();
  const [remove] = useRemoveAbsenceMutation();
  const { startsOn, endsOn, standInId, standInName } = absence;
  const hasBegun = startsOn <= parisDateOf(new Date());
  const isStandInAway = team.some(
    ({ id, absences }) =>
      id === standInId && absences.some((other) => other.startsOn <= endsOn && startsOn <= other.endsOn),
  );
  const period = formatPeriod(absence);
  const details = [
    period,
    standInName ? t('desk.absences.replacedBy', { name: standInName }) : t('desk.absences.unreplaced'),
    isStandInAway && t('desk.absences.standInAway'),
    isStandInAway &&
      hasBegun &&
      actingName !== standInName &&
      (actingName ? t('desk.absences.actingToday', { name: actingName }) : t('desk.absences.nobodyToday')),
  ];
  return (
    <Row
      title={name}
      detail={details.filter(Boolean).join('\n')}
      actions={
        <RemoveButton
          icon={X}
          label={t('desk.absences.removeSpoken', { name, period })}
          title={t('desk.absences.removeTitle')}
          message={t('desk.absences.removeMessage', { name })}
          confirmLabel={t('desk.absences.remove')}
          doneMessage={t('desk.absences.removed')}
          onRemove={() => remove(absence.id).unwrap()}
        />
      }
    />
  );
}

/** Those under way and those to come. @param {{ team: StaffMember[] }} props */
export function Absences({ team }) {
  const { t } = useTranslation();
  const planned = team
    .flatMap((member) => member.absences.map((absence) => ({ member, absence })))
    .sort((a, b) => a.absence.startsOn.localeCompare(b.absence.startsOn));
  if (planned.length === 0) return null;
  return (
    <Section title={t('desk.absences.title')}>
      {planned.map((one) => (
        <AbsenceRow key={one.absence.id} {...one} team={team} />
      ))}
    </Section>
  );
}
