import range from 'lodash/range';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { Fragment } from 'react';
import { useForm } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { OWNER_LIMITS, personField } from '#domain/property/ownerRules';
import { CAPACITIES } from '#domain/property/owners';
import { Banner } from '#src/components/basics/Banner';
import { Button } from '#src/components/basics/Button';
import { IconButton } from '#src/components/basics/IconButton';
import { SectionTitle } from '#src/components/basics/Section';
import { SelectField } from '#src/components/form/SelectField';
import { TextField } from '#src/components/form/TextField';
import { useFormField } from '#src/components/form/useFormField';
import { PERSON_FIELDS } from './ownerValues';

export function PeopleFields() {
  const { t } = useTranslation();
  const form = useForm();
  const savedNames = (/** @type {number} */ saved) =>
    range(saved)
      .map((index) => form.getState().initialValues?.[personField(index, 'name')])
      .join(', ');
  const { value: count, onChange: setCount, error, isSubmitting } = useFormField('personCount', savedNames);

  const add = () =>
    form.batch(() => {
      form.change(
        personField(count, 'capacity'),
        form.getState().values[personField(count - 1, 'capacity')] ?? 'owner',
      );
      setCount(count + 1);
    });
  const remove = (/** @type {number} */ removed) =>
    form.batch(() => {
      const { values } = form.getState();
      for (const index of range(removed, count)) {
        for (const name of PERSON_FIELDS) form.change(personField(index, name), values[personField(index + 1, name)]);
      }
      setCount(count - 1);
    });

  return (
    <>
      {range(count).map((index) => {
        const rank = index + 1;
        return (
          <Fragment key={index}>
            <SectionTitle
              title={t('owners.person.title', { rank })}
              action={
                <IconButton
                  icon={X}
                  color="danger"
                  label={t('owners.person.remove', { rank })}
                  disabled={isSubmitting}
                  onPress={() => remove(index)}
                />
              }
            />
            <TextField name={personField(index, 'name')} kind="name" label={t('owners.person.name', { rank })} />
            <SelectField
              name={personField(index, 'capacity')}
              label={t('owners.person.capacity', { rank })}
              options={CAPACITIES.map((value) => ({ value, label: t(`owners.capacities.${value}`) }))}
            />
            <TextField
              name={personField(index, 'email')}
              kind="email"
              label={t('owners.person.email', { rank })}
              isOptional
            />
            <TextField
              name={personField(index, 'phone')}
              kind="phone"
              label={t('owners.person.phone', { rank })}
              isOptional
            />
          </Fragment>
        );
      })}
      {!!error && <Banner tone="danger" message={error} />}
      {count < OWNER_LIMITS.people && (
        <Button
          isCompact
          variant="quiet"
          icon={Plus}
          label={t('owners.person.add')}
          disabled={isSubmitting}
          onPress={add}
        />
      )}
    </>
  );
}
