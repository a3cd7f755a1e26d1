// A browser gets no push: the server sends e-mail instead.

/** @type {typeof import('./push').readPushState} */
export const readPushState = async () => ({ status: 'unsupported' });

/** @type {typeof import('./push').promptForPush} */
export const promptForPush = async () => false;

/** @type {typeof import('./push').listenToPushes} */
export const listenToPushes = () => () => {};

/** @type {typeof import('./push').forgetPushToken} */
export const forgetPushToken = async () => {};
