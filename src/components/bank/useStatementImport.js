import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IMPORT_LIMITS } from '#domain/property/imports';
import { showToast } from '#src/components/basics/Toast';
import { useImportStatementMutation } from '#src/redux/money/bank';
import { pickFile } from '#src/utils/device/filePicker';
import { watchFileDrops } from '#src/utils/device/input/fileDrop';

/** @import { StatementImported } from '#domain/schemas/money/bankStatements' */
/** @import { StatementUpload } from '#src/redux/money/bank' */
/** @import { PickedFile } from '#src/utils/device/filePicker' */

/** @typedef {ReturnType<typeof useStatementImport>} Upload */
/** @typedef {{ request?: StatementUpload, data?: StatementImported, error?: unknown }} Outcome */

/**
 * Imports the file that staff pick or drop on the page. It goes at once, since no money moves before the review.
 * @param {string | undefined} buildingId
 * @param {(buildingId: string) => void} onReview Called when the file's lines are all one building's.
 */
export function useStatementImport(buildingId, onReview) {
  const { t } = useTranslation();
  const [importStatement, { isLoading }] = useImportStatementMutation();
  const [outcome, setOutcome] = useState(/** @type {Outcome} */ ({}));

  /** @param {StatementUpload} request */
  async function send(request) {
    if (isLoading) return;
    const { data, error } = await importStatement(request);
    const only = data?.imports.length === 1 && data.skippedAccounts.length === 0 ? data.imports[0] : undefined;
    const isPlain = only && only.addedCount > 0 && (!buildingId || only.buildingId === buildingId);
    setOutcome(isPlain ? {} : { request, data, error });
    if (!isPlain) return;
    const known = only.knownCount > 0 && t('bank.outcome.known', { count: only.knownCount });
    showToast([t('bank.outcome.added', { count: only.addedCount }), known].filter(Boolean).join(', '));
    onReview(only.buildingId);
  }

  /** @param {PickedFile} file */
  function start(file) {
    if ((file.size ?? 0) > IMPORT_LIMITS.fileBytes) setOutcome({ error: { code: 'statement_too_large' } });
    else send({ buildingId, file, answers: {} });
  }
  const onDrop = useEffectEvent((/** @type {PickedFile[]} */ files) =>
    files.length === 1 ? start(files[0]) : setOutcome({ error: { code: 'statement_one_file' } }),
  );
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return undefined;
    return watchFileDrops({
      onOver() {},
      onFiles: (files) => onDrop(files),
      onError: (error) => setOutcome({ error }),
    });
  }, [isFocused]);

  return {
    ...outcome,
    isLoading,
    async chooseFile() {
      // No filter: systems disagree on these files' types, and the server judges by content.
      const file = await pickFile().catch((error) => setOutcome({ error }));
      if (file) start(file);
    },
    /** @param {Partial<StatementUpload>} changes */
    sendAgain: (changes) => outcome.request && send({ ...outcome.request, ...changes }),
  };
}
