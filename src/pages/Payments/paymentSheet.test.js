// Under Jest alone: PaymentSheet is the phone's. Its mock follows the SDK's types, and the stand-in takes the card.
import { check, expect } from '#test/harness/check.js';
import { device } from '#test/jest/device';
import { runCardOutcomes, showStripesSheet } from '#test/support/cardOutcomes.js';

check('through PaymentSheet, the result is that of this attempt', async (world) => {
  showStripesSheet(world.server);
  await runCardOutcomes(world, async (app, amount, act) => {
    const hasEnded = new Promise((resolve) => {
      device.inPaymentSheet = async (clientSecret, accountId) => {
        let intent;
        const acting = act((cardNumber) => (intent = world.server.standIns.stripe.confirm(clientSecret, cardNumber)));
        resolve(acting);
        await acting;
        expect(accountId).toBe(world.server.standIns.stripe.accountOf(intent));
        // It shows a refusal itself, and the payer can only close it.
        return intent.status === 'succeeded' ? undefined : 'Canceled';
      };
    });
    await app.tap(`Payer ${amount} par carte`);
    await hasEnded;
  });
});
