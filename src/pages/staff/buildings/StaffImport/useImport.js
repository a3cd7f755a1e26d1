import { useRef, useState } from 'react';
import { IMPORT_LIMITS } from '#domain/property/imports';
import { usePreviewImportMutation } from '#src/redux/buildings/imports';
import { pickFile } from '#src/utils/device/filePicker';

/** @import { ImportOptions, ImportPreview } from '#domain/schemas/imports' */
/** @import { PickedFile } from '#src/utils/device/filePicker' */

/** @typedef {{ file: PickedFile, options: ImportOptions, preview: ImportPreview }} Draft */
/** @typedef {{ draft: Draft, disabled: boolean, onCorrect: (changes: ImportOptions) => void }} DraftProps */

/**
 * A file, staff's corrections and the preview that they gave. The three change together, so what gets imported is
 * always what is on screen.
 * @param {string} buildingId
 * @param {ImportOptions['kind']} kind
 */
export function useImport(buildingId, kind) {
  const [requestPreview, { isLoading }] = usePreviewImportMutation();
  const [draft, setDraft] = useState(/** @type {Draft | null} */ (null));
  const [error, setError] = useState(/** @type {unknown} */ (null));
  const latest = useRef(0);

  /**
   * @param {PickedFile} file
   * @param {ImportOptions} options
   */
  async function show(file, options) {
    latest.current += 1;
    const turn = latest.current;
    const outcome = await requestPreview({ buildingId, file, options });
    if (turn !== latest.current) return;
    setError(outcome.error);
    if (outcome.data) setDraft({ file, options, preview: outcome.data });
  }

  async function chooseFile() {
    // No filter: systems disagree on a CSV's type, and the server judges by content.
    const file = await pickFile().catch(setError);
    if (!file) return;
    setDraft(null);
    if ((file.size ?? 0) > IMPORT_LIMITS.fileBytes) setError({ code: 'import_too_large' });
    else await show(file, { kind });
  }

  const correct = (/** @type {ImportOptions} */ changes) => draft && show(draft.file, { ...draft.options, ...changes });
  const discard = () => setDraft(null);
  return { draft, error, isLoading, chooseFile, correct, discard };
}
