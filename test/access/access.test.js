// Tries every route of the OpenAPI document as seven people. A route with no case in this folder fails the test.
//
// A case file's default export maps 'METHOD /path/{id}' to:
//   allow    Who may: a key of STATUSES.
//   request  async (world) => ({ path, json?, file?, fields?, hidden? }), a request that succeeds for those allowed.
//            It runs afresh for each of them. `hidden` lists ids or words that no reply to other owners may hold.
// The world is the test portal plus `owner`, `lot` (the owner's) and `caller` (who will send the request).
//
// The owner bought `lot` from the seller, and has a second lot in the same owner account. The partial owner was given
// that second lot alone, so may do what a neighbour may. The seller has no lot left, so may do what a stranger may.
//
// Signing in is what makes this test slow, so the same people stand for the council. The neighbour is a member. The
// partial owner was one until their term ended, and the seller until the sale. The stranger sits in another building.
//
// The neighbour is also the world's `follower`: in the cases on incidents, they follow the shared incident to which
// the owner's is attached.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import difference from 'lodash/difference.js';
import partition from 'lodash/partition.js';
import { cases, send } from '#test/support/accessCases.js';
import { seatOnCouncil } from '#test/support/council.js';
import { startTestPortal } from '#test/support/portal.js';
import { markTables } from '#test/support/tables.js';

const OK = 'ok';
const STATUSES = {
  public: { nobody: OK, stranger: OK, neighbour: OK, owner: OK, staff: OK },
  // A webhook or a sign-in step, which no session opens: its own proof is missing here.
  proof: { nobody: [400, 401], stranger: [400, 401], neighbour: [400, 401], owner: [400, 401], staff: [400, 401] },
  // One's own account, or a list of what one may see.
  signedIn: { nobody: 401, stranger: OK, neighbour: OK, owner: OK, staff: OK },
  coowners: { nobody: 401, staff: 403, stranger: OK, neighbour: OK, owner: OK },
  building: { nobody: 401, stranger: 404, neighbour: OK, owner: OK, staff: OK },
  buildingOwners: { nobody: 401, stranger: 404, neighbour: OK, owner: OK, staff: 403 },
  council: { nobody: 401, stranger: 404, neighbour: OK, partial: 404, owner: 404, staff: OK },
  ownerAndStaff: { nobody: 401, stranger: 404, neighbour: 404, owner: OK, staff: OK },
  owner: { nobody: 401, stranger: 404, neighbour: 404, staff: [403, 404], owner: OK },
  staff: { nobody: 401, stranger: 403, neighbour: 403, owner: 403, staff: OK },
};

/** On the owner's record. Its code is for the account's members and staff, and its notes for staff alone. */
const RECORD = { code: 'OWNERS-OWN-CODE', notes: 'What staff noted' };

const t = await startTestPortal();
after(() => t.stop());
const { paths } = await t.nobody.ok.get('/openapi.json');
const routes = Object.entries(paths).flatMap(([path, methods]) =>
  Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
);

async function createPeople() {
  const seller = await t.createOwner();
  await seatOnCouncil(t, seller);
  // Long ago, so that the calls of every case fall to the buyer.
  const sale = { ownerName: 'M. et Mme Exemple', saleDate: '2001-01-01' };
  const { holdingId, ownerAccountId } = await t.staff.ok.post(`/lots/${seller.lot.id}/sales`, sale);
  const lot = { ...seller.lot, holdingId, ownerAccountId };
  await t.staff.ok.patch(`/owner-accounts/${ownerAccountId}`, RECORD);
  const secondLot = await t.createLot({ sameOwnerAs: lot });
  const owner = await t.createOwner({ lots: [lot, secondLot] });
  const partial = await t.createOwner({ lots: [secondLot] });
  const neighbour = await t.createOwner({ lots: [await t.createLot({ buildingId: owner.lot.buildingId })] });
  const stranger = await t.createOwner();
  await seatOnCouncil(t, neighbour);
  await seatOnCouncil(t, stranger);
  await seatOnCouncil(t, partial, { startsOn: '2020-01-01', endsOn: '2022-12-31' });
  const staff = await t.admit(t.staff.user.email);
  return { nobody: t.nobody, stranger, seller, neighbour, partial, owner, staff };
}

function statusesOf(allow) {
  const { nobody, stranger, neighbour } = STATUSES[allow];
  return { nobody, seller: stranger, partial: neighbour, ...STATUSES[allow] };
}

/** What a person has no reason to know of the owner. */
function secretsFrom(who, { user, lot }, hidden = []) {
  if (who === 'staff') return [];
  if (who === 'owner') return [RECORD.notes];
  const known = {
    neighbour: [lot.buildingId],
    seller: [lot.buildingId, lot.id],
    partial: [lot.buildingId, lot.ownerAccountId, user.id],
  };
  return difference(
    [user.id, user.email, lot.id, lot.buildingId, ...Object.values(RECORD), ...hidden],
    known[who] ?? [],
  );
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

    const prepareFor = (who) =>
      request({ ...t, owner, lot: owner.lot, caller: people[who], follower: people.neighbour });

    async function attempt(who, prepared) {
      const { status, body } = await send(people[who], route.split(' ')[0], prepared);
      const reply = Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body);
      for (const secret of secretsFrom(who, owner, prepared.hidden)) {
        assert.ok(!reply.includes(secret), `${who} was shown ${secret}`);
      }
      return { status, reply };
    }

    const [allowed, refused] = partition(Object.entries(statusesOf(allow)), ([, expected]) => expected === OK);
    if (refused.length > 0) {
      const prepared = await prepareFor(refused[0][0]);
      const before = await markTables(t.db);
      for (const [who, expected] of refused) {
        const { status, reply } = await attempt(who, prepared);
        assert.ok([expected].flat().includes(status), `${who} got ${status}, not ${expected}: ${reply}`);
      }
      assert.deepEqual(await markTables(t.db), before, 'a refusal wrote something');
    }
    for (const [who] of allowed) {
      const { status, reply } = await attempt(who, await prepareFor(who));
      assert.ok(status < 400, `${who} got ${status}: ${reply}`);
    }
  });
}
