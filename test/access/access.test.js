// Tries every route of the OpenAPI document as five people. A route with no case in this folder fails the test.
//
// A case file's default export maps 'METHOD /path/{id}' to:
//   allow    Who may: a key of STATUSES.
//   request  async (world) => ({ path, json?, file?, fields?, hidden? }), a request that succeeds for those allowed.
//            It runs afresh for each of them. `hidden` lists ids or words that no reply to other owners may hold.
// The world is the test portal plus `owner`, `lot` (the owner's) and `caller` (who will send the request).
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { cases, send } from '#test/support/accessCases.js';
import { startTestPortal } from '#test/support/portal.js';
import { dumpTables } from '#test/support/tables.js';

const OK = 'ok';
const STATUSES = {
  public: { nobody: OK, stranger: OK, neighbour: OK, owner: OK, staff: OK },
  // A webhook or a sign-in step, which no session opens: its own proof is missing here.
  proof: { nobody: [400, 401], stranger: [400, 401], neighbour: [400, 401], owner: [400, 401], staff: [400, 401] },
  // One's own account, or a list of what one may see.
  signedIn: { nobody: 401, stranger: OK, neighbour: OK, owner: OK, staff: OK },
  coowners: { nobody: 401, staff: 403, stranger: OK, neighbour: OK, owner: OK },
  building: { nobody: 401, stranger: 404, neighbour: OK, owner: OK, staff: OK },
  ownerAndStaff: { nobody: 401, stranger: 404, neighbour: 404, owner: OK, staff: OK },
  owner: { nobody: 401, stranger: 404, neighbour: 404, staff: [403, 404], owner: OK },
  staff: { nobody: 401, stranger: 403, neighbour: 403, owner: 403, staff: OK },
};

const t = await startTestPortal();
after(() => t.stop());
const { paths } = await t.nobody.ok.get('/openapi.json');
const routes = Object.entries(paths).flatMap(([path, methods]) =>
  Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
);

async function createPeople() {
  const owner = await t.createOwner();
  const neighbour = await t.createOwner({ lots: [await t.createLot({ buildingId: owner.lot.buildingId })] });
  return { nobody: t.nobody, stranger: await t.createOwner(), neighbour, owner, staff: await t.as(t.staff.user.email) };
}

test('every case is for a route that exists, and no route is hidden from the document', () => {
  assert.deepEqual(
    Object.keys(cases).filter((route) => !routes.includes(route)),
    [],
  );
  const served = t.app.printRoutes({ commonPrefix: false }).match(/\b(GET|POST|PUT|PATCH|DELETE)\b/g);
  const pages = ['GET /', 'GET /app/*'];
  assert.equal(served.length, routes.length + pages.length);
});

for (const route of routes) {
  test(`access: ${route}`, async () => {
    assert.ok(cases[route], `Add a case for ${route} in test/access/.`);
    const { allow, request } = cases[route];
    const people = await createPeople();
    const { owner } = people;

    let prepared;
    for (const [who, expected] of Object.entries(STATUSES[allow])) {
      const caller = people[who];
      if (!prepared || expected === OK) prepared = await request({ ...t, owner, lot: owner.lot, caller });
      const before = expected !== OK && (await dumpTables(t.db));
      const { status, body } = await send(caller, route.split(' ')[0], prepared);
      const reply = Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body);

      if (expected === OK) assert.ok(status < 400, `${who} got ${status}: ${reply}`);
      else {
        assert.ok([expected].flat().includes(status), `${who} got ${status}, not ${expected}: ${reply}`);
        assert.deepEqual(await dumpTables(t.db), before, `refusing ${who} wrote something`);
      }
      if (who === 'owner' || who === 'staff') continue;
      const secrets = [owner.user.id, owner.user.email, owner.lot.id, ...(prepared.hidden ?? [])];
      if (who !== 'neighbour') secrets.push(owner.lot.buildingId);
      for (const secret of secrets) assert.ok(!reply.includes(secret), `${who} was shown ${secret}`);
    }
  });
}
