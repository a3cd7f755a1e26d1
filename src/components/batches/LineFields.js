import { skipToken } from '@reduxjs/toolkit/query';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useForm, useField } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { MAX_BATCH_LINES } from '#domain/accounting/callBatches';
import { GENERAL_KEY } from '#domain/shares';
import { Banner } from '#src/components/basics/Banner';
import { Button } from '#src/components/basics/Button';
import { Group } from '#src/components/basics/Group';
import { SectionTitle } from '#src/components/basics/Section';
import { AmountField } from '#src/components/form/AmountField';
import { ChoiceField } from '#src/components/form/ChoiceField';
import { TextField } from '#src/components/form/TextField';
import { useFormValue } from '#src/components/form/useFormField';
import { NatureField } from '#src/components/money/NatureField';
import { useGetBuildingQuery } from '#src/redux/buildings/buildings';
import { formatShareKey } from '#src/utils/format';
import { openPage } from '#src/utils/navigation';
import { EMPTY_LINE } from './batchValues';

/**
 * The amounts to split, each on one of the chosen building's keys.
 * @param {object} props
 * @param {string} [props.title]
 * @param {readonly string[]} [props.natures]
 * @param {() => object} [props.newLine]
 * @param {(name: string, number: number) => import('react').ReactNode} [props.renderMore] Further fields of a line.
 */
export function LineFields({ title, natures, newLine = () => EMPTY_LINE, renderMore }) {
  const { t } = useTranslation();
  const form = useForm();
  const buildingId = useFormValue('buildingId');
  const { currentData: building, isError, refetch } = useGetBuildingQuery(buildingId || skipToken);
  const { length = 0 } = useField('lines', { subscription: { length: true } }).meta;
  const [addedIndex, setAddedIndex] = useState(-1);
  const changeLines = (/** @type {(lines: object[]) => object[]} */ change) =>
    form.change('lines', change(form.getState().values.lines));
  function addLine() {
    setAddedIndex(length);
    changeLines((lines) => [...lines, newLine()]);
  }

  if (building?.lotCount === 0) {
    return (
      <Banner tone="waiting" message={t('callBatches.noLots')}>
        <Button
          isCompact
          variant="secondary"
          label={t('staff.building.import')}
          onPress={() => openPage('StaffImport', { buildingId })}
        />
      </Banner>
    );
  }
  const otherKeys = building?.keys.filter(({ totalShares }) => totalShares > 0).map(({ name }) => name) ?? [];
  const options = [GENERAL_KEY, ...otherKeys].map((key) => ({ value: key, label: formatShareKey(key) }));

  return (
    <Group gap="xl">
      <SectionTitle title={title ?? t('callBatches.lines')} />
      {isError && !building && (
        <Banner tone="waiting" message={t('callBatches.keysMissing')}>
          <Button isCompact variant="secondary" label={t('common.retry')} onPress={refetch} />
        </Banner>
      )}
      {Array.from({ length }, (_, index) => {
        const number = index + 1;
        return (
          <Group key={index}>
            <AmountField
              name={`lines[${index}].amountCents`}
              label={t('callBatches.lineAmount', { number })}
              autoFocus={index === addedIndex}
            />
            {renderMore?.(`lines[${index}]`, number)}
            <ChoiceField name={`lines[${index}].key`} label={t('callBatches.lineKey', { number })} options={options} />
            <NatureField
              natures={natures}
              name={`lines[${index}].nature`}
              label={t('callBatches.lineNature', { number })}
            />
            <TextField
              isOptional
              name={`lines[${index}].label`}
              label={t('callBatches.lineLabel', { number })}
              hint={index === 0 ? t('callBatches.lineLabelHint') : undefined}
            />
            {length > 1 && (
              <Button
                isCompact
                variant="quietDanger"
                label={t('callBatches.removeLine', { number })}
                onPress={() => changeLines((lines) => lines.filter((_line, other) => other !== index))}
              />
            )}
          </Group>
        );
      })}
      {length < MAX_BATCH_LINES && (
        <Button isCompact variant="secondary" icon={Plus} label={t('callBatches.addLine')} onPress={addLine} />
      )}
    </Group>
  );
}
