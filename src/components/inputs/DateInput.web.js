import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '#src/components/basics/Text';
import { fonts, radius, size, space, typography, useColors } from '#src/components/theme';
import { OWN_TEXT_SCALE } from '#src/utils/device/input/textScale';
import { formatDate, formatDateTime } from '#src/utils/format';
import { Labelled } from './Labelled';
import { UNREADABLE_DATE } from './unreadableDate';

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
  const date = value === UNREADABLE_DATE ? null : value;

  /** A browser gives an impossible date as an empty one, and tells of no change between the two. */
  function read(/** @type {{ currentTarget: HTMLInputElement }} */ { currentTarget: input }) {
    const typed = input.validity.badInput ? UNREADABLE_DATE : input.value || null;
    if (typed !== (value || null)) onChange(typed);
  }

  return (
    <Labelled {...labels}>
      <input
        {...INPUTS[mode]}
        aria-label={labels.label}
        aria-invalid={!!labels.error}
        aria-describedby={date ? wordsId : undefined}
        value={date ?? ''}
        onChange={read}
        onKeyUp={read}
        onBlur={(event) => {
          read(event);
          onBlur?.();
        }}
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
      {!!date && (
        <Text id={wordsId} variant="detail">
          {(mode === 'date' ? formatDate : formatDateTime)(date)}
        </Text>
      )}
    </Labelled>
  );
}
