import { check } from '#test/harness/check.js';
import { pdfFile } from '#test/support/records.js';

check('the table of documents offers no download while offline', async ({ server, openApp }) => {
  const lot = await server.createLot();
  await server.staff.ok.upload(`/documents?lotId=${lot.id}&kind=other`, pdfFile('Devis.pdf'));
  const app = await openApp({ as: server.staff.user.email, width: 'desk', path: 'staff/documents' });
  await app.seeEnabled('Ouvrir Devis');
  await app.goOffline();
  await app.seeDisabled('Ouvrir Devis');
});
