import uniqBy from 'lodash/uniqBy';
import { FormSpy } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { shownManagerRules } from '#domain/property/buildings';
import { checkFields } from '#domain/validation';
import { showToast } from '#src/components/basics/Toast';
import { useTeam } from '#src/components/desk/useTeam';
import { Form } from '#src/components/form/Form';
import { SelectField } from '#src/components/form/SelectField';
import { SwitchField } from '#src/components/form/SwitchField';
import { TextField } from '#src/components/form/TextField';
import { Sheet } from '#src/components/sheets/Sheet';
import { useChangeManagersMutation } from '#src/redux/buildings/managers';

/** @typedef {{ addId: string, replaced: string, isShown?: boolean, managerName: string, managerPhone: string }} Values */

const NOBODY = 'nobody';
const EVERYONE = 'everyone';

/** @param {Values} values */
const validate = (values) =>
  checkFields(values, { addId: { presence: true }, ...(values.isShown && shownManagerRules) });

/**
 * @param {object} props
 * @param {import('#domain/schemas/building/managers').ManagedBuilding[]} props.buildings
 * @param {string} [props.fromId] The colleague whose buildings were being looked at.
 * @param {() => void} props.onDone
 * @param {() => void} props.onClose
 */
export function HandOverSheet({ buildings, fromId, onDone, onClose }) {
  const { t } = useTranslation();
  const { options } = useTeam();
  const [change] = useChangeManagersMutation();
  const current = uniqBy(
    buildings.flatMap(({ managers }) => managers),
    'id',
  );
  const count = buildings.length;

  /** @param {Values} values */
  async function save({ addId, replaced, isShown, managerName, managerPhone }) {
    await change({
      buildingIds: buildings.map(({ id }) => id),
      addIds: addId === NOBODY ? [] : [addId],
      removeIds: current.map(({ id }) => id).filter((id) => replaced === EVERYONE || replaced === id),
      shown: isShown ? { managerName, managerPhone } : undefined,
    }).unwrap();
    showToast(t('desk.portfolios.done', { count }));
    onDone();
  }

  return (
    <Sheet isOpen title={t('desk.portfolios.give', { count })} onClose={onClose}>
      <Form
        initialValues={{ replaced: fromId ?? (current.length === 1 ? current[0].id : NOBODY) }}
        validate={validate}
        onSubmit={save}
        submitLabel={t('common.save')}
      >
        <SelectField
          name="addId"
          label={t('desk.portfolios.to')}
          options={[
            ...options,
            ...(current.length > 0 ? [{ value: NOBODY, label: t('desk.portfolios.toNobody') }] : []),
          ]}
        />
        {current.length > 0 && (
          <SelectField
            name="replaced"
            label={t('desk.portfolios.replaced')}
            options={[
              { value: NOBODY, label: t('desk.portfolios.replacesNobody') },
              ...current.map(({ id, displayName }) => ({ value: id, label: displayName })),
              ...(current.length > 1 ? [{ value: EVERYONE, label: t('desk.portfolios.replacesEveryone') }] : []),
            ]}
          />
        )}
        <SwitchField name="isShown" label={t('desk.portfolios.isShown')} />
        <FormSpy subscription={{ values: true }}>
          {({ values }) =>
            values?.isShown && (
              <>
                <TextField name="managerName" label={t('desk.portfolios.shownName')} />
                <TextField name="managerPhone" kind="phone" label={t('desk.portfolios.shownPhone')} />
              </>
            )
          }
        </FormSpy>
      </Form>
    </Sheet>
  );
}
