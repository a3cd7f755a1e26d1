import assert from 'node:assert/strict';
import { after, afterEach, before, test } from 'node:test';
import { startMailStandIn } from '#demo/standIns/mail/index.js';
import { createMail } from './mail.js';

let mailbox;
let mail;

before(async () => {
  mailbox = await startMailStandIn({ portalUrl: 'https://portal.example.com' });
  mail = createMail({ url: mailbox.env.SMTP_URL, from: 'Cabinet Démo <portail@example.com>' });
});
afterEach(() => mailbox.faults.clear());
after(() => mailbox.stop());

test('accents, markup and emoji arrive as written, and the mailbox shows them as text', async () => {
  const message = {
    to: 'zoe@example.com',
    subject: 'Été <b> 🏠',
    text: '.\n<i>à payer</i> https://example.com/?a="b"\n',
  };
  await mail.send(message);
  const [{ to, subject, text }] = mailbox.messagesTo('zoe@example.com');
  assert.deepEqual({ to, subject, text }, message);
  const page = await (await fetch(mailbox.url)).text();
  assert.ok(page.includes('&lt;i&gt;à payer&lt;/i&gt; <a href="https://example.com/?a=&quot;b&quot;">'));
});

test('a line break in the subject adds no header and no recipient', async () => {
  await mail.send({ to: 'one@example.com', subject: 'Hello\r\nBcc: two@example.com', text: 'Text' });
  assert.match(mailbox.messagesTo('one@example.com')[0].subject, /^Hello\s+Bcc: two@example.com$/);
  assert.deepEqual(mailbox.messagesTo('two@example.com'), []);
});

for (const [code, isPermanent] of [
  [451, false],
  [550, true],
]) {
  test(`a refusal with ${code} rejects without naming the recipient`, async () => {
    mailbox.faults.fail(code);
    const error = await mail.send({ to: 'private@example.com', subject: 'Hello', text: 'Text' }).catch((e) => e);
    assert.equal(error.isPermanent, isPermanent);
    assert.doesNotMatch(JSON.stringify({ ...error, stack: error.stack }), /private@/);
  });
}

test('the check passes while the server is up, and otherwise names the setting', async () => {
  await mail.check();
  mailbox.faults.down();
  await assert.rejects(mail.check(), /SMTP_URL/);
});
