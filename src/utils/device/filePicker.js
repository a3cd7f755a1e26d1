import { getDocumentAsync } from 'expo-document-picker';

/**
 * @typedef {object} PickedFile
 * @property {string} uri
 * @property {string} name
 * @property {string} [folder] Its path inside a folder that was dropped.
 * @property {string} [mimeType]
 * @property {number} [size]
 * @property {Blob} [blob] The bytes, in a browser. A phone reads them from `uri`.
 */

/**
 * @param {string[] | undefined} types MIME types; a browser also takes extensions.
 * @returns {Promise<PickedFile[]>}
 */
export async function pickFiles(types, multiple = true) {
  const { assets } = await getDocumentAsync({ type: types, base64: false, multiple });
  return (assets ?? []).map(({ uri, name, mimeType, size, file }) => ({ uri, name, mimeType, size, blob: file }));
}

/**
 * @param {string[]} [types]
 * @returns {Promise<PickedFile | null>}
 */
export const pickFile = async (types) => (await pickFiles(types, false))[0] ?? null;
