import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import DropDownPicker from 'react-native-dropdown-picker';
import { Glyph } from '#src/components/basics/Glyph';
import { Text } from '#src/components/basics/Text';
import { Touchable } from '#src/components/basics/Touchable';
import { makeStyles, size, space, useColors } from '#src/components/theme';
import { comboboxProps, focusCombobox, listboxProps } from '#src/utils/device/input/keyboard';
import { Labelled, useControlStyles } from './Labelled';

/**
 * @template {string} Value
 * @typedef {{ value: Value, label: string }} Option
 */

const SEARCHABLE_FROM = 12;
const MAX_LIST_HEIGHT = 320;

const ArrowDown = () => <Glyph icon={ChevronDown} color="action" />;
const ArrowUp = () => <Glyph icon={ChevronUp} color="action" />;

/**
 * Replaces the library's own row, which has no role and a fixed height.
 * @template {string} Value
 * @param {import('react-native-dropdown-picker').RenderListItemPropsInterface<Value>} props
 */
function OptionRow({ item, label, isSelected, onPress }) {
  const styles = useStyles();
  // The library's types say that `onPress` takes the value; its code takes the item.
  const choose = /** @type {(item: unknown) => void} */ (onPress);
  return (
    <Touchable
      role="option"
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => choose(item)}
      style={styles.option}
    >
      <Text variant={isSelected ? 'strong' : 'body'} style={styles.optionLabel}>
        {label}
      </Text>
      {isSelected && <Glyph icon={Check} color="action" />}
    </Touchable>
  );
}

/**
 * A drop-down selector. Its list opens in the flow of the page, so that nothing can cover or clip it.
 * @template {string} Value
 * @param {import('./Labelled').LabelProps & {
 *   options: Option<Value>[], value: Value | null | undefined, onChange: (value: Value) => void,
 *   placeholder?: string, disabled?: boolean,
 * }} props
 */
export function Select({ options, value, onChange, placeholder, disabled, ...labels }) {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const control = useControlStyles();
  const [isOpen, setIsOpen] = useState(false);
  const listId = useId();
  const chosen = options.find((option) => option.value === value);
  const list = { listId, isOpen, setIsOpen };

  return (
    <Labelled {...labels}>
      <DropDownPicker
        items={options}
        value={chosen?.value ?? null}
        setValue={(next) => onChange(next(value))}
        open={isOpen}
        setOpen={setIsOpen}
        onSelectItem={() => focusCombobox(listId)}
        disabled={disabled}
        placeholder={placeholder ?? t('common.choose')}
        listMode="SCROLLVIEW"
        dropDownDirection="BOTTOM"
        maxHeight={MAX_LIST_HEIGHT}
        searchable={options.length >= SEARCHABLE_FROM}
        searchWithRegionalAccents
        searchPlaceholder={t('common.search')}
        searchPlaceholderTextColor={colors.secondary}
        searchTextInputProps={{ 'aria-label': t('common.search') }}
        translation={{ NOTHING_TO_SHOW: t('common.noResults') }}
        props={{
          'aria-label': labels.label,
          'aria-expanded': isOpen,
          accessibilityValue: { text: chosen?.label },
          ...comboboxProps(list),
        }}
        scrollViewProps={{ keyboardShouldPersistTaps: 'handled', 'aria-label': labels.label, ...listboxProps(list) }}
        renderListItem={OptionRow}
        ArrowDownIconComponent={ArrowDown}
        ArrowUpIconComponent={ArrowUp}
        style={[control.box, !!labels.error && control.invalid]}
        disabledStyle={control.disabled}
        textStyle={control.text}
        placeholderStyle={styles.placeholder}
        dropDownContainerStyle={styles.list}
        searchContainerStyle={styles.search}
        searchTextInputStyle={[control.box, control.text]}
      />
    </Labelled>
  );
}

const useStyles = makeStyles((colors) => ({
  placeholder: { color: colors.secondary },
  list: {
    position: 'relative',
    top: 0,
    borderTopWidth: 0,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.ground,
  },
  search: { borderBottomColor: colors.hairline },
  option: { minHeight: size.control, flexDirection: 'row', alignItems: 'center', gap: space.s, padding: space.m },
  optionLabel: { flex: 1 },
}));
