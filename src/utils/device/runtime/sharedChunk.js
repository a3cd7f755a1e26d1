/** A phone's bundle is one file, with nothing more to fetch. */
export const loadSharedChunk = async () => {};
