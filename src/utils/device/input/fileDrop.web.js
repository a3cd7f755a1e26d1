/** @import { PickedFile } from '#src/utils/device/filePicker' */

/** What Windows and macOS leave in folders. */
const SYSTEM_FILE = /^(\.|~\$|thumbs\.db$|desktop\.ini$)/i;

export const canDropFiles = true;

/** @param {File} blob @param {string} [folder] @returns {PickedFile} */
const picked = (blob, folder) => ({ uri: '', name: blob.name, folder, mimeType: blob.type, size: blob.size, blob });

/**
 * @param {FileSystemEntry} entry
 * @returns {Promise<PickedFile[]>}
 */
async function filesUnder(entry) {
  if (SYSTEM_FILE.test(entry.name)) return [];
  if (entry.isFile) {
    const file = await new Promise((ok, fail) => /** @type {FileSystemFileEntry} */ (entry).file(ok, fail));
    return [picked(file, entry.fullPath.slice(0, -entry.name.length))];
  }
  const reader = /** @type {FileSystemDirectoryEntry} */ (entry).createReader();
  const files = [];
  for (;;) {
    // Chromium gives a hundred at a time.
    /** @type {FileSystemEntry[]} */
    const entries = await new Promise((ok, fail) => reader.readEntries(ok, fail));
    if (entries.length === 0) return files;
    files.push(...(await Promise.all(entries.map(filesUnder))).flat());
  }
}

/** Items can only be read during the event, so nothing is awaited before. @param {DataTransferItem} item */
function filesOf(item) {
  const entry = item.webkitGetAsEntry();
  if (entry?.isDirectory) return filesUnder(entry);
  const file = item.getAsFile();
  return file ? [picked(file)] : [];
}

/** @param {import('./fileDrop').DropHandlers} handlers */
export function watchFileDrops({ onOver, onFiles, onError }) {
  const watching = new AbortController();
  /** @param {'dragover' | 'dragleave' | 'drop'} type @param {(event: DragEvent) => unknown} act */
  const on = (type, act) =>
    window.addEventListener(
      type,
      (event) => {
        if (!event.dataTransfer?.types.includes('Files')) return;
        // The browser would otherwise leave the portal to show the file.
        event.preventDefault();
        act(event);
      },
      { signal: watching.signal },
    );
  on('dragover', () => onOver(true));
  on('dragleave', ({ relatedTarget }) => relatedTarget || onOver(false));
  on('drop', ({ dataTransfer }) => {
    onOver(false);
    Promise.all([...(dataTransfer?.items ?? [])].map(filesOf)).then((found) => onFiles(found.flat()), onError);
  });
  return () => watching.abort();
}
