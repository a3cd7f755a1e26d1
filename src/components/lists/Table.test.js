import { check } from '#test/harness/check.js';

const TABLET = { width: 1280, height: 800, scale: 2, fontScale: 1 };

check('on a tablet, a table’s row says its columns’ names and opens', async ({ server, openApp }) => {
  const { buildingId } = await server.createLot({ number: 'A1', ownerName: 'Paul Témoin' });
  const app = await openApp({ as: server.staff.user.email, path: `staff/buildings/${buildingId}` });
  await app.see('Paul Témoin');
  require('react-native').Dimensions.set({ window: TABLET, screen: TABLET });
  await app.see('Lot Copropriétaire Type Étage Tantièmes Accès au portail');
  await app.tap('A1 Copropriétaire : Paul Témoin Type : Appartement');
  await app.see('Lot A1');
});
