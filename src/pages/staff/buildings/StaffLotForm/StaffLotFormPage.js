import { skipToken } from '@reduxjs/toolkit/query';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LOT_TYPES } from '#domain/property/lots';
import { Button } from '#src/components/basics/Button';
import { showToast } from '#src/components/basics/Toast';
import { ownerOf } from '#src/components/buildings/LotRow';
import { ChoiceField } from '#src/components/form/ChoiceField';
import { RecordForm } from '#src/components/form/RecordForm';
import { SwitchField } from '#src/components/form/SwitchField';
import { TextField } from '#src/components/form/TextField';
import { useFormValue } from '#src/components/form/useFormField';
import { QueryState } from '#src/components/page/QueryState';
import { Screen } from '#src/components/page/Screen';
import {
  useCreateLotMutation,
  useGetBuildingQuery,
  useGetStaffLotQuery,
  useUpdateLotMutation,
} from '#src/redux/buildings/buildings';
import { formatLot } from '#src/utils/format';
import { useExits } from '#src/utils/navigation';
import { ExistingOwnerField } from './ExistingOwnerField';
import { followKeys, keyFieldsOf, toLot, validateLot, valuesOf } from './lotValues';

/** @import { BuildingDetail, StaffLot } from '#domain/schemas/buildings' */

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
      <TextField name="newKeyShares" kind="decimal" label={t('staff.lot.newKeyShares')} />
    </>
  );
}

/** @param {{ building: BuildingDetail, lot?: StaffLot }} props */
function OwnerFields({ building, lot }) {
  const { t } = useTranslation();
  return (
    <>
      {!lot && building.lotCount > 0 && <SwitchField name="isOfExistingOwner" label={t('owners.newLot.existing')} />}
      {useFormValue('isOfExistingOwner') ? (
        <ExistingOwnerField buildingId={building.id} />
      ) : (
        <TextField
          name="ownerName"
          kind="name"
          label={t('staff.terms.owner')}
          hint={lot?.ownerName ? t('staff.lot.ownerHint') : undefined}
          isOptional
        />
      )}
    </>
  );
}

/** @param {{ building: BuildingDetail, lot?: StaffLot }} props */
function LotForm({ building, lot }) {
  const { t, i18n } = useTranslation();
  const { goBack, replacePage } = useExits();
  const [create] = useCreateLotMutation();
  const [update] = useUpdateLotMutation();
  // Fields are numbered after the keys, so a key that a colleague adds meanwhile must not move them.
  const [firstKeyFields] = useState(() => keyFieldsOf(building.keys, lot));
  const keyFields = followKeys(firstKeyFields, building.keys);

  return (
    <RecordForm
      record={lot}
      toValues={(saved) => valuesOf(saved, keyFields, i18n.language)}
      toFields={(values) => toLot(values, keyFields)}
      validate={(values) => validateLot(values, keyFields)}
      fixedFields={['ownerAccountId']}
      wordsForSaved={(/** @type {StaffLot} */ saved) => ({
        summary: `${formatLot(saved)} · ${ownerOf(saved)}`,
        advice: t('owners.newLot.savedElsewhere'),
        page: ['StaffLot', { lotId: saved.id }],
      })}
      onCreate={(fields) => create({ ...fields, buildingId: building.id }).unwrap()}
      onChange={(changes) => update(changes).unwrap()}
      onSaved={({ id }) => {
        if (!lot) return replacePage('StaffLot', { lotId: id });
        showToast(t('common.saved'));
        return goBack();
      }}
      submitLabel={t('common.save')}
    >
      <TextField name="number" kind="code" label={t('staff.lot.number')} />
      <ChoiceField
        name="type"
        label={t('staff.lot.type')}
        options={LOT_TYPES.map((value) => ({ value, label: t(`lots.types.${value}`) }))}
      />
      <OwnerFields building={building} lot={lot} />
      <TextField
        name="floor"
        kind="signedInteger"
        label={t('staff.lot.floor')}
        hint={t('staff.lot.floorHint')}
        isOptional
      />
      <TextField name="surfaceM2" kind="decimal" label={t('staff.lot.surface')} suffix="m²" isOptional />
      <TextField name="shares" kind="decimal" label={t('staff.lot.generalShares')} />
      {keyFields.map(({ field, name }) => (
        <TextField key={field} name={field} kind="decimal" label={t('staff.lot.keyShares', { name })} isOptional />
      ))}
      <NewKeyFields />
    </RecordForm>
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
