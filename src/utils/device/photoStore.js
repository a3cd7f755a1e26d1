import { Directory, File, Paths } from 'expo-file-system';

// Not the cache, which the system may empty. Drafts hold ids, since this folder's path changes when iOS updates the app.
const folder = () => new Directory(Paths.document, 'draft-photos');
const fileOf = (/** @type {string} */ id) => new File(folder(), `${id}.jpg`);

/** Keeps a picked photo on the device until `forgetPhotos`. @param {string} id @param {string} uri */
export async function keepPhoto(id, uri) {
  folder().create({ idempotent: true });
  await new File(uri).copy(fileOf(id), { overwrite: true });
}

/**
 * @param {string} id
 * @returns {Promise<{ uri: string, blob?: Blob } | null>}
 */
export async function findPhoto(id) {
  const file = fileOf(id);
  return file.exists ? { uri: file.uri } : null;
}

/** @param {string[]} ids */
export async function forgetPhotos(ids) {
  for (const file of ids.map(fileOf)) if (file.exists) file.delete();
}
