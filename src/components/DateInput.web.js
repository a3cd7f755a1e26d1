import { OWN_TEXT_SCALE } from '../utils/textScale';
import { Labelled } from './Labelled';
import { fonts, radius, size, space, typography, useColors } from './theme';

// Without a maximum, browsers accept six-digit years.
const INPUTS = {
  date: { type: 'date', max: '9999-12-31' },
  datetime: { type: 'datetime-local', max: '9999-12-31T23:59' },
};

/** @param {import('./DateInput').DateInputProps} props */
export function DateInput({ mode = 'date', value, onChange, onBlur, ...labels }) {
  const colors = useColors();
  return (
    <Labelled {...labels}>
      <input
        {...INPUTS[mode]}
        aria-label={labels.label}
        aria-invalid={!!labels.error}
        value={value ?? ''}
        onChange={(event) => onChange(event.target.value || null)}
        onBlur={() => onBlur?.()}
        style={{
          boxSizing: 'border-box',
          width: '100%',
          minHeight: size.control,
          padding: space.m,
          border: labels.error ? `2px solid ${colors.danger}` : `1px solid ${colors.fieldBorder}`,
          borderRadius: radius.control,
          background: colors.surface,
          color: colors.text,
          fontFamily: fonts.regular,
          fontSize: typography.body.fontSize * OWN_TEXT_SCALE,
        }}
      />
    </Labelled>
  );
}
