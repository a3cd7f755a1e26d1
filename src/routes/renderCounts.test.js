import { parisDateOf } from '#domain/dates.js';
import { check, eventually } from '#test/harness/check.js';

const FIRST_ROWS = 5;

// The real parts, each noting its name when it is drawn.
jest.mock('#src/components/basics/Row', () => mockCounted('#src/components/basics/Row', 'Row'));
jest.mock('#src/components/inputs/Labelled', () => mockCounted('#src/components/inputs/Labelled', 'Labelled'));
jest.mock('#src/components/basics/Button', () => mockCounted('#src/components/basics/Button', 'Button'));
jest.mock('#src/components/page/Screen', () => mockCounted('#src/components/page/Screen', 'Screen'));

const mockDrawn = [];

function mockCounted(path, name) {
  const parts = jest.requireActual(path);
  function Counted(props) {
    mockDrawn.push(`${name} ${props.spokenLabel ?? props.title ?? props.label}`);
    return parts[name](props);
  }
  return { ...parts, [name]: Counted };
}

/** Lets every request and redraw finish, and gives what was drawn since the last call. */
async function takeDrawn(app) {
  await eventually(async () => {
    const count = mockDrawn.length;
    await app.wait(1000);
    await new Promise((resolve) => setTimeout(resolve, 300));
    expect(mockDrawn.slice(count)).toEqual([]);
  });
  return mockDrawn.splice(0);
}

async function createOwnerOf(server, lotCount) {
  const { id: buildingId } = await server.createBuilding();
  const lots = [];
  for (let count = 0; count < lotCount; count += 1) lots.push(await server.createLot({ buildingId }));
  return server.createOwner({ lots });
}

check('Home draws a screenful of 200 lots, each once, and a refresh redraws none', async ({ server, openApp }) => {
  const owner = await createOwnerOf(server, 200);
  const app = await openApp({ as: owner.user.email });
  await app.see('Mes lots');
  const lotRows = (await takeDrawn(app)).filter((name) => name.startsWith('Row Lot'));
  expect(lotRows).toHaveLength(FIRST_ROWS);
  expect(new Set(lotRows).size).toBe(FIRST_ROWS);

  await owner.ok.patch('/me', { displayName: 'Zoé' });
  app.emit('appState:change', 'active');
  await app.see('Bonjour Zoé');
  expect((await takeDrawn(app)).filter((name) => name.startsWith('Row Lot'))).toEqual([]);
});

check('a long payment history draws only its first screenful', async ({ server, openApp }) => {
  const owner = await server.createOwner();
  for (let quarter = 1; quarter <= 60; quarter += 1) {
    const call = { lotId: owner.lot.id, label: `Trimestre ${quarter}`, amountCents: 100, dueDate: '2090-01-01' };
    const { id } = await server.staff.ok.post('/calls', call);
    await server.staff.ok.post('/payments', { callIds: [id], method: 'transfer' });
  }
  const app = await openApp({ as: owner.user.email });
  await app.tap('Paiements', { role: 'tab' });
  await app.seeEnabled('Historique');
  await takeDrawn(app);

  await app.tap('Historique');
  await app.see('Trimestre 60');
  const rows = (await takeDrawn(app)).filter((name) => name.includes('Trimestre'));
  expect(rows).toHaveLength(FIRST_ROWS);
});

check('a tab’s rows are drawn ahead, and again only for a new language or day', async ({ server, openApp }) => {
  const owner = await server.createOwner();
  const dueDate = parisDateOf(server.portal.now());
  await server.staff.ok.post('/calls', { lotId: owner.lot.id, label: 'Ravalement', amountCents: 100, dueDate });
  const app = await openApp({ as: owner.user.email });
  await app.see('Total à régler');
  const takeCallRows = async () => (await takeDrawn(app)).filter((name) => /^Row Lot \S+ · [^,]+$/.test(name));
  await eventually(async () => expect(await takeCallRows()).toHaveLength(1));

  await app.tap('Paiements', { role: 'tab' });
  await app.see('Ravalement');
  expect(await takeCallRows()).toEqual([]);

  await app.tap('Accueil', { role: 'tab' });
  await app.tap('Profil');
  await app.tap('English');
  await app.tap('Back');
  await app.tap('Payments', { role: 'tab' });
  await app.see('Apartment');
  await app.notSee('Overdue');

  await app.goOffline();
  await app.tap('Home', { role: 'tab' });
  jest.setSystemTime(Date.now() + 25 * 3600_000);
  await app.tap('Payments', { role: 'tab' });
  await app.see('Overdue');
});

check('typing in the incident form redraws that field alone', async ({ server, openApp }) => {
  const owner = await createOwnerOf(server, 2);
  const app = await openApp({ as: owner.user.email });
  await app.see('Mes lots');
  await app.openLink('incidents/new');
  await app.type('Description', 'Une fuite sous l’évier');
  await takeDrawn(app);

  await app.type('Description', 'Une fuite sous l’évier de la cuisine');
  await eventually(async () => expect(await app.valueOf('Description')).toMatch(/cuisine/));
  expect(await takeDrawn(app)).toEqual(['Labelled Description']);
});
