import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { HTML, languageOf } from '#demo/standIns/demoPage.js';
import { LOOPBACK, createStandInServer } from '#demo/standIns/standInServer.js';
import { mailboxPage } from './page.js';

/** @import { AddressInfo } from 'node:net' */
/** @import { StandInOptions } from '#demo/standIns/standInServer.js' */

/** @typedef {{ messageId: string, to: string, from: string, subject: string, text: string, receivedAt: string }} ReceivedMail */

const KEPT_MESSAGES = 1000;

/** smtp-server greets after 100 ms, to catch spammers, and has no option against it. Every message would wait. */
class PromptSmtpServer extends SMTPServer {
  /** @type {SMTPServer['connect']} */
  connect(socket, options) {
    super.connect(socket, options);
    const connection = [...this.connections][this.connections.size - 1];
    connection.connectionReady();
    connection.connectionReady = () => {};
  }
}

/**
 * An SMTP server that keeps what it receives, and a web page to read it.
 * @param {StandInOptions} options
 */
export async function startMailStandIn(options) {
  const initialState = { messages: /** @type {ReceivedMail[]} */ ([]) };
  const web = createStandInServer({ ...options, name: 'mail', initialState });
  const { messages } = web.state;
  web.app.get('/', (request, reply) => reply.type(HTML).send(mailboxPage(languageOf(request.headers), messages)));

  /** @type {{ code: number, text?: string } | null} */
  let refusal = null;
  /** @type {() => unknown} */
  let beforeAcknowledging = () => undefined;
  let isDown = false;
  /** In memory only. @type {WeakMap<ReceivedMail, { filename: string | null, content: Uint8Array }[]>} */
  const filesByMessage = new WeakMap();

  /** @param {NodeJS.ReadableStream} stream @param {string[]} recipients */
  async function keep(stream, recipients) {
    const { messageId = '', from, subject = '', text = '', attachments } = await PostalMime.parse(await buffer(stream));
    const receivedAt = new Date().toISOString();
    const received = recipients.map((to) => ({ messageId, to, from: from?.address ?? '', subject, text, receivedAt }));
    const files = attachments.map(({ filename, content }) => ({ filename, content: new Uint8Array(Object(content)) }));
    for (const message of received) filesByMessage.set(message, files);
    messages.push(...received);
    messages.splice(0, messages.length - KEPT_MESSAGES);
    web.save();
  }

  const smtp = new PromptSmtpServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect: (_session, done) => done(isDown ? Object.assign(new Error('Closed'), { responseCode: 421 }) : null),
    onRcptTo: ({ address }, _session, done) =>
      done(refusal && Object.assign(new Error(refusal.text ?? `<${address}> refused`), { responseCode: refusal.code })),
    onData(stream, { envelope }, done) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      keep(stream, recipients)
        .then(beforeAcknowledging)
        .then(() => done(), done);
    },
  });
  // A sender that dies mid-message is an error event, and no reason to stop.
  smtp.on('error', () => {});
  await once(smtp.listen(0, LOOPBACK), 'listening');
  const { port } = /** @type {AddressInfo} */ (smtp.server.address());

  return {
    url: await web.listen(),
    env: { SMTP_URL: `smtp://${LOOPBACK}:${port}`, MAIL_FROM: 'portail@example.com' },
    /** Oldest first. */
    messages,
    /** @param {string} address */
    messagesTo: (address) => messages.filter(({ to }) => to.toLowerCase() === address.toLowerCase()),
    attachmentsOf: (/** @type {ReceivedMail} */ message) => filesByMessage.get(message) ?? [],
    faults: {
      /**
       * Refuses every recipient with this SMTP reply: 451 for now, 550 for good.
       * @type {(code: number, text?: string) => void}
       */
      fail: (code, text) => void (refusal = { code, text }),
      /** Keeps each message, then acknowledges it once `wait` resolves, or fails if it rejects. @param {() => unknown} wait */
      acknowledgeAfter: (wait) => void (beforeAcknowledging = wait),
      down: () => void (isDown = true),
      up: () => void (isDown = false),
      clear() {
        refusal = null;
        beforeAcknowledging = () => {};
        isDown = false;
      },
    },
    async stop() {
      await new Promise((resolve) => smtp.close(() => resolve(undefined)));
      await web.stop();
    },
  };
}
