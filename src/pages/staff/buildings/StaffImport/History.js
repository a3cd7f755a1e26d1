import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#src/components/basics/Button';
import { Row } from '#src/components/basics/Row';
import { Section } from '#src/components/basics/Section';
import { StatusBadge } from '#src/components/basics/StatusBadge';
import { Text } from '#src/components/basics/Text';
import { showToast } from '#src/components/basics/Toast';
import { ErrorBanner } from '#src/components/page/ErrorBanner';
import { ConfirmSheet } from '#src/components/sheets/ConfirmSheet';
import { useGetImportsQuery, useUndoImportMutation } from '#src/redux/buildings/imports';
import { useIsOnline } from '#src/redux/offline/connection';
import { formatDateTime } from '#src/utils/format';
import { describeCounts } from './counts';

/** @import { ImportRecord } from '#domain/schemas/imports' */

/** @param {{ record: ImportRecord, onClose: () => void }} props */
function UndoSheet({ record, onClose }) {
  const { id, kind, fileName, invitations, entries } = record;
  const { t } = useTranslation();
  const [undo] = useUndoImportMutation();
  const consequences = [
    kind === 'lots' && 'lots',
    invitations > 0 && 'invitations',
    entries > 0 && 'entries',
    entries > 0 && kind === 'lots' && 'accounts',
  ];
  return (
    <ConfirmSheet
      isOpen
      isDestructive
      title={t('imports.undo.title')}
      message={`${fileName} · ${describeCounts(record)}`}
      confirmLabel={t('imports.undo.confirm')}
      cancelLabel={t('imports.undo.keep')}
      onConfirm={() =>
        undo(id)
          .unwrap()
          .then(() => showToast(t('imports.undo.done')))
      }
      onClose={onClose}
    >
      {consequences.map((name) => name && <Text key={name}>{t(`imports.undo.${name}`)}</Text>)}
    </ConfirmSheet>
  );
}

/**
 * A building's imports. The latest can be undone, or says what has been built on it.
 * @param {{ buildingId: string }} props
 */
export function History({ buildingId }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { currentData, error } = useGetImportsQuery(buildingId);
  const [asked, setAsked] = useState(/** @type {ImportRecord | null} */ (null));
  if (!currentData?.items.length) return isOnline && <ErrorBanner error={error} />;

  return (
    <Section title={t('imports.history')}>
      {currentData.items.map((record) => {
        const { id, fileName, createdAt, undoneAt, obstacle } = record;
        const lines = [
          `${formatDateTime(createdAt)} · ${describeCounts(record)}`,
          obstacle && t(`imports.obstacles.${obstacle}`),
        ];
        return (
          <Row
            key={id}
            title={fileName}
            detail={lines.filter(Boolean).join('\n')}
            badge={undoneAt && <StatusBadge tone="neutral" label={t('imports.undo.badge')} />}
            actions={
              !undoneAt &&
              !obstacle && (
                <Button
                  isCompact
                  variant="quiet"
                  icon={Undo2}
                  label={t('imports.undo.short')}
                  spokenLabel={t('imports.undo.spoken', { fileName })}
                  disabled={!isOnline}
                  onPress={() => setAsked(record)}
                />
              )
            }
          />
        );
      })}
      {asked && <UndoSheet record={asked} onClose={() => setAsked(null)} />}
    </Section>
  );
}
