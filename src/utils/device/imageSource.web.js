/**
 * A browser sends the session's cookie by itself.
 * @type {typeof import('./imageSource').imageSource}
 */
export const imageSource = (path) => ({ uri: path });
