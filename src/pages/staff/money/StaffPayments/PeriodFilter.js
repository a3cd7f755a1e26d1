import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { periodRules } from '#domain/accounting/payments';
import { DATE_FORMAT, inParis } from '#domain/dates';
import { checkFields } from '#domain/validation';
import { BuildingFilterBar } from '#src/components/buildings/BuildingFilterBar';
import { DateInput } from '#src/components/inputs/DateInput';
import { Select } from '#src/components/inputs/Select';
import { FilterBar } from '#src/components/lists/FilterBar';
import { describeFieldError } from '#src/utils/errors';

/** @import { Period } from '#domain/schemas/money/payments' */

const PRESETS = /** @type {const} */ ({
  thisMonth: ['month', 0],
  lastMonth: ['month', 1],
  thisQuarter: ['quarter', 0],
  lastQuarter: ['quarter', 1],
  thisYear: ['year', 0],
  lastYear: ['year', 1],
});
/** @typedef {keyof typeof PRESETS} Preset */
const CHOICES = /** @type {(Preset | 'custom')[]} */ ([...Object.keys(PRESETS), 'custom']);

/** @param {Preset} preset */
export function periodOf(preset) {
  const [unit, back] = PRESETS[preset];
  const start = inParis(new Date()).startOf(unit).subtract(back, unit);
  return { from: start.format(DATE_FORMAT), to: start.clone().endOf(unit).format(DATE_FORMAT) };
}

/** Dates are reported only once they make a period. @param {{ period: Period, onChange: (dates: Pick<Period, 'from' | 'to'>) => void }} props */
export function PeriodFilter({ period, onChange }) {
  const { t } = useTranslation();
  const [choice, setChoice] = useState(CHOICES[0]);
  const [dates, setDates] = useState({ from: period.from, to: period.to });
  const errors = checkFields(dates, periodRules);

  /** @param {typeof dates} changed */
  function changeDates(changed) {
    setDates(changed);
    if (!checkFields(changed, periodRules)) onChange(changed);
  }

  /** @param {Preset | 'custom'} chosen */
  function choose(chosen) {
    setChoice(chosen);
    if (chosen !== 'custom') changeDates(periodOf(chosen));
  }

  return (
    <>
      <BuildingFilterBar buildingId={period.buildingId}>
        <Select
          label={t('moneyIn.period.label')}
          isLabelHidden
          options={CHOICES.map((value) => ({ value, label: t(`moneyIn.period.choices.${value}`) }))}
          value={choice}
          onChange={choose}
        />
      </BuildingFilterBar>
      {choice === 'custom' && (
        <FilterBar>
          {
            /** @type {const} */ (['from', 'to']).map((end) => (
              <DateInput
                key={end}
                label={t(`moneyIn.period.${end}`)}
                value={dates[end]}
                error={errors?.[end] && describeFieldError(errors[end])}
                onChange={(date) => changeDates({ ...dates, [end]: date ?? '' })}
              />
            ))
          }
        </FilterBar>
      )}
    </>
  );
}
