export class MissingFileError extends Error {
  /** @param {string} key */
  constructor(key) {
    super(`The stored file ${key} is missing.`);
  }
}

export class StorageFullError extends Error {
  /** @param {unknown} cause */
  constructor(cause) {
    super('The file storage is full.', { cause });
  }
}
