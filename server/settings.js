import { isIP } from 'node:net';
import { resolve } from 'node:path';
import { isEmail, normalizeEmail } from '#domain/email.js';
import { formatPhone, parsePhone } from '#domain/phone.js';
import { readChat, readMail, readOpenId, readPush, readS3, readStripe } from './serviceSettings.js';
import { createSettingsReader } from './settingsReader.js';

/** @import { Environment, SettingsReader } from './settingsReader.js' */

/**
 * @typedef {ReturnType<typeof readSettings>} Settings
 * @typedef {ReturnType<typeof readDataSettings>} DataSettings
 * @typedef {NonNullable<ReturnType<typeof readS3>>} S3Settings
 */

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'];
const NAMED_NETWORKS = ['loopback', 'linklocal', 'uniquelocal'];

/** @param {SettingsReader} read */
function readPublicUrl(read) {
  const value = read.requiredSecureUrl(
    'PUBLIC_URL',
    'the address that people open, such as https://portal.example.com',
  );
  if (!value) return '';
  const { origin, href } = new URL(value);
  read.check('PUBLIC_URL', href === `${origin}/`, 'must have no path: the portal needs a host name of its own.');
  return origin;
}

/** @param {SettingsReader} read */
function readPort(read) {
  const port = read.optional('PORT') ?? '3000';
  read.check('PORT', /^\d+$/.test(port) && Number(port) <= 65_535, 'must be a number from 0 to 65535.');
  return Number(port);
}

/** @param {string} network */
function isNetwork(network) {
  const [, address = '', bits] = /^([^/]+)(?:\/([1-9]\d*))?$/.exec(network) ?? [];
  const version = isIP(address);
  return NAMED_NETWORKS.includes(network) || (version > 0 && Number(bits ?? 1) <= (version === 4 ? 32 : 128));
}

/**
 * There is no "trust everyone": any caller could then pick its own address and escape the rate limits.
 * @param {SettingsReader} read
 */
function readTrustProxy(read) {
  const proxies = read.list('TRUST_PROXY');
  read.check('TRUST_PROXY', proxies.every(isNetwork), 'must list the proxy’s addresses or ranges, or "loopback".');
  return proxies.length > 0 && proxies;
}

/**
 * How someone with no account reaches the firm. Invitees already know the address that mail comes from.
 * @param {SettingsReader} read
 * @param {{ address: string } | null} mail
 */
function readFirmContact(read, mail) {
  const [phone, email] = [read.optional('FIRM_PHONE'), read.optional('FIRM_EMAIL')];
  const number = phone && parsePhone(phone);
  read.check('FIRM_PHONE', !phone || number, 'must be a phone number, such as 01 99 00 12 34.');
  read.check('FIRM_EMAIL', !email || isEmail(email), 'must be an e-mail address.');
  return { phone: number && formatPhone(number), email: email ?? mail?.address ?? null };
}

/** @param {SettingsReader} read */
function readData(read) {
  const logLevel = read.optional('LOG_LEVEL') ?? 'info';
  read.check('LOG_LEVEL', LOG_LEVELS.includes(logLevel), `must be one of ${LOG_LEVELS.join(', ')}.`);
  return {
    dataDir: resolve(read.optional('COPRO_DATA') ?? 'data'),
    databaseUrl: read.url('DATABASE_URL', ['postgres', 'postgresql']),
    s3: readS3(read),
    logLevel,
  };
}

/** @param {SettingsReader} read */
function readBackups(read) {
  const nightly = read.optional('NIGHTLY_BACKUPS') ?? 'on';
  const backupS3 = readS3(read, 'BACKUP_S3');
  read.check('NIGHTLY_BACKUPS', ['on', 'off'].includes(nightly), 'must be on or off.');
  read.check('NIGHTLY_BACKUPS', nightly !== 'off' || !backupS3, 'is off, so BACKUP_S3_BUCKET would get nothing.');
  return { wantsNightlyBackups: nightly === 'on', backupS3 };
}

/**
 * Where the data is, which is all that a backup or a restore needs to know.
 * @param {Environment} env
 */
export function readDataSettings(env) {
  const read = createSettingsReader(env);
  const settings = readData(read);
  read.throwProblems();
  return settings;
}

/**
 * What `copro setup-chat` needs.
 * @param {Environment} env
 */
export function readChatSettings(env) {
  const read = createSettingsReader(env);
  const settings = { publicUrl: readPublicUrl(read), chat: readChat(read) };
  read.throwProblems();
  return settings;
}

/**
 * Throws one error naming every missing or wrong variable. A service with none of its variables set is `null`.
 * @param {Environment} env
 * @param {{ isDemo?: boolean }} [options]
 */
export function readSettings(env, { isDemo = false } = {}) {
  const read = createSettingsReader(env, { allowsHttp: isDemo });
  const staffEmails = read.list('STAFF_EMAILS').map(normalizeEmail);
  read.check('STAFF_EMAILS', staffEmails.every(isEmail), 'must list e-mail addresses, separated by commas.');

  const settings = {
    isDemo,
    publicUrl: readPublicUrl(read),
    host: read.optional('HOST') ?? '127.0.0.1',
    port: readPort(read),
    trustProxy: readTrustProxy(read),
    firmName: read.optional('FIRM_NAME') ?? 'Espace copropriétaires',
    staffEmails,
    ...readData(read),
    ...readBackups(read),
    openId: readOpenId(read),
    mail: readMail(read),
    stripe: readStripe(read),
    chat: readChat(read),
    push: readPush(read),
  };
  const firmContact = readFirmContact(read, settings.mail);
  read.throwProblems();
  return { ...settings, firmContact };
}
