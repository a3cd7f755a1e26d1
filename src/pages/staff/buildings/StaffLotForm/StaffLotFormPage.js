import { skipToken } from '@reduxjs/toolkit/query';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LOT_TYPES } from '#domain/lots';
import { Button } from '#src/components/basics/Button';
import { showToast } from '#src/components/basics/Toast';
import { changesOf } from '#src/components/form/changesOf';
import { ChoiceField } from '#src/components/form/ChoiceField';
import { Form } from '#src/components/form/Form';
import { TextField } from '#src/components/form/TextField';
import { QueryState } from '#src/components/page/QueryState';
import { Screen } from '#src/components/page/Screen';
import {
  useCreateLotMutation,
  useGetBuildingQuery,
  useGetStaffLotQuery,
  useUpdateLotMutation,
} from '#src/redux/buildings/buildings';
import { newId } from '#src/utils/ids';
import { useExits } from '#src/utils/navigation';
import { keyField, toLot, validateLot, valuesOf } from './lotValues';

/** @import { BuildingDetail, StaffLot } from '#domain/schemas/buildings' */
/** @import { LotValues } from './lotValues' */

function NewKeyFields() {
  const { t } = useTranslation();
  const [isShown, setIsShown] = useState(false);
  if (!isShown) {
    return (
      <Button isCompact variant="quiet" icon={Plus} label={t('staff.lot.addKey')} onPress={() => setIsShown(true)} />
    );
  }
  return (
    <>
      <TextField name="newKeyName" autoFocus label={t('staff.lot.newKey')} hint={t('staff.lot.newKeyHint')} />
      <TextField name="newKeyShares" kind="integer" label={t('staff.lot.newKeyShares')} />
    </>
  );
}

/** @param {{ building: BuildingDetail, lot?: StaffLot }} props */
function LotForm({ building, lot }) {
  const { t, i18n } = useTranslation();
  const { goBack, replacePage } = useExits();
  const [id] = useState(newId);
  const [create] = useCreateLotMutation();
  const [update] = useUpdateLotMutation();
  // Fields are numbered after the keys, so a key that a colleague adds meanwhile must not move them.
  const [keyNames] = useState(() => [
    ...new Set([...building.keys.map(({ name }) => name), ...Object.keys(lot?.keys ?? {})]),
  ]);

  /** @type {(values: LotValues, form: import('final-form').FormApi<LotValues>) => Promise<void>} */
  const submit = async (values, form) => {
    if (lot) {
      const { keys, ...fields } = toLot(values, keyNames);
      const hasKeyChanges = Object.keys(form.getState().dirtyFields ?? {}).some((name) => !(name in fields));
      await update({ ...changesOf(fields, form), ...(hasKeyChanges && { keys }), id: lot.id }).unwrap();
      showToast(t('common.saved'));
      goBack();
    } else {
      await create({ ...toLot(values, keyNames), id, buildingId: building.id }).unwrap();
      replacePage('StaffLot', { lotId: id });
    }
  };

  return (
    <Form
      initialValues={lot && valuesOf(lot, keyNames, i18n.language)}
      validate={(values) => validateLot(values, keyNames)}
      onSubmit={submit}
      submitLabel={t('common.save')}
    >
      <TextField name="number" kind="code" label={t('staff.lot.number')} />
      <ChoiceField
        name="type"
        label={t('staff.lot.type')}
        options={LOT_TYPES.map((value) => ({ value, label: t(`lots.types.${value}`) }))}
      />
      <TextField
        name="ownerName"
        kind="name"
        label={t('staff.terms.owner')}
        hint={lot?.ownerName ? t('staff.lot.ownerHint') : undefined}
        isOptional
      />
      <TextField
        name="floor"
        kind="signedInteger"
        label={t('staff.lot.floor')}
        hint={t('staff.lot.floorHint')}
        isOptional
      />
      <TextField name="surfaceM2" kind="decimal" label={t('staff.lot.surface')} suffix="m²" isOptional />
      <TextField name="shares" kind="integer" label={t('staff.lot.generalShares')} />
      {keyNames.map((name, index) => (
        <TextField
          key={name}
          name={keyField(index)}
          kind="integer"
          label={t('staff.lot.keyShares', { name })}
          isOptional
        />
      ))}
      <NewKeyFields />
    </Form>
  );
}

/** @param {import('#src/utils/navigation').PageProps<'StaffLotForm'>} props */
export default function StaffLotFormPage({ route }) {
  const { t } = useTranslation();
  const { buildingId, lotId } = route.params;
  const buildingQuery = useGetBuildingQuery(buildingId);
  const lotQuery = useGetStaffLotQuery(lotId ?? skipToken);
  return (
    <Screen title={t(lotId ? 'staff.lot.editTitle' : 'staff.lot.newTitle')} subtitle={buildingQuery.currentData?.name}>
      <QueryState query={buildingQuery}>
        {(building) =>
          lotId ? (
            <QueryState query={lotQuery}>{(lot) => <LotForm building={building} lot={lot} />}</QueryState>
          ) : (
            <LotForm building={building} />
          )
        }
      </QueryState>
    </Screen>
  );
}
