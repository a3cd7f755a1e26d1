import { getDocumentAsync } from 'expo-document-picker';

/**
 * @typedef {object} PickedFile
 * @property {string} uri
 * @property {string} name
 * @property {string} [mimeType]
 * @property {number} [size]
 * @property {Blob} [blob] The bytes, in a browser. A phone reads them from `uri`.
 */

/**
 * @param {string[]} [types] MIME types; a browser also takes extensions.
 * @returns {Promise<PickedFile | null>}
 */
export async function pickFile(types) {
  const { assets } = await getDocumentAsync({ type: types, base64: false });
  if (!assets) return null;
  const [{ uri, name, mimeType, size, file }] = assets;
  return { uri, name, mimeType, size, blob: file };
}
