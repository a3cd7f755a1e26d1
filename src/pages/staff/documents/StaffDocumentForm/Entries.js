import X from 'lucide-react-native/icons/x';
import sortBy from 'lodash/sortBy';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#src/components/basics/Button';
import { IconButton } from '#src/components/basics/IconButton';
import { Row } from '#src/components/basics/Row';
import { Section } from '#src/components/basics/Section';
import { StatusBadge } from '#src/components/basics/StatusBadge';
import { Text } from '#src/components/basics/Text';
import { describeExpiry, headingName, readersOf } from '#src/components/filing/words';
import { describeError, describeFieldError, fieldErrorsOf } from '#src/utils/errors';
import { formatShortDate } from '#src/utils/format';
import { checkEntry, faultOfFile, filingOf } from './deposit';

/** @import { Entry } from './deposit' */
/** @typedef {{ isForLot: boolean, disabled: boolean, onEdit: (entry: Entry) => void, onRemove: (entry: Entry) => void }} Shared */

const SHOWN_AT_ONCE = 50;
const TONES = /** @type {const} */ ({ building: 'info', council: 'waiting', owner: 'neutral' });

/** @param {Shared & { entry: Entry, failure: unknown }} props */
function EntryRow({ entry, failure, isForLot, disabled, onEdit, onRemove }) {
  const { t } = useTranslation();
  const filing = filingOf(entry, { isForLot });
  const { title, heading, audience, datedOn, expiresOn } = filing;
  const [field] = Object.keys(checkEntry(entry, isForLot) ?? {});
  const fault = faultOfFile(entry.file) ?? fieldErrorsOf(failure)?.file;
  const problem =
    (fault && describeFieldError(fault)) ||
    (field && t([`filing.deposit.problems.${field}`, 'filing.deposit.problems.title'])) ||
    (!!failure && describeError(failure));
  return (
    <Row
      title={title || entry.file.name}
      detail={[heading && headingName(heading), formatShortDate(datedOn), expiresOn && describeExpiry(expiresOn)]
        .filter(Boolean)
        .join(' · ')}
      badge={!!heading && <StatusBadge label={readersOf(filing)} tone={TONES[audience]} />}
      disabled={disabled}
      onPress={() => onEdit(entry)}
      actions={
        <IconButton
          icon={X}
          color="secondary"
          label={t('staff.picker.remove', { title })}
          disabled={disabled}
          onPress={() => onRemove(entry)}
        />
      }
    >
      {!!problem && (
        <Text variant="label" color="danger">
          {problem}
        </Text>
      )}
    </Row>
  );
}

/**
 * The files, each with who will read it. Those that need attention come first.
 * @param {Shared & { entries: Entry[], failures: Record<string, unknown> }} props
 */
export function Entries({ entries, failures, ...shared }) {
  const { t } = useTranslation();
  const { isForLot } = shared;
  const [shownCount, setShownCount] = useState(SHOWN_AT_ONCE);
  const sorted = useMemo(
    () => sortBy(entries, (entry) => !(failures[entry.id] || faultOfFile(entry.file) || checkEntry(entry, isForLot))),
    [entries, failures, isForLot],
  );
  return (
    <Section title={t('filing.deposit.files', { count: entries.length })}>
      {sorted.slice(0, shownCount).map((entry) => (
        <EntryRow key={entry.id} entry={entry} failure={failures[entry.id]} {...shared} />
      ))}
      {entries.length > shownCount && (
        <Button
          variant="quiet"
          label={t('common.showMore')}
          onPress={() => setShownCount(shownCount + SHOWN_AT_ONCE)}
        />
      )}
    </Section>
  );
}
