import { TEST_CARDS } from '#demo/standIns/stripe/testCards.js';
import { eventually, expect } from '#test/harness/check.js';
import { moneySteps } from './money.js';

/** The app then shows Stripe's own sheet, while the server still talks to the stand-in. */
export function showStripesSheet(server) {
  const setting = /"testSheetUrl" ?: ?"[^"]*"/;
  const erase = (body) => String(body).replace(setting, (found) => '"testSheetUrl":null'.padEnd(found.length));
  server.intercept((request, response) => {
    if (!/^\/(home|config)\b/.test(request.url)) return;
    delete request.headers['accept-encoding'];
    const end = response.end.bind(response);
    response.end = (body, ...rest) => end(body && erase(body), ...rest);
  });
}

/**
 * The ways in which a card payment's result is easily misreported, for any card sheet.
 * `inSheet(app, amount, act)` presses Pay, runs `act(enterCard)` while the sheet is open, and lets the sheet end.
 */
export async function runCardOutcomes({ server, openApp }, inSheet) {
  const { ownerWithCalls, statusOf, recordCheque } = moneySteps(server);
  const { stripe } = server.standIns;
  const { owner, calls } = await ownerWithCalls([45_000, 1250]);
  const app = await openApp({ as: owner.user.email, path: 'payments' });

  await app.tap('Tout payer');
  await inSheet(app, '462,50 €', async (enterCard) => {
    await recordCheque([calls[0]]);
    await enterCard(TEST_CARDS.succeeds);
  });
  await app.see('Votre carte n’a pas été débitée');
  await app.see('Un appel concerné a été réglé autrement, ou annulé. Il reste 12,50 € à régler');
  await app.notSee('Paiement reçu');
  await app.tap('Voir le nouveau total');

  await app.tap(/^Payer$/);
  await inSheet(app, '12,50 €', async (enterCard) => {
    server.clock.advance(31 * 60_000);
    await server.portal.jobs.enqueue(server.db, 'payments.sweep', {});
    await server.drain();
    await enterCard(TEST_CARDS.succeeds);
  });
  await app.see('Le paiement est resté ouvert trop longtemps et a expiré. Il reste 12,50 € à régler');
  expect(stripe.charges()).toEqual([]);

  // A decline, then a good card whose webhook is late, and whose release is lost.
  server.intercept(({ url }, response) => url.endsWith('/release') && response.writeHead(500).end());
  await inSheet(app, '12,50 €', async (enterCard) => {
    await enterCard(TEST_CARDS.declined);
    await eventually(async () => expect(await statusOf(calls[1])).toBe('failed'));
    stripe.webhooks.hold();
    await enterCard(TEST_CARDS.succeeds);
  });
  await app.see('Paiement en cours');
  await app.see('Nous vérifions si votre carte a été débitée');
  await app.notSee('Non débité');
  await app.notSee('payez par virement');
  await stripe.webhooks.release();
  await app.see('Reçu de paiement');
  await app.tap('Retour');
  await app.see('Vous êtes à jour');
  expect(stripe.charges().map((charge) => charge.amount)).toEqual([1250]);
}
