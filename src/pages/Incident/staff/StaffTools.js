import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isCorrectable, isShareable, PENDING_STATUSES } from '#domain/incidents';
import { Button } from '#src/components/basics/Button';
import { Group } from '#src/components/basics/Group';
import { useIsOnline } from '#src/redux/offline/connection';
import { AssignSheet } from './AssignSheet';
import { CorrectSheet } from './CorrectSheet';
import { NotesSheet } from './NotesSheet';
import { AttachSheet, RetitleSheet, UnshareSheet } from './SharedSheets';
import { ShareSheet } from './ShareSheet';

/** @import { Incident } from '#domain/schemas/incidents' */
/** @typedef {{ incident: Incident, onClose: () => void }} SheetProps */

const SHEETS = {
  assign: AssignSheet,
  notes: NotesSheet,
  correct: CorrectSheet,
  share: ShareSheet,
  attach: AttachSheet,
  retitle: RetitleSheet,
  unshare: UnshareSheet,
};

/** What staff can do to an incident, besides moving it. @param {{ incident: Incident }} props */
export function StaffTools({ incident }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [open, setOpen] = useState(/** @type {keyof typeof SHEETS | null} */ (null));
  const { assigneeName: name, noteCount, title, status } = incident;
  const isShared = title !== null;
  const OpenSheet = open && SHEETS[open];

  /** @param {keyof typeof SHEETS} sheet @param {string} label */
  const tool = (sheet, label) => (
    <Button
      isCompact
      variant={sheet === 'unshare' ? 'quietDanger' : 'quiet'}
      label={label}
      disabled={!isOnline}
      onPress={() => setOpen(sheet)}
    />
  );

  return (
    <Group isInline gap="xs">
      {tool('assign', name ? t('incidents.assign.given', { name }) : t('incidents.assign.action'))}
      {tool('notes', noteCount ? t('incidents.notes.counted', { number: noteCount }) : t('incidents.notes.title'))}
      {isCorrectable(incident) && tool('correct', t('incidents.entry.correct'))}
      {isShareable(incident) && tool('share', t('incidents.sharing.action'))}
      {isShared && PENDING_STATUSES.includes(status) && tool('attach', t('incidents.sharing.attach'))}
      {isShared && tool('retitle', t('incidents.sharing.retitle'))}
      {isShared && tool('unshare', t('incidents.sharing.unshare'))}
      {OpenSheet && <OpenSheet incident={incident} onClose={() => setOpen(null)} />}
    </Group>
  );
}
