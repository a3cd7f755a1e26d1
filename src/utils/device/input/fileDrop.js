/**
 * @typedef {object} DropHandlers
 * @property {(isOver: boolean) => void} onOver
 * @property {(files: import('#src/utils/device/filePicker').PickedFile[]) => void} onFiles A folder gives all that it holds.
 * @property {(error: unknown) => void} onError
 */

export const canDropFiles = /** @type {boolean} */ (false);

/**
 * Takes the files that are dropped anywhere in the window, until the function that it returns is called.
 * @type {(handlers: DropHandlers) => () => void}
 */
export const watchFileDrops = () => () => {};
