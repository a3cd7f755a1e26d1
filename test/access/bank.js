import { bankSteps, csvOf, newBankAccount, ofxOf } from '#test/support/bank.js';

const staffOnly = (request) => ({ allow: 'staff', request });

let serial = 0;
const newRows = () => [['2020-01-20', 100 + (serial += 1), 'VIR SEPA TIERS']];

/** A new line of the owner's building. */
async function importLine({ staff, lot }) {
  const { drop, reviewOf } = bankSteps(staff);
  const rows = newRows();
  const { id: importId } = await drop(lot.buildingId, csvOf(rows));
  const { lines } = await reviewOf(lot.buildingId);
  return { importId, ...lines.find(({ amountCents }) => amountCents === rows[0][1]) };
}

const ofBuilding = (action, more) =>
  staffOnly(({ lot }) => ({ path: `/buildings/${lot.buildingId}/${action}`, ...more?.() }));
const withFile = () => ({ file: csvOf(newRows()) });

export default {
  'POST /buildings/{id}/statements/preview': ofBuilding('statements/preview', withFile),
  'POST /buildings/{id}/statements': ofBuilding('statements', withFile),
  'POST /statements': staffOnly(async ({ createBuilding }) => {
    const { iban, number } = newBankAccount();
    await createBuilding({ iban });
    return { path: '/statements', file: ofxOf({ [number]: newRows() }) };
  }),
  'GET /staff/bank': staffOnly(() => ({ path: '/staff/bank' })),
  'GET /bank-imports': staffOnly(() => ({ path: '/bank-imports' })),
  'POST /bank-imports/{id}/undo': staffOnly(async (world) => ({
    path: `/bank-imports/${(await importLine(world)).importId}/undo`,
    json: {},
  })),
  'GET /buildings/{id}/bank-lines': ofBuilding('bank-lines?status=confirmed'),
  'GET /buildings/{id}/bank-lines/review': ofBuilding('bank-lines/review'),
  'POST /buildings/{id}/bank-lines/confirm': staffOnly(async (world) => {
    const { id, amountCents } = await importLine(world);
    const { buildingId, ownerAccountId } = await world.createLot({ buildingId: world.lot.buildingId });
    const json = { lines: [{ id, shares: [{ ownerAccountId, amountCents }] }] };
    return { path: `/buildings/${buildingId}/bank-lines/confirm`, json };
  }),
  'POST /bank-lines/{id}/set-aside': staffOnly(async (world) => ({
    path: `/bank-lines/${(await importLine(world)).id}/set-aside`,
  })),
  'POST /bank-lines/{id}/reopen': staffOnly(async (world) => ({
    path: `/bank-lines/${(await importLine(world)).id}/reopen`,
    json: {},
  })),
};
