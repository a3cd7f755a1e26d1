import { Readable } from 'node:stream';
import { createTransport } from 'nodemailer';
import { parseConnectionUrl } from 'nodemailer/lib/shared';
import SMTPConnection from 'nodemailer/lib/smtp-connection';

/**
 * @typedef {ReturnType<typeof createMail>} Mail
 *
 * @typedef {object} Message
 * @property {string} id The same at each retry, so that a mailbox can drop a copy, and never that of another message.
 * @property {string} to
 * @property {string} subject
 * @property {string} text
 * @property {{ filename: string, content: Buffer }[]} [attachments]
 *
 * @typedef {{ code?: string, command?: string, response?: string, responseCode?: number }} SmtpError
 */

export const CONNECT_TIMEOUT_MS = 15_000;
/** RFC 5321, 4.5.3.2. A sender that hangs up sooner on a slow server delivers the message twice. */
const SMTP_TIMEOUTS = { greetingTimeout: 5 * 60_000, socketTimeout: 10 * 60_000 };
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];
/** In a domain that is nobody's, so that a server must be willing to relay. */
const OUTSIDE_ADDRESS = 'copro-doctor@example.com';

/** RFC 3463 and 7505: no such mailbox or domain, bad syntax, moved, takes no mail, disabled. */
const BAD_ADDRESS_STATUS = /^5\d\d[ -]5\.(1\.([1236]|10)|2\.1)\b/;
const BAD_ADDRESS_CODES = [501, 550, 551, 553];
/** Servers give those same codes when they refuse the sender, or to relay. */
const OTHER_CAUSE =
  /\b5\.(7\.\d|1\.[78]|2\.2)|relay|rcpthosts|auth|sender|spam|block|blacklist|polic|quota|limit|too many/i;

/**
 * In doubt it is not: a message that is retried is shown to staff, and one that is given up is lost.
 * @param {SmtpError} error
 */
function isAddressRefused({ command, response = '', responseCode = 0 }) {
  if (command !== 'RCPT TO') return false;
  const words = response.split(/\s+/).filter((word) => !word.includes('@'));
  return (
    BAD_ADDRESS_STATUS.test(response) ||
    (BAD_ADDRESS_CODES.includes(responseCode) && !OTHER_CAUSE.test(words.join(' ')))
  );
}

/**
 * SMTP replies quote the recipient, and errors end up in logs and failed jobs, so only their codes are kept.
 * @param {SmtpError} error
 */
const codesOf = ({ code, responseCode, response }) =>
  [code, responseCode, response?.match(/^\d{3}[ -]([45]\.\d+\.\d+)/)?.[1]].filter(Boolean).join(' ');

/**
 * Signs in and offers a message, then hangs up when asked for its content, so that nothing is sent.
 * @param {SMTPConnection.Options & { auth?: SMTPConnection.AuthenticationType }} options
 * @param {{ from: string, to: string }} envelope
 */
function offerMessage(options, envelope) {
  const connection = new SMTPConnection(options);
  return new Promise((resolve, reject) => {
    const offer = () => connection.send(envelope, new Readable({ read: resolve }), reject);
    connection.on('error', reject);
    connection.connect((error) => {
      if (error) reject(error);
      else if (!options.auth || !connection.allowsAuth) offer();
      else connection.login(options.auth, (refusal) => (refusal ? reject(refusal) : offer()));
    });
  }).finally(() => connection.close());
}

/** @param {{ url: string, from: string, address: string }} settings `address` is the one in `from`. */
export function createMail({ url, from, address }) {
  const { hostname, host, password } = new URL(url);
  const options = {
    // A password never crosses a network in the clear.
    requireTLS: password !== '' && !LOOPBACK_HOSTS.includes(hostname),
    dnsTimeout: CONNECT_TIMEOUT_MS,
    connectionTimeout: CONNECT_TIMEOUT_MS,
    ...SMTP_TIMEOUTS,
  };
  const transport = createTransport({ url, ...options });

  return {
    /**
     * Rejects when the message should be tried again.
     * @param {Message} message
     * @returns {Promise<'sent' | 'addressRefused'>} Sending to a refused address again is of no use.
     */
    async send({ id, to, ...content }) {
      try {
        await transport.sendMail({
          ...content,
          from,
          // As an object, the address is never read as a list of several.
          to: { name: '', address: to },
          messageId: `<${id}@${address.split('@')[1]}>`,
          headers: { 'Auto-Submitted': 'auto-generated' },
        });
        return 'sent';
      } catch (error) {
        if (isAddressRefused(Object(error))) return 'addressRefused';
        throw new Error(`The mail server did not take the message (${codesOf(Object(error))}).`);
      }
    },

    async check() {
      const impatient = { greetingTimeout: CONNECT_TIMEOUT_MS, socketTimeout: CONNECT_TIMEOUT_MS };
      const envelope = { from: address, to: OUTSIDE_ADDRESS };
      await offerMessage({ ...options, ...parseConnectionUrl(url), ...impatient }, envelope).catch((error) => {
        if (isAddressRefused(error)) return;
        if (error.code === 'EENVELOPE') {
          // A server that looks the made-up domain up may put it off, which says nothing of real ones.
          if (/^4\d\d[ -]4\.1\.[12]\b/.test(error.response)) return;
          throw new Error(
            `The mail server at ${host} will not carry the portal’s mail (${error.response}). Check MAIL_FROM, and the user and password in SMTP_URL.`,
          );
        }
        const part = error.code === 'EAUTH' ? 'the user and password' : 'the host, port and scheme';
        throw new Error(`The mail server at ${host} cannot be used (${error.message}). Check ${part} in SMTP_URL.`);
      });
    },
  };
}
