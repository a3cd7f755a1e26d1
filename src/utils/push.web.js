// A browser gets no push: the server sends e-mail instead.

/** @type {typeof import('./push').connectPush} */
export const connectPush = async () => ({ status: 'unsupported' });

/** @type {typeof import('./push').askForPush} */
export const askForPush = async () => {};

/** @type {typeof import('./push').listenToPushes} */
export const listenToPushes = () => () => {};

/** @type {typeof import('./push').forgetPushToken} */
export const forgetPushToken = async () => {};
