import { createPrivateKey } from 'node:crypto';
import { isEmail } from '#domain/email.js';

/** @import { SettingsReader } from './settingsReader.js' */

const APPLE_ISSUER = /^https:\/\/appleid\.apple\.com(\/|$)/;
const SHORTEST_WEBHOOK_TOKEN = 16;

/** @param {string} text */
function isPrivateKey(text) {
  try {
    return Boolean(createPrivateKey(text));
  } catch {
    return false;
  }
}

/**
 * @param {SettingsReader} read
 * @param {string} prefix
 */
function readAppleKey(read, prefix) {
  const name = `${prefix}_PRIVATE_KEY`;
  const privateKey = read.textOrFile(name, '-----BEGIN', 'the .p8 key from Apple').replaceAll('\\n', '\n');
  read.check(name, isPrivateKey(privateKey), 'is not a private key in PEM form.');
  return {
    teamId: read.required(`${prefix}_TEAM_ID`, 'the Apple developer team’s id'),
    keyId: read.required(`${prefix}_KEY_ID`, 'the id of the key from Apple'),
    privateKey,
  };
}

/** @param {SettingsReader} read */
export function readOpenId(read) {
  if (!read.hasAny('OIDC_PROVIDERS') && read.hasAny('SMTP_URL')) return [];
  read.required('OIDC_PROVIDERS', 'a sign-in provider such as "google", or else SMTP_URL for codes (docs/services.md)');
  const ids = [...new Set(read.list('OIDC_PROVIDERS').map((id) => id.toLowerCase()))];
  const areIdsPlain = ids.length > 0 && ids.every((id) => /^[a-z][a-z\d_]{0,29}$/.test(id));
  read.check('OIDC_PROVIDERS', areIdsPlain, 'must list short names of letters and digits, separated by commas.');

  return (areIdsPlain ? ids : []).map((id) => {
    const prefix = `OIDC_${id.toUpperCase()}`;
    const issuer = read.requiredSecureUrl(`${prefix}_ISSUER`, 'the provider’s issuer address');
    const isApple = APPLE_ISSUER.test(issuer);
    return {
      id,
      label: read.optional(`${prefix}_LABEL`) ?? id[0].toUpperCase() + id.slice(1),
      issuer,
      clientId: read.required(`${prefix}_CLIENT_ID`, 'the client id from the provider'),
      clientSecret: isApple ? null : read.required(`${prefix}_CLIENT_SECRET`, 'the client secret from the provider'),
      apple: isApple ? readAppleKey(read, prefix) : null,
    };
  });
}

/** @param {SettingsReader} read */
export function readMail(read) {
  if (!read.hasAny('SMTP_URL', 'MAIL_FROM')) return null;
  read.required('SMTP_URL', 'the mail server, such as smtps://user:password@mail.example.com');
  const from = read.required('MAIL_FROM', 'the sender of the portal’s e-mails');
  const address = /<([^<>]*)>$/.exec(from)?.[1].trim() ?? from;
  read.check('MAIL_FROM', isEmail(address), 'must be an e-mail, or Name <e-mail>.');
  return { url: read.url('SMTP_URL', ['smtp', 'smtps']) ?? '', from, address };
}

/** @param {SettingsReader} read */
export function readStripe(read) {
  if (!read.hasAny('STRIPE_SECRET_KEY', 'STRIPE_PUBLISHABLE_KEY', 'STRIPE_WEBHOOK_SECRET')) return null;
  const secretKey = read.required('STRIPE_SECRET_KEY', 'Stripe’s secret key');
  const publishableKey = read.required('STRIPE_PUBLISHABLE_KEY', 'Stripe’s publishable key');
  const webhookSecret = read.required('STRIPE_WEBHOOK_SECRET', 'without it, no payment can be confirmed');
  read.check('STRIPE_SECRET_KEY', /^[sr]k_/.test(secretKey), 'must start with sk_ or rk_.');
  // The publishable key is sent to every browser, so a secret key put there by mistake would be too.
  read.check('STRIPE_PUBLISHABLE_KEY', publishableKey.startsWith('pk_'), 'must start with pk_.');
  read.check('STRIPE_WEBHOOK_SECRET', webhookSecret.startsWith('whsec_'), 'must start with whsec_.');
  const connectWebhookSecret = read.optional('STRIPE_CONNECT_WEBHOOK_SECRET') ?? null;
  read.check(
    'STRIPE_CONNECT_WEBHOOK_SECRET',
    connectWebhookSecret?.startsWith('whsec_') ?? true,
    'must start with whsec_.',
  );
  const isSameMode = !secretKey || secretKey.includes('_live_') === publishableKey.includes('_live_');
  read.check('STRIPE_PUBLISHABLE_KEY', isSameMode, 'and STRIPE_SECRET_KEY must both be live keys or both test keys.');
  return { secretKey, publishableKey, webhookSecret, connectWebhookSecret, apiUrl: read.secureUrl('STRIPE_API_URL') };
}

