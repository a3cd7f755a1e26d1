/** @import { Download, OnProgress, Reply, Upload } from './files' */

const TRANSFER_TIMEOUT_MS = 10 * 60_000;
const KEEP_OBJECT_URL_MS = 60_000;

/**
 * `fetch` cannot report an upload's progress.
 * @param {string} url
 * @param {{ method: string, body?: FormData, onProgress?: OnProgress, timeoutMs?: number }} request
 * @returns {Promise<{ status: number, blob: Blob }>}
 */
function transfer(url, { method, body, onProgress, timeoutMs = TRANSFER_TIMEOUT_MS }) {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open(method, url);
    request.responseType = 'blob';
    request.timeout = timeoutMs;
    (body ? request.upload : request).onprogress = ({ loaded, total }) => total > 0 && onProgress?.(loaded / total);
    request.onload = () => resolve({ status: request.status, blob: request.response });
    request.onerror = request.ontimeout = () => reject(new Error('The transfer got no reply.'));
    request.send(body);
  });
}

/**
 * @param {string} url
 * @param {'POST' | 'PUT'} method
 * @param {Upload} upload
 * @returns {Promise<Reply>}
 */
export async function uploadFile(url, method, { file, fields = {}, onProgress, timeoutMs }) {
  const body = new FormData();
  for (const [name, value] of Object.entries(fields)) body.append(name, value);
  body.append('file', /** @type {Blob} */ (file.blob), file.name);
  const { status, blob } = await transfer(url, { method, body, onProgress, timeoutMs });
  return { status, text: await blob.text() };
}

/**
 * Hands the file to the browser's downloads.
 * @param {string} url
 * @param {Download} download
 * @returns {Promise<Reply>}
 */
export async function downloadFile(url, { fileName, isLarge, onProgress }) {
  const save = (/** @type {string} */ href) =>
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
  if (isLarge) {
    // The browser then writes it to disk as it comes, and reports on it.
    save(url);
    return { status: 200, text: '' };
  }
  const { status, blob } = await transfer(url, { method: 'GET', onProgress });
  if (status !== 200) return { status, text: await blob.text() };

  const href = URL.createObjectURL(blob);
  save(href);
  setTimeout(() => URL.revokeObjectURL(href), KEEP_OBJECT_URL_MS);
  return { status, text: '' };
}

/** What a browser has saved belongs to its user. */
export const clearDownloads = async () => {};
