import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { after, test } from 'node:test';
import { promisify } from 'node:util';
import { startChatStandIn } from '#demo/standIns/chat/index.js';
import { createChat } from '#server/gateways/chat.js';
import { createClient } from '#test/support/client.js';
import { fileIncident } from '#test/support/incidents.js';
import { startTestPortal } from '#test/support/portal.js';
import { checkWorkspace, setUpWorkspace } from './setup.js';

const PUBLIC_URL = 'http://127.0.0.1:3000';

async function startNewWorkspace(context) {
  const standIn = await startChatStandIn({ portalUrl: PUBLIC_URL });
  context.after(() => standIn.stop());
  const { adminId, accessToken, tokenSecret, webhookToken } = standIn.workspace.secrets;
  const settings = {
    publicUrl: PUBLIC_URL,
    chat: { url: standIn.url, userId: adminId, token: accessToken, tokenSecret, webhookToken },
  };
  return { standIn, settings, chat: createChat(settings.chat) };
}

test('a new workspace lists its users, refuses browsers and allows ten calls a minute; set-up ends all three', async (context) => {
  const { standIn, settings, chat } = await startNewWorkspace(context);
  const userId = await chat.ensureUser('someone');
  const headers = { 'x-user-id': userId, 'x-auth-token': await chat.createToken(userId), origin: PUBLIC_URL };
  const listUsers = () => createClient(standIn.url).request('GET', '/api/v1/users.list', { headers });

  for (let call = 0; call < 10; call += 1) assert.equal((await listUsers()).status, 200);
  const limited = await listUsers();
  assert.equal(limited.status, 429);
  assert.match(limited.body.error, /\[error-too-many-requests]$/);
  assert.equal(limited.headers.get('access-control-allow-origin'), null);

  await setUpWorkspace(chat, settings);
  const locked = await listUsers();
  assert.equal(locked.status, 403);
  assert.equal(locked.headers.get('access-control-allow-origin'), PUBLIC_URL);
});

test('set-up can be cut off and run again, and follows a change of address', async (context) => {
  const { standIn, settings, chat } = await startNewWorkspace(context);
  standIn.faults.loseReply({ path: 'integrations.create', times: 1 });
  await assert.rejects(setUpWorkspace(chat, settings));
  assert.deepEqual(await setUpWorkspace(chat, settings), []);

  await setUpWorkspace(chat, { ...settings, publicUrl: 'http://localhost:4000' });
  assert.deepEqual(
    standIn.workspace.integrations.map(({ urls }) => urls),
    [['http://localhost:4000/webhooks/chat']],
  );
});

test('the check says what to mend', async (context) => {
  const { standIn, settings, chat } = await startNewWorkspace(context);
  await assert.rejects(checkWorkspace(chat, settings), /copro setup-chat/);
  await setUpWorkspace(chat, settings);
  await checkWorkspace(chat, settings);

  await assert.rejects(createChat({ ...settings.chat, token: 'wrong' }).check(), /CHAT_USER_ID and CHAT_TOKEN/);
  await assert.rejects(createChat({ ...settings.chat, tokenSecret: 'wrong' }).check(), /CHAT_TOKEN_SECRET/);
  standIn.faults.down();
  await assert.rejects(chat.check(), /CHAT_URL/);
});

test('copro setup-chat needs only the public address and the chat settings, and says what it changed', async (context) => {
  const { standIn } = await startNewWorkspace(context);
  const run = (env) => promisify(execFile)(process.execPath, ['server/cli/copro.js', 'setup-chat'], { env });

  await assert.rejects(run({ PUBLIC_URL }), ({ stderr }) => /CHAT_URL/.test(stderr));
  assert.match((await run({ PUBLIC_URL, ...standIn.env })).stdout, /Accounts_RegistrationForm to Disabled/);
  assert.match((await run({ PUBLIC_URL, ...standIn.env })).stdout, /already set up/);
});

const t = await startTestPortal();
after(() => t.stop());

const WAYS_TO_UNLOCK = {
  'a permission is given back': ({ permissions }) => permissions['create-d'].push('user'),
  'an upgrade adds a permission': ({ permissions }) => (permissions['something-new'] = ['user']),
  'a setting is changed': ({ settings }) => (settings.Message_AllowEditing = true),
};

for (const [what, unlock] of Object.entries(WAYS_TO_UNLOCK)) {
  test(`no token is given after ${what}, until set-up runs again`, async () => {
    const owner = await t.createOwner();
    const path = `/incidents/${(await fileIncident(owner)).id}/chat`;
    unlock(t.standIns.chat.workspace);
    assert.equal((await owner.post(path)).body.code, 'chat_not_set_up');
    assert.equal((await owner.post(path, { hasToken: true })).body.token, null);

    await setUpWorkspace(t.portal.chat, t.portal.settings);
    assert.ok((await owner.ok.post(path)).token);
  });
}
