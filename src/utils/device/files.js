import { Platform, Share } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { newId } from '#src/utils/ids';
import { getAuthHeaders } from './keychain';

/**
 * @typedef {(fraction: number) => void} OnProgress
 * @typedef {{ file: import('./filePicker').PickedFile, fields?: Record<string, string>, onProgress?: OnProgress, timeoutMs?: number }} Upload
 * @typedef {{ fileName: string, isOverSheet?: boolean, isLarge?: boolean, onProgress?: OnProgress }} Download
 * @typedef {{ status: number, text: string }} Reply A transfer that gets no reply rejects.
 */

const TRANSFER_TIMEOUT_MS = 10 * 60_000;
const LARGE_TIMEOUT_MS = 120 * 60_000;

const downloadsFolder = () => `${BlobUtil.fs.dirs.CacheDir}/downloads`;

/** @param {OnProgress | undefined} onProgress */
const reportTo = (onProgress) => (/** @type {number | string} */ done, /** @type {number | string} */ total) =>
  Number(total) > 0 && onProgress?.(Number(done) / Number(total));

/**
 * Sends a multipart form. The fields go first, so that the server has them when the file starts.
 * @param {string} url
 * @param {'POST' | 'PUT'} method
 * @param {Upload} upload
 * @returns {Promise<Reply>}
 */
export async function uploadFile(url, method, { file, fields = {}, onProgress, timeoutMs = TRANSFER_TIMEOUT_MS }) {
  const parts = [
    ...Object.entries(fields).map(([name, data]) => ({ name, data })),
    {
      name: 'file',
      // The library writes the name into a header as it is.
      filename: file.name.replace(/["\\\r\n]/g, '_'),
      type: file.mimeType ?? 'application/octet-stream',
      data: BlobUtil.wrap(decodeURIComponent(file.uri.replace(/^file:\/\//, ''))),
    },
  ];
  const response = await BlobUtil.config({ timeout: timeoutMs })
    .fetch(method, url, { ...getAuthHeaders(), 'Content-Type': 'multipart/form-data' }, parts)
    .uploadProgress(reportTo(onProgress));
  return { status: response.info().status, text: await response.text() };
}

/** @param {string} path @param {{ mimeType: string, isOverSheet?: boolean }} options */
function openInViewer(path, { mimeType, isOverSheet }) {
  if (Platform.OS !== 'ios') return BlobUtil.android.actionViewIntent(path, mimeType);
  // The library presents its preview from the root view controller, which can present nothing while a sheet is up.
  return isOverSheet
    ? Share.share({ url: `file://${path.split('/').map(encodeURIComponent).join('/')}` })
    : BlobUtil.ios.openDocument(path);
}

/**
 * Downloads a file into the app's private cache, and opens it in the system's viewer.
 * @param {string} url
 * @param {Download} download
 * @returns {Promise<Reply>}
 */
export async function downloadFile(url, { fileName, isOverSheet, isLarge, onProgress }) {
  const timeout = isLarge ? LARGE_TIMEOUT_MS : TRANSFER_TIMEOUT_MS;
  const path = `${downloadsFolder()}/${newId()}/${fileName.replace(/[/\\:]/g, '-')}`;
  const transfer = BlobUtil.config({ path, timeout })
    .fetch('GET', url, getAuthHeaders())
    .progress(reportTo(onProgress));
  // On Android, the library's own limit covers connecting but not reading.
  const deadline = setTimeout(() => transfer.cancel(), timeout);
  const response = await transfer.finally(() => clearTimeout(deadline));
  const { status, headers } = response.info();
  if (status !== 200) return { status, text: await BlobUtil.fs.readFile(path, 'utf8') };

  const [mimeType] = String(new Headers(headers).get('content-type')).split(';');
  try {
    await openInViewer(path, { mimeType, isOverSheet });
  } catch {
    throw { code: 'cannot_open_file' };
  }
  return { status, text: '' };
}

export async function clearDownloads() {
  if (await BlobUtil.fs.exists(downloadsFolder())) await BlobUtil.fs.unlink(downloadsFolder());
}
