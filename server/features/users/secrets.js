import { hash, randomBytes } from 'node:crypto';
import { normalizeEmail } from '#domain/email.js';

export const createSecret = () => randomBytes(32).toString('base64url');

/**
 * What is stored in a secret's place. It is also PKCE's S256 challenge of a verifier.
 * @param {string} secret
 */
export const hashSecret = (secret) => hash('sha256', secret, 'base64url');

/**
 * Recognises an address that is not to be kept.
 * @param {string} email
 */
export const hashEmail = (email) => hashSecret(normalizeEmail(email));
