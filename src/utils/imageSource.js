import { getAuthHeaders } from './keychain';
import { getServerUrl } from './server';

/**
 * An Image's `source` for a picture that the API serves to signed-in users only.
 * @param {string} path
 */
export const imageSource = (path) => ({ uri: getServerUrl() + path, headers: getAuthHeaders() });
