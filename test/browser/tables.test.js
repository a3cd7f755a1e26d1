import { check, eventually, expect } from '#test/harness/check.js';

const LOT_COUNT = 150;

async function openLots({ server, openApp }, count) {
  const { id: buildingId } = await server.createBuilding();
  for (let number = 1; number <= count; number += 1) {
    await server.createLot({ buildingId, number: `A${number}`, ownerName: 'Paul Témoin', floor: null, shares: 75 });
  }
  const app = await openApp({ as: server.staff.user.email, width: 'desk', path: `staff/buildings/${buildingId}` });
  await app.seeEnabled(/^A1 /);
  return app;
}

/** Whether the element is what a person sees at its own top edge: neither scrolled away nor covered. */
const isInView = (locator) =>
  locator.evaluate((element) => {
    const { left, top, width } = element.getBoundingClientRect();
    return element.contains(document.elementFromPoint(left + width / 2, top + 2));
  });

check('a table’s row says each filled cell after its column’s name, and opens from the keyboard', async (world) => {
  const app = await openLots(world, 1);
  const name = 'A1 Copropriétaire : Paul Témoin Type : Appartement Tantièmes : 75 Accès au portail : Non invité';
  await app.page().getByRole('button', { name, exact: true }).press('Enter');
  await app.see('Lot A1');
});

check('a long table keeps its column heads in view, clear of the focus, and draws only some rows', async (world) => {
  const page = (await openLots(world, LOT_COUNT)).page();
  const rows = page.getByRole('button', { name: /^A\d+ / });
  const lastRow = page.getByRole('button', { name: `A${LOT_COUNT} ` });
  await rows.first().hover();
  await eventually(async () => {
    await page.mouse.wheel(0, 600);
    expect((await lastRow.count()) === 1 && (await isInView(lastRow))).toBe(true);
  });
  expect(await isInView(page.getByText('Tantièmes', { exact: true }))).toBe(true);
  await eventually(async () => expect(await rows.count()).toBeLessThan(LOT_COUNT / 2));

  await lastRow.focus();
  for (let step = 0; step < 20; step += 1) {
    await page.keyboard.press('Shift+Tab');
    expect(await isInView(page.locator(':focus'))).toBe(true);
  }
});

check('a search that empties a table and fills it again keeps the focus', async (world) => {
  const app = await openLots(world, 1);
  await app.page().getByRole('searchbox', { name: 'Numéro de lot ou copropriétaire' }).press('z');
  await app.see('Aucun résultat');
  await app.notSee('Accès au portail');
  await app.page().keyboard.press('Backspace');
  await app.seeEnabled(/^A1 /);
});
