import { getAuthHeaders } from './keychain';
import { getServerUrl } from './runtime/server';

/**
 * An Image's `source` for a picture that the API serves to signed-in users only. It is a list because Android drops
 * the headers of a lone source.
 * @param {string} path
 * @returns {import('react-native').ImageSourcePropType}
 */
export const imageSource = (path) => [{ uri: getServerUrl() + path, headers: getAuthHeaders() }];
