import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { check, expect } from '#test/harness/check.js';
import { pdfFile } from '#test/support/records.js';

check('the table of documents offers no download while offline', async ({ server, openApp }) => {
  const lot = await server.createLot();
  await server.staff.ok.upload(`/documents?lotId=${lot.id}&kind=other`, pdfFile('Devis.pdf'));
  const app = await openApp({ as: server.staff.user.email, width: 'desk', path: 'staff/documents' });
  await app.seeEnabled('Ouvrir Devis');
  await app.goOffline();
  await app.seeDisabled('Ouvrir Devis');
});

check('a folder and a file that are dragged onto the page are filed by their names', async ({ server, openApp }) => {
  const { buildingId } = await server.createLot();
  const root = await mkdtemp(join(tmpdir(), 'copro-drop-'));
  try {
    await mkdir(join(root, 'Banque'));
    for (const name of ['Banque/Relevé bancaire 2026-11.pdf', 'Banque/.DS_Store', 'PV AG 2025.pdf'])
      await writeFile(join(root, name), pdfFile().content);
    const app = await openApp({
      as: server.staff.user.email,
      width: 'desk',
      path: `staff/documents/form?buildingId=${buildingId}`,
    });
    await app.see('Glissez ici');
    const chromium = await app.page().context().newCDPSession(app.page());
    const data = {
      items: [],
      files: ['Banque', 'PV AG 2025.pdf'].map((name) => join(root, name)),
      dragOperationsMask: 1,
    };
    for (const type of ['dragEnter', 'dragOver', 'drop'])
      await chromium.send('Input.dispatchDragEvent', { type, x: 700, y: 400, data });
    await app.tap('Publier les 2 documents');
    await app.seeEnabled('Ouvrir PV AG 2025');
    expect((await server.staff.ok.get('/documents?order=datedOn')).items).toMatchObject([
      { heading: 'bankStatements', audience: 'council', datedOn: '2026-11-01' },
      { heading: 'minutes', audience: 'building', datedOn: '2025-01-01' },
    ]);
  } finally {
    await rm(root, { recursive: true });
  }
});
