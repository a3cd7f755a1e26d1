import Calendar from 'lucide-react-native/icons/calendar';
import X from 'lucide-react-native/icons/x';
import moment from 'moment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import { Glyph } from '#src/components/basics/Glyph';
import { IconButton } from '#src/components/basics/IconButton';
import { Text } from '#src/components/basics/Text';
import { Touchable } from '#src/components/basics/Touchable';
import { space } from '#src/components/theme';
import { formatDate, formatDateTime } from '#src/utils/format';
import { Labelled, useControlStyles } from './Labelled';

/**
 * @typedef {import('./Labelled').LabelProps & {
 *   mode?: 'date' | 'datetime', value: string | null | undefined, onChange: (value: string | null) => void, onBlur?: () => void,
 * }} DateInputProps The value is what a wall calendar or clock shows, 'YYYY-MM-DD' or 'YYYY-MM-DDTHH:mm', in no time zone.
 */

const VALUE_FORMATS = { date: 'YYYY-MM-DD', datetime: 'YYYY-MM-DDTHH:mm' };

/** @param {DateInputProps} props */
export function DateInput({ mode = 'date', value, onChange, onBlur, ...labels }) {
  const { t, i18n } = useTranslation();
  const control = useControlStyles();
  // Given no date, the iOS picker shows the day on which its code was loaded.
  const [openedAt, setOpenedAt] = useState(/** @type {Date | undefined} */ (undefined));
  const shown = value ? (mode === 'date' ? formatDate : formatDateTime)(value) : undefined;

  const close = () => {
    setOpenedAt(undefined);
    onBlur?.();
  };
  const confirm = (/** @type {Date} */ date) => {
    close();
    onChange(moment(date).format(VALUE_FORMATS[mode]));
  };

  return (
    <Labelled {...labels}>
      <View style={styles.line}>
        <Touchable
          aria-label={labels.label}
          accessibilityValue={{ text: shown }}
          onPress={() => setOpenedAt(new Date())}
          style={[control.box, styles.line, styles.fill, !!labels.error && control.invalid]}
        >
          <Text color={shown ? 'text' : 'secondary'} style={styles.fill}>
            {shown ?? t('common.chooseDate')}
          </Text>
          <Glyph icon={Calendar} color="action" />
        </Touchable>
        {labels.isOptional && !!value && (
          <IconButton icon={X} label={t('common.clear', { label: labels.label })} onPress={() => onChange(null)} />
        )}
      </View>
      <DateTimePickerModal
        isVisible={!!openedAt}
        mode={mode}
        date={value ? moment(value).toDate() : openedAt}
        locale={i18n.language}
        confirmTextIOS={t('common.confirm')}
        cancelTextIOS={t('common.cancel')}
        onConfirm={confirm}
        onCancel={close}
      />
    </Labelled>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  fill: { flex: 1 },
});
