import { check } from '#test/harness/check.js';
import { fileIncident } from '#test/support/incidents.js';

check('buildings are handed to a colleague, whose work comes back for their holidays', async ({ server, openApp }) => {
  const { staff } = server;
  await staff.ok.post('/invitations', { email: 'thomas@example.com', role: 'staff' });
  const thomas = await server.as('thomas@example.com');
  await thomas.ok.patch('/me', { displayName: 'Thomas Leroy' });
  for (const name of ['Les Lilas', 'Les Roses']) {
    const lot = await server.createLot({ buildingId: (await server.createBuilding({ name })).id });
    await fileIncident(await server.createOwner({ lots: [lot] }), { description: `Fuite, ${name}` });
  }
  const app = await openApp({ as: staff.user.email });
  await app.seeEnabled('2 Incidents');
  await app.notSee('Mes immeubles');

  await app.openLink('staff/firm/managers');
  await app.tap('Cocher les 2 immeubles');
  await app.tap('Confier 2 immeubles');
  await app.tap(/^Confier à( :|$)/);
  await app.tap('Thomas Leroy');
  await app.tap('Enregistrer');
  await app.see('2 immeubles mis à jour');
  await app.tap('Retour');
  await app.seeEnabled('0 Incidents');
  await app.tap('Tout le cabinet');
  await app.tap('2 Incidents');
  await app.see('Les Roses');
  await app.tap('Mes immeubles');
  await app.notSee('Les Roses');

  await app.openLink('staff/team');
  await app.tap('Prévoir une absence pour Thomas Leroy');
  await app.setDate('Dernier jour', '2099-01-01');
  await app.tap(/^Remplacement/);
  await app.tap(staff.user.displayName);
  await app.tap('Enregistrer');
  await app.see(`Remplacement : ${staff.user.displayName}`);
  await app.openLink('staff');
  await app.see('Vous remplacez Thomas Leroy');
  await app.seeEnabled('2 Incidents');
});
