// The stand-in agrees with whatever we believed. Here, the requests of the portal and of the app are judged by
// Rocket.Chat's own rules.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { register } from 'node:module';
import { after, mock, test } from 'node:test';
import { startChatStandIn } from '#demo/standIns/chat/index.js';
import { setUpWorkspace } from '#server/features/incidents/chat/setup.js';
import { createChat } from '#server/gateways/chat.js';

register(import.meta.resolve('#test/support/bundlerImports.js'));
const app = await import(new URL('../../src/utils/chat/chatRest.js', import.meta.url).href);

// File by file, since the index needs three more Rocket.Chat packages, which are heavy and which npm cannot install as
// published. package.json's `overrides` puts a tiny package that we already use in their place.
const rulesIn = (file) => import(`@rocket.chat/rest-typings/dist/v1/${file}`);
const [users, groups, chatRules, integrations] = await Promise.all(
  ['users.js', 'groups/index.js', 'chat.js', 'integrations/index.js'].map(rulesIn),
);

const RULES = {
  'GET chat.getMessage': chatRules.isChatGetMessageProps,
  'GET groups.history': groups.isGroupsHistoryProps,
  'GET groups.info': groups.isGroupsInfoProps,
  'GET integrations.list': integrations.isIntegrationsListProps,
  'GET users.info': users.isUsersInfoParamsGetProps,
  'POST chat.sendMessage': chatRules.isChatSendMessageProps,
  'POST groups.create': groups.isGroupsCreateProps,
  'POST groups.delete': groups.isGroupsDeleteProps,
  'POST groups.invite': groups.isGroupsInviteProps,
  'POST groups.kick': groups.isGroupsKickProps,
  'POST groups.setReadOnly': groups.isGroupsSetReadOnlyProps,
  'POST integrations.create': integrations.isIntegrationsCreateProps,
  'POST integrations.remove': integrations.isIntegrationsRemoveProps,
  'POST users.create': users.isUserCreateParamsPOST,
  'POST users.logout': users.isUserLogoutParamsPOST,
};

/** The package has no rule for these. */
const UNCHECKED = [
  'GET me',
  'GET permissions.listAll',
  'GET roles.list',
  'GET rooms.get',
  'GET settings',
  'POST permissions.update',
  'POST settings',
  'POST users.createToken',
  'POST users.delete',
];

const PUBLIC_URL = 'http://127.0.0.1:3000';
const standIn = await startChatStandIn({ portalUrl: PUBLIC_URL });
after(() => standIn.stop());
standIn.webhooks.drop();

async function doEverything() {
  const { adminId, accessToken, tokenSecret, webhookToken } = standIn.workspace.secrets;
  const settings = { url: standIn.url, userId: adminId, token: accessToken, tokenSecret, webhookToken };
  const chat = createChat(settings);
  await chat.check();
  await setUpWorkspace(chat, { publicUrl: PUBLIC_URL, chat: settings });

  const [username, roomName] = [`user-${randomUUID()}`, `incident-${randomUUID()}`];
  const [chatUserId, roomId] = [await chat.ensureUser(username), await chat.ensureRoom(roomName)];
  await chat.addMember(roomId, chatUserId);
  const access = { url: standIn.url, roomId, chatUserId, token: await chat.createToken(chatUserId) };
  const message = { id: randomUUID(), body: 'Ça coule <toujours> 💧' };
  await app.sendMessage(access, message);
  await app.sendMessage(access, message);
  await app.readHistory(access);

  await chat.listRoomsChangedSince(new Date(0));
  await chat.readMessagesSince(roomId, new Date(0));
  await chat.setReadOnly(roomId, true);
  await chat.removeMember(roomId, chatUserId);
  await chat.revokeTokens(username);
  await chat.deleteUser(username);
  await chat.deleteRoom(roomName);
  await setUpWorkspace(chat, { publicUrl: PUBLIC_URL, chat: { webhookToken: 'another' } });
}

function describeRequest([address, { method, body }]) {
  const { pathname, searchParams } = new URL(address);
  return {
    name: `${method} ${pathname.split('/')[3]}`,
    input: body ? JSON.parse(body) : Object.fromEntries(searchParams),
  };
}

test("every request that the portal and the app make passes Rocket.Chat's validators", async () => {
  const { mock: spy } = mock.method(globalThis, 'fetch');
  await doEverything();
  const requests = spy.calls
    .filter((call) => String(call.arguments[0]).startsWith(standIn.url))
    .map((call) => describeRequest(call.arguments));

  assert.deepEqual(new Set(requests.map(({ name }) => name)), new Set([...Object.keys(RULES), ...UNCHECKED]));
  for (const { name, input } of requests.filter((request) => request.name in RULES)) {
    assert.ok(RULES[name](input), `${name}: ${JSON.stringify(RULES[name].errors)}`);
  }
});

test('the validators can refuse', () => {
  assert.equal(RULES['POST groups.create']({ name: 'room', unknownKey: true }), false);
  assert.equal(RULES['POST chat.sendMessage']({ rid: 'room', msg: 'not under "message"' }), false);
});
