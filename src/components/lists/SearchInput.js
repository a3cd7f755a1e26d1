import debounce from 'lodash/debounce';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton } from '#src/components/basics/IconButton';
import { Input } from '#src/components/inputs/Input';
import { Labelled } from '#src/components/inputs/Labelled';
import { forText, size, space } from '#src/components/theme';
import { useWhenAdded } from './useWhenAdded';

const PAUSE_MS = 250;
const MAX_LENGTH = 100;
/** A placeholder cannot wrap. In a narrower window it would be cut, so the label goes above the box. */
const LABEL_FITS_FROM = forText(350);

/**
 * Keeps what is typed to itself, and reports it after a pause. `onSearch` must be stable, as a state setter is.
 * @param {{ label: string, onSearch: (text: string) => void, autoFocus?: boolean, addedBy?: string, maxLength?: number }} props
 *   `addedBy` is as in `useWhenAdded`.
 */
export function SearchInput({ label, onSearch, autoFocus, addedBy, maxLength = MAX_LENGTH }) {
  const { t } = useTranslation();
  const isLabelInside = useWindowDimensions().width >= LABEL_FITS_FROM;
  const input = useRef(/** @type {import('react-native').TextInput | null} */ (null));
  const [text, setText] = useState('');
  const report = useMemo(() => debounce(onSearch, PAUSE_MS), [onSearch]);
  useEffect(() => report.cancel, [report]);

  const type = (/** @type {string} */ typed) => {
    setText(typed);
    report(typed.trim());
  };
  const empty = () => {
    type('');
    report.flush();
  };
  useWhenAdded(addedBy, empty);
  const clear = () => {
    empty();
    input.current?.focus();
  };
  return (
    <Labelled label={label} isLabelHidden={isLabelInside}>
      <View style={styles.frame}>
        <Input
          ref={input}
          kind="search"
          icon={Search}
          label={label}
          isLabelHidden
          placeholder={isLabelInside ? label : t('common.search')}
          maxLength={maxLength}
          autoFocus={autoFocus}
          value={text}
          onChangeText={type}
          style={!!text && styles.beforeClear}
        />
        {!!text && (
          <View style={styles.clear}>
            <IconButton icon={X} color="secondary" label={t('staff.search.clear')} onPress={clear} />
          </View>
        )}
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  beforeClear: { paddingRight: size.control },
  clear: { position: 'absolute', right: space.xs },
});
