import { skipToken } from '@reduxjs/toolkit/query';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LOT_TYPES } from '../../../../domain/lots';
import { Button } from '../../../components/Button';
import { changesOf } from '../../../components/form/changesOf';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { Form } from '../../../components/form/Form';
import { TextField } from '../../../components/form/TextField';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { showToast } from '../../../components/Toast';
import {
  useCreateLotMutation,
  useGetBuildingQuery,
  useGetStaffLotQuery,
  useUpdateLotMutation,
} from '../../../redux/buildings';
import { newId } from '../../../utils/ids';
import { useExits } from '../../../utils/navigation';
import { keyField, toLot, validateLot, valuesOf } from './lotValues';

/** @import { BuildingDetail, StaffLot } from '../../../../domain/schemas/buildings' */
/** @import { LotValues } from './lotValues' */

function NewKeyFields() {
  const { t } = useTranslation();
  const [isShown, setIsShown] = useState(false);
  if (!isShown) {
    return (
      <Button isCompact variant="quiet" icon={Plus} label={t('desk.lot.addKey')} onPress={() => setIsShown(true)} />
    );
  }
  return (
    <>
      <TextField name="newKeyName" autoFocus label={t('desk.lot.newKey')} hint={t('desk.lot.newKeyHint')} />
      <TextField name="newKeyShares" kind="integer" label={t('desk.lot.newKeyShares')} />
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
      <TextField name="number" kind="code" label={t('desk.lot.number')} />
      <ChoiceField
        name="type"
        label={t('desk.lot.type')}
        options={LOT_TYPES.map((value) => ({ value, label: t(`lots.types.${value}`) }))}
      />
      <TextField
        name="ownerName"
        kind="name"
        label={t('desk.terms.owner')}
        hint={lot?.ownerName ? t('desk.lot.ownerHint') : undefined}
        isOptional
      />
      <TextField
        name="floor"
        kind="signedInteger"
        label={t('desk.lot.floor')}
        hint={t('desk.lot.floorHint')}
        isOptional
      />
      <TextField name="surfaceM2" kind="decimal" label={t('desk.lot.surface')} suffix="m²" isOptional />
      <TextField name="shares" kind="integer" label={t('desk.lot.generalShares')} />
      {keyNames.map((name, index) => (
        <TextField
          key={name}
          name={keyField(index)}
          kind="integer"
          label={t('desk.lot.keyShares', { name })}
          isOptional
        />
      ))}
      <NewKeyFields />
    </Form>
  );
}

/** @param {import('../../../utils/navigation').PageProps<{ buildingId: string, lotId?: string }>} props */
export default function StaffLotFormPage({ route }) {
  const { t } = useTranslation();
  const { buildingId, lotId } = route.params;
  const buildingQuery = useGetBuildingQuery(buildingId);
  const lotQuery = useGetStaffLotQuery(lotId ?? skipToken);
  return (
    <Screen title={t(lotId ? 'desk.lot.editTitle' : 'desk.lot.newTitle')} subtitle={buildingQuery.currentData?.name}>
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
