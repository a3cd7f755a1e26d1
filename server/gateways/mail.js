import { createTransport } from 'nodemailer';

/** @typedef {ReturnType<typeof createMail>} Mail */

const TIMEOUT_MS = 15_000;
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

/**
 * SMTP replies quote the recipient, and errors end up in logs and failed jobs, so only their codes are kept.
 * @param {{ code?: string, responseCode?: number }} error
 */
const codesOf = ({ code, responseCode }) => [code, responseCode].filter(Boolean).join(' ');

/** @param {{ url: string, from: string }} settings */
export function createMail({ url, from }) {
  const { hostname, host, password } = new URL(url);
  const transport = createTransport({
    url,
    // A password never crosses a network in the clear.
    requireTLS: password !== '' && !LOOPBACK_HOSTS.includes(hostname),
    dnsTimeout: TIMEOUT_MS,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });

  return {
    /**
     * Rejects if the message was not taken. The error's `isPermanent` says that the recipient is refused for good.
     * @param {{ to: string, subject: string, text: string }} message
     */
    async send({ to, subject, text }) {
      // As an object, the address is never read as a list of several.
      const message = { from, to: { name: '', address: to }, subject, text };
      await transport.sendMail({ ...message, headers: { 'Auto-Submitted': 'auto-generated' } }).catch((error) => {
        const isPermanent = error.command === 'RCPT TO' && error.responseCode >= 500;
        throw Object.assign(new Error(`The mail server did not take the message (${codesOf(error)}).`), {
          isPermanent,
        });
      });
    },

    async check() {
      await transport.verify().catch((error) => {
        const part = error.code === 'EAUTH' ? 'the user and password' : 'the host, port and scheme';
        throw new Error(`The mail server at ${host} cannot be used (${error.message}). Check ${part} in SMTP_URL.`);
      });
    },
  };
}
