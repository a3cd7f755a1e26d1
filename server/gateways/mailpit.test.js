// The gateway against a mail server that we did not write. Skipped unless mailpit is on the PATH.
import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { test } from 'node:test';
import { reservePorts } from '#scripts/scratch/ports.js';
import { endProcess, findProgram, LOOPBACK, waitFor } from '#scripts/scratch/programs.js';
import { pdfFile } from '#test/support/records.js';
import { createMail } from './mail.js';

const mailpit = findProgram('mailpit');

test('mailpit', { skip: !mailpit && 'mailpit is not on the PATH' }, async (t) => {
  const [smtp, web] = (await reservePorts(2)).map((port) => `${LOOPBACK}:${port}`);
  const flags = ['--smtp-auth-allow-insecure', '--smtp-disable-rdns', '--disable-version-check', '--enable-chaos'];
  const server = spawn(mailpit, ['--smtp', smtp, '--listen', web, '--smtp-allowed-recipients', '^[^0-9]+$', ...flags], {
    env: { ...process.env, MP_SMTP_AUTH: 'portal:p@ss/word' },
    stdio: 'ignore',
  });
  t.after(() => endProcess(server, 'SIGTERM'));
  const ask = (path, options) => fetch(`http://${web}/api/v1/${path}`, options);
  const read = async (path) => (await ask(path)).json();
  const connect = (password) =>
    createMail({
      url: `smtp://portal:${encodeURIComponent(password)}@${smtp}`,
      from: 'Cabinet Démo <portail@example.com>',
      address: 'portail@example.com',
    });
  const mail = connect('p@ss/word');
  const message = { id: 'm1', to: 'zoe@example.com', subject: 'Été 🏠', text: '.\nÀ payer : 1 140,00 €' };
  await waitFor('mailpit', async () => (await read('messages')) && mail.check().then(() => true));

  await t.test('the check sends nothing, and names a wrong password', async () => {
    assert.equal((await read('messages')).total, 0);
    await assert.rejects(connect('wrong').check(), /user and password/);
  });

  await t.test('a message arrives whole, with its id and its PDF', async () => {
    const { name: filename, content } = pdfFile();
    assert.equal(await mail.send({ ...message, attachments: [{ filename, content }] }), 'sent');
    const { ID, MessageID, From, To, Subject, Text, Attachments } = await read('message/latest');
    assert.deepEqual(
      [MessageID, From.Name, To[0].Address, Subject, Text.replaceAll('\r', '').trim()],
      ['m1@example.com', 'Cabinet Démo', message.to, message.subject, message.text],
    );
    const [{ FileName, ContentType, PartID }] = Attachments;
    assert.deepEqual([FileName, ContentType], [filename, 'application/pdf']);
    assert.deepEqual(Buffer.from(await (await ask(`message/${ID}/part/${PartID}`)).arrayBuffer()), content);
  });

  await t.test('a refused address is told from a refused sender', async () => {
    assert.equal(await mail.send({ ...message, to: 'nobody404@example.com' }), 'addressRefused');
    await ask('chaos', { method: 'PUT', body: JSON.stringify({ Sender: { ErrorCode: 550, Probability: 100 } }) });
    await assert.rejects(mail.send(message), /550/);
    await assert.rejects(mail.check(), /MAIL_FROM/);
  });
});
