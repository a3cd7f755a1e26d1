// Stripe.js loads from Stripe alone. The script below takes its place, following @stripe/stripe-js's types: it shows that
// the page handles success, a decline and a failure to load, not that Stripe accepts the calls.
import { check, expect } from '#test/harness/check.js';
import { runCardOutcomes, showStripesSheet } from '#test/support/cardOutcomes.js';
import { moneySteps } from '#test/support/money.js';

function installStripeJs(standInUrl) {
  // With this defined, the loader fetches nothing.
  window.Stripe = (publishableKey, { stripeAccount }) => ({
    elements({ clientSecret }) {
      const input = Object.assign(document.createElement('input'), { ariaLabel: 'Numéro de carte' });
      const listeners = {};
      const element = {
        on: (event, listener) => Object.assign(listeners, { [event]: listener }) && element,
        mount(host) {
          host.append(input);
          if (window.stripeFault === 'load') listeners.loaderror({ error: { type: 'api_connection_error' } });
          else listeners.ready();
        },
        destroy: () => input.remove(),
      };
      return { clientSecret, input, create: () => element };
    },
    async confirmPayment({ elements: { clientSecret, input } }) {
      if (!input.value) return { error: { type: 'validation_error', code: 'incomplete_number' } };
      const response = await fetch(`${standInUrl}/v1/payment_intents/${clientSecret.split('_secret_')[0]}/confirm`, {
        method: 'POST',
        headers: {
          authorization: `Bearer ${publishableKey}`,
          ...(stripeAccount && { 'stripe-account': stripeAccount }),
        },
        body: new URLSearchParams({ client_secret: clientSecret, 'payment_method_data[card][number]': input.value }),
      });
      const body = await response.json();
      if (window.stripeFault === 'reply') return { error: { type: 'api_connection_error' } };
      return response.ok ? { paymentIntent: body } : body;
    },
  });
}

const loadStripeJs = (app, server) => app.page().evaluate(installStripeJs, server.standIns.stripe.url);
const setFault = (app, stripeFault) => app.page().evaluate((fault) => (window.stripeFault = fault), stripeFault);

async function enterCard(app, amount, cardNumber) {
  await app.page().getByLabel('Numéro de carte').fill(cardNumber);
  await app.tap(`Valider ${amount}`);
}

check(
  'the Payment Element frees the call if it fails to load, takes a second card, and calls no lost answer a decline',
  async ({ server, openApp }) => {
    showStripesSheet(server);
    const { owner, call } = await moneySteps(server).ownerWithCalls();
    const app = await openApp({ as: owner.user.email, path: `payments?callId=${call.id}` });
    await app.see('450,00 €');
    await loadStripeJs(app, server);

    await setFault(app, 'load');
    await app.tap('Payer 450,00 € par carte');
    await app.see('Le paiement par carte n’a pas pu aboutir. Il reste 450,00 € à régler');
    expect((await owner.ok.get(`/calls/${call.id}`)).status).toBe('open');

    await setFault(app, null);
    await app.tap('Payer 450,00 € par carte');
    await enterCard(app, '450,00 €', '');
    await app.seeEnabled('Valider 450,00 €');
    await app.notSee('Paiement refusé');
    await enterCard(app, '450,00 €', '4000000000009995');
    await app.see('La provision de votre compte est insuffisante');
    await setFault(app, 'reply');
    await enterCard(app, '450,00 €', '4242424242424242');
    await app.see('Reçu de paiement');
    expect(server.standIns.stripe.charges()).toHaveLength(1);
  },
);

check('through the Payment Element, the result is that of this attempt', async (world) => {
  showStripesSheet(world.server);
  await runCardOutcomes(world, async (app, amount, act) => {
    await loadStripeJs(app, world.server);
    await app.tap(`Payer ${amount} par carte`);
    await app.seeEnabled(`Valider ${amount}`);
    await act((cardNumber) => enterCard(app, amount, cardNumber));
  });
});
