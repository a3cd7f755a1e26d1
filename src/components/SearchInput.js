import debounce from 'lodash/debounce';
import Search from 'lucide-react-native/icons/search';
import { useEffect, useMemo, useState } from 'react';
import { Input } from './Input';

const PAUSE_MS = 250;
const MAX_LENGTH = 100;

/**
 * Keeps what is typed to itself, and reports it after a pause. `onSearch` must be stable, as a state setter is.
 * @param {{ label: string, onSearch: (text: string) => void, autoFocus?: boolean }} props
 */
export function SearchInput({ label, onSearch, autoFocus }) {
  const [text, setText] = useState('');
  const report = useMemo(() => debounce(onSearch, PAUSE_MS), [onSearch]);
  useEffect(() => report.cancel, [report]);

  const type = (/** @type {string} */ typed) => {
    setText(typed);
    report(typed.trim());
  };
  return (
    <Input
      kind="search"
      icon={Search}
      label={label}
      isLabelHidden
      placeholder={label}
      maxLength={MAX_LENGTH}
      autoFocus={autoFocus}
      value={text}
      onChangeText={type}
    />
  );
}
