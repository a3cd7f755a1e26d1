import { createStore, delMany, get, set } from 'idb-keyval';

const store = createStore('copro-draft-photos', 'photos');

/** @type {Map<string, string>} */
const uriById = new Map();

/** @type {typeof import('./photoStore').keepPhoto} */
export async function keepPhoto(id, uri) {
  // Safari's private windows refuse to store a Blob.
  await set(id, await (await fetch(uri)).arrayBuffer(), store);
}

/** @type {typeof import('./photoStore').findPhoto} */
export async function findPhoto(id) {
  const content = await get(id, store);
  if (!content) return null;
  const blob = new Blob([content], { type: 'image/jpeg' });
  const uri = uriById.get(id) ?? URL.createObjectURL(blob);
  uriById.set(id, uri);
  return { uri, blob };
}

/** @type {typeof import('./photoStore').forgetPhotos} */
export async function forgetPhotos(ids) {
  if (ids.length === 0) return;
  for (const id of ids) {
    URL.revokeObjectURL(uriById.get(id) ?? '');
    uriById.delete(id);
  }
  await delMany(ids, store);
}