/** @param {SettingsReader} read */
export function readChat(read) {
  if (!read.hasAny('CHAT_URL', 'CHAT_USER_ID', 'CHAT_TOKEN', 'CHAT_TOKEN_SECRET', 'CHAT_WEBHOOK_TOKEN')) return null;
  const chat = {
    url: read.requiredSecureUrl('CHAT_URL', 'the Rocket.Chat workspace’s address').replace(/\/$/, ''),
    userId: read.required('CHAT_USER_ID', 'the id of the portal’s Rocket.Chat account'),
    token: read.required('CHAT_TOKEN', 'that account’s personal access token'),
    tokenSecret: read.required('CHAT_TOKEN_SECRET', 'the workspace’s CREATE_TOKENS_FOR_USERS_SECRET'),
    webhookToken: read.required('CHAT_WEBHOOK_TOKEN', 'a long random text that proves where a webhook comes from'),
  };
  const isLongEnough = chat.webhookToken.length >= SHORTEST_WEBHOOK_TOKEN;
  read.check('CHAT_WEBHOOK_TOKEN', isLongEnough, `must have at least ${SHORTEST_WEBHOOK_TOKEN} characters.`);
  return chat;
}

/**
 * @param {string} json
 * @returns {{ project_id: string, client_email: string, private_key: string, token_uri: string } | undefined}
 */
function parseServiceAccount(json) {
  try {
    const account = JSON.parse(json);
    const isWhole = account.project_id && account.client_email && URL.canParse(account.token_uri);
    return isWhole && isPrivateKey(account.private_key) ? account : undefined;
  } catch {
    return undefined;
  }
}

/** @param {SettingsReader} read */
export function readPush(read) {
  const name = 'FCM_SERVICE_ACCOUNT';
  if (!read.hasAny(name)) return null;
  const serviceAccount = parseServiceAccount(read.textOrFile(name, '{', 'a Firebase service account’s JSON'));
  read.check(
    name,
    serviceAccount,
    'must hold project_id, client_email, private_key and token_uri, as Firebase gives it.',
  );
  const apiUrl = read.secureUrl('FCM_API_URL') ?? 'https://fcm.googleapis.com';
  return serviceAccount ? { serviceAccount, apiUrl } : null;
}

/** @param {SettingsReader} read */
export function readS3(read, prefix = 'S3') {
  if (!read.hasAny(`${prefix}_BUCKET`, `${prefix}_ENDPOINT`, `${prefix}_ACCESS_KEY_ID`, `${prefix}_SECRET_ACCESS_KEY`))
    return null;
  const endpoint = read.url(`${prefix}_ENDPOINT`, ['https', 'http']);
  return {
    endpoint,
    region: read.hasAny(`${prefix}_ENDPOINT`)
      ? (read.optional(`${prefix}_REGION`) ?? 'us-east-1')
      : read.required(`${prefix}_REGION`, `the bucket’s AWS region, unless ${prefix}_ENDPOINT names another service`),
    bucket: read.required(`${prefix}_BUCKET`, 'a private bucket for this portal alone'),
    accessKeyId: read.required(`${prefix}_ACCESS_KEY_ID`, 'the access key’s id'),
    secretAccessKey: read.required(`${prefix}_SECRET_ACCESS_KEY`, 'the access key’s secret'),
  };
}
