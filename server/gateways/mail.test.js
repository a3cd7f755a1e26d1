import assert from 'node:assert/strict';
import { after, afterEach, before, test } from 'node:test';
import { setTimeout as delay } from 'node:timers/promises';
import { startMailStandIn } from '#demo/standIns/mail/index.js';
import { createMail } from './mail.js';

let mailbox;
let mail;

before(async () => {
  mailbox = await startMailStandIn({ portalUrl: 'https://portal.example.com' });
  mail = createMail({
    url: mailbox.env.SMTP_URL,
    from: 'Cabinet Démo <portail@example.com>',
    address: 'portail@example.com',
  });
});
afterEach(() => mailbox.faults.clear());
after(() => mailbox.stop());

test('accents, markup and emoji arrive as written, and the mailbox shows them as text', async () => {
  const message = {
    to: 'zoe@example.com',
    subject: 'Été <b> 🏠',
    text: '.\n<i>à payer</i> https://example.com/?a="b"\n',
  };
  await mail.send({ id: 'm1', ...message });
  const [{ to, subject, text }] = mailbox.messagesTo('zoe@example.com');
  assert.deepEqual({ to, subject, text }, message);
  const page = await (await fetch(mailbox.url)).text();
  assert.ok(page.includes('&lt;i&gt;à payer&lt;/i&gt; <a href="https://example.com/?a=&quot;b&quot;">'));
});

test('a line break in the subject adds no header and no recipient', async () => {
  await mail.send({ id: 'm2', to: 'one@example.com', subject: 'Hello\r\nBcc: two@example.com', text: 'Text' });
  assert.match(mailbox.messagesTo('one@example.com')[0].subject, /^Hello\s+Bcc: two@example.com$/);
  assert.deepEqual(mailbox.messagesTo('two@example.com'), []);
});

const send = () => mail.send({ id: 'm3', to: 'relay.private@example.com', subject: 'Hello', text: 'Text' });

for (const [code, text] of [
  [550, undefined],
  [550, '5.1.1 <relay.private@example.com>: Recipient address rejected: User unknown in relay recipient table'],
  [550, '5.5.0 Requested action not taken: mailbox unavailable'],
  [550, '5.2.1 The account is disabled'],
  [553, '5.1.3 Bad recipient address syntax'],
  [556, '5.1.10 Domain does not accept mail'],
]) {
  test(`${code} ${text ?? ''} refuses the address, and is no fault of the server`, async () => {
    mailbox.faults.fail(code, text);
    assert.equal(await send(), 'addressRefused');
    await mail.check();
  });
}

for (const [code, text] of [
  [451, undefined],
  [554, '5.7.1 <relay.private@example.com>: Relay access denied'],
  [550, 'relay not permitted'],
  [550, '5.7.54 SMTP; Unable to deliver to a domain that is not accepted'],
  [550, '5.1.0 <portail@example.com>: Sender address rejected: User unknown'],
  [553, 'sorry, that domain is not in my list of allowed rcpthosts'],
  [530, '5.7.0 Authentication required'],
]) {
  test(`${code} ${text ?? ''} is to be retried, names no recipient, and fails the check`, async () => {
    mailbox.faults.fail(code, text);
    await assert.rejects(send(), (error) => {
      assert.doesNotMatch(JSON.stringify({ ...error, stack: error.stack }), /private@/);
      return error.message.includes(String(code));
    });
    await assert.rejects(mail.check(), new RegExp(`${code}.*MAIL_FROM`));
  });
}

test('a message that is acknowledged after 17 s is sent once', async () => {
  mailbox.faults.acknowledgeAfter(() => delay(17_000));
  assert.equal(await mail.send({ id: 'm4', to: 'slow@example.com', subject: 'Hello', text: 'Text' }), 'sent');
  assert.equal(mailbox.messagesTo('slow@example.com').length, 1);
});

test('the check passes while the server is up, and otherwise names the setting', async () => {
  const count = mailbox.messages.length;
  await mail.check();
  assert.equal(mailbox.messages.length, count);
  mailbox.faults.down();
  await assert.rejects(mail.check(), /SMTP_URL/);
});
