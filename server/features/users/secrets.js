import { hash, randomBytes } from 'node:crypto';

export const createSecret = () => randomBytes(32).toString('base64url');

/**
 * What is stored in a secret's place. It is also PKCE's S256 challenge of a verifier.
 * @param {string} secret
 */
export const hashSecret = (secret) => hash('sha256', secret, 'base64url');
