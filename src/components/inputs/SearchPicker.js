import i18next from 'i18next';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import { Glyph } from '#src/components/basics/Glyph';
import { Note } from '#src/components/basics/Note';
import { Row } from '#src/components/basics/Row';
import { Text } from '#src/components/basics/Text';
import { Touchable } from '#src/components/basics/Touchable';
import { SearchInput } from '#src/components/lists/SearchInput';
import { PendingState } from '#src/components/page/QueryState';
import { Sheet } from '#src/components/sheets/Sheet';
import { forText, makeStyles, space } from '#src/components/theme';
import { Labelled, useControlStyles } from './Labelled';

/** @import { ReactNode } from 'react' */
/** @import { Query } from '#src/components/page/QueryState' */

/** @typedef {{ value: string, title: string, detail?: string }} Match */

/** Five rows and a half, so that a longer list is seen to go on. */
const MATCHES_HEIGHT = forText(396);

/**
 * What stands for a chosen record until its name has come.
 * @param {Query<unknown>} query
 */
export const pendingName = (query) => (query.error ? i18next.t('staff.picker.unavailable') : '…');

/**
 * The matches have a fixed height, so that the search box neither jumps as they come and go nor scrolls away.
 * @param {{ searchLabel: string, children: (text: string) => ReactNode }} props
 */
function Search({ searchLabel, children }) {
  const [text, setText] = useState('');
  const height = Math.min(MATCHES_HEIGHT, useWindowDimensions().height / 2);
  return (
    <>
      <SearchInput autoFocus label={searchLabel} onSearch={setText} />
      <ScrollView nestedScrollEnabled keyboardShouldPersistTaps="handled" style={{ height }}>
        {children(text)}
      </ScrollView>
    </>
  );
}

/**
 * A selector for lists too long to load: it opens a sheet in which the server is searched.
 * @param {import('./Labelled').LabelProps & {
 *   chosen?: string, placeholder?: string, searchLabel: string, disabled?: boolean,
 *   renderMatches: (text: string, choose: (value: string) => void) => ReactNode, onChoose: (value: string) => void,
 * }} props
 */
export function SearchPicker({ chosen, placeholder, searchLabel, disabled, renderMatches, onChoose, ...labels }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const control = useControlStyles();
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);
  const choose = (/** @type {string} */ value) => {
    onChoose(value);
    close();
  };
  const shown = chosen ?? placeholder ?? t('common.choose');

  return (
    <Labelled {...labels}>
      <Touchable
        aria-label={t('staff.picker.spoken', { label: labels.label, chosen: shown })}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
        style={[control.box, styles.control, !!labels.error && control.invalid, disabled && control.disabled]}
      >
        <Text color={chosen ? 'text' : 'secondary'} style={styles.chosen}>
          {shown}
        </Text>
        {!disabled && <Glyph icon={ChevronDown} color="action" />}
      </Touchable>
      <Sheet isOpen={isOpen} title={labels.label} onClose={close}>
        <Search searchLabel={searchLabel}>{(text) => renderMatches(text, choose)}</Search>
      </Sheet>
    </Labelled>
  );
}

/**
 * What a SearchPicker found.
 * @param {object} props
 * @param {Query<unknown>} props.query
 * @param {Match[] | undefined} props.matches Undefined until the first answer.
 * @param {boolean} [props.hasMore]
 * @param {string[]} props.chosenValues
 * @param {(value: string) => void} props.onChoose
 */
export function Matches({ query, matches, hasMore, chosenValues, onChoose }) {
  const { t } = useTranslation();
  if (!matches || query.error) return <PendingState query={query} />;
  return (
    <>
      {matches.map(({ value, title, detail }) => (
        <Row
          key={value}
          title={title}
          detail={detail}
          trailingIcon={chosenValues.includes(value) ? Check : null}
          onPress={() => onChoose(value)}
        />
      ))}
      {(hasMore || matches.length === 0) && <Note text={t(hasMore ? 'staff.search.more' : 'common.noResults')} />}
    </>
  );
}

const useStyles = makeStyles(() => ({
  control: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  chosen: { flex: 1 },
}));
