import { createHash } from 'node:crypto';

/** Accounts are known by their issuer, so it must not change with the port that the stand-in gets at each start. */
export const DEMO_ISSUER = 'https://sign-in.demo.invalid';

/**
 * The stand-in's lasting, opaque name for whoever owns an address.
 * @param {string} email
 */
export const subjectOf = (email) => createHash('sha256').update(email.trim().toLowerCase()).digest('hex').slice(0, 32);
