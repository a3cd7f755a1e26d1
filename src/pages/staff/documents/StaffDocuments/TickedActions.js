import countBy from 'lodash/countBy';
import pick from 'lodash/pick';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#src/components/basics/Button';
import { Fact } from '#src/components/basics/Fact';
import { Group } from '#src/components/basics/Group';
import { showToast } from '#src/components/basics/Toast';
import { readersOf } from '#src/components/filing/words';
import { Toggle } from '#src/components/inputs/Toggle';
import { ConfirmSheet } from '#src/components/sheets/ConfirmSheet';
import { usePublishDraftsMutation, useWithdrawDocumentsMutation } from '#src/redux/documents/filing';

/** @import { Document } from '#domain/schemas/documents' */

/**
 * Publishes or withdraws the ticked documents in one act. What a sheet asks about stays as it was when it opened.
 * @param {{ ticked: Document[], onDone: () => void }} props
 */
export function TickedActions({ ticked, onDone }) {
  const { t } = useTranslation();
  const [asked, setAsked] = useState(
    /** @type {{ action: 'publish' | 'withdraw', documents: Document[] } | null} */ (null),
  );
  const [notify, setNotify] = useState(true);
  const [publish] = usePublishDraftsMutation();
  const [withdraw] = useWithdrawDocumentsMutation();
  const drafts = ticked.filter(({ isDraft }) => isDraft);
  const isPublishing = asked?.action === 'publish';
  const documentIds = asked?.documents.map(({ id }) => id) ?? [];
  const count = documentIds.length;

  async function confirm() {
    const seen = asked?.documents.map((draft) => pick(draft, 'id', 'audience', 'buildingId', 'lotId'));
    await (isPublishing ? publish({ documentIds, notify, seen }) : withdraw(documentIds)).unwrap();
    showToast(t(isPublishing ? 'filing.published' : 'filing.withdrawn', { count }));
    onDone();
  }

  return (
    <Group isInline gap="s">
      {drafts.length > 0 && (
        <Button
          isCompact
          label={t('filing.publishDrafts', { count: drafts.length })}
          onPress={() => setAsked({ action: 'publish', documents: drafts })}
        />
      )}
      <Button
        isCompact
        variant="quietDanger"
        label={t('filing.withdraw', { count: ticked.length })}
        onPress={() => setAsked({ action: 'withdraw', documents: ticked })}
      />
      <Button isCompact variant="quiet" label={t('filing.untickAll')} onPress={onDone} />
      {asked && (
        <ConfirmSheet
          isOpen
          isDestructive={!isPublishing}
          title={t(isPublishing ? 'filing.publish' : 'filing.withdraw', { count })}
          message={isPublishing ? undefined : t('filing.withdrawMessage')}
          confirmLabel={t(isPublishing ? 'filing.confirmPublish' : 'filing.confirmWithdraw')}
          onConfirm={confirm}
          onClose={() => setAsked(null)}
        >
          {Object.entries(countBy(asked.documents, readersOf)).map(([readers, total]) => (
            <Fact key={readers} label={readers} value={t('filing.count', { count: total })} />
          ))}
          {isPublishing && (
            <Toggle
              label={t('filing.notify')}
              detail={t('filing.deposit.wayHints.notify')}
              value={notify}
              onChange={setNotify}
            />
          )}
        </ConfirmSheet>
      )}
    </Group>
  );
}
