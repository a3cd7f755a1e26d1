import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '#src/components/basics/Text';
import { fonts, radius, size, space, typography, useColors } from '#src/components/theme';
import { OWN_TEXT_SCALE } from '#src/utils/device/input/textScale';
import { formatDate, formatDateTime } from '#src/utils/format';
import { Labelled } from './Labelled';

// Without a maximum, browsers accept six-digit years.
const INPUTS = {
  date: { type: 'date', max: '9999-12-31' },
  datetime: { type: 'datetime-local', max: '9999-12-31T23:59' },
};

/**
 * The field puts day and month in the order of the browser's language, whatever the app's, so the date is also written
 * out in words.
 * @param {import('./DateInput').DateInputProps} props
 */
export function DateInput({ mode = 'date', value, onChange, onBlur, ...labels }) {
  useTranslation();
  const colors = useColors();
  const wordsId = useId();
  return (
    <Labelled {...labels}>
      <input
        {...INPUTS[mode]}
        aria-label={labels.label}
        aria-invalid={!!labels.error}
        aria-describedby={value ? wordsId : undefined}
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
      {!!value && (
        <Text id={wordsId} variant="detail">
          {(mode === 'date' ? formatDate : formatDateTime)(value)}
        </Text>
      )}
    </Labelled>
  );
}
