import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { moneySteps } from '#test/support/money.js';
import { startTestPortal } from '#test/support/portal.js';

const t = await startTestPortal();
after(() => t.stop());
const { issue } = moneySteps(t);

const signIn = async (email) => (await t.as(email)).user.id;
const REVOCATIONS = {
  invitation: ({ invitation }) => t.staff.ok.post(`/invitations/${invitation.id}/revoke`),
  lot: async ({ lot, email }) => t.staff.ok.delete(`/lots/${lot.id}/owners/${await signIn(email)}`),
  account: async ({ lot, email }) =>
    t.staff.ok.delete(`/owner-accounts/${lot.ownerAccountId}/users/${await signIn(email)}`),
};

for (const [what, revoke] of Object.entries(REVOCATIONS)) {
  test(`an address whose ${what} staff take back gets no more notices, and another address still does`, async () => {
    const lot = await t.createLot();
    const account = `/owner-accounts/${lot.ownerAccountId}`;
    const [recorded, other] = [`${randomUUID()}@example.com`, `${randomUUID()}@example.com`];
    await t.staff.ok.patch(account, { email: recorded });
    async function revokeThenCall(email) {
      const invitation = await t.staff.ok.post('/invitations', { email, lotIds: [lot.id] });
      await revoke({ invitation, lot, email });
      await issue(lot);
      const { items } = await t.staff.ok.get(`/notices?ownerAccountId=${lot.ownerAccountId}`);
      return items[0].mails.map((mail) => mail.email);
    }
    assert.deepEqual([await revokeThenCall(other), await revokeThenCall(recorded)], [[recorded], []]);
    const [change] = (await t.staff.ok.get(account)).changes;
    assert.deepEqual([change.before, change.after], [{ email: recorded }, { email: null }]);
  });
}
