// Stripe.js loads from Stripe alone. The script below takes its place, following @stripe/stripe-js's types: it shows that
// the page handles success, a decline and a failure to load, not that Stripe accepts the calls.
import { check, expect } from '#test/harness/check.js';
import { moneySteps } from '#test/support/money.js';

function installStripeJs(standInUrl) {
  let mounts = 0;
  // With this defined, the loader fetches nothing.
  window.Stripe = (publishableKey) => ({
    elements({ clientSecret }) {
      const input = Object.assign(document.createElement('input'), { ariaLabel: 'Numéro de carte' });
      const listeners = {};
      const element = {
        on: (event, listener) => Object.assign(listeners, { [event]: listener }) && element,
        mount(host) {
          host.append(input);
          mounts += 1;
          if (mounts === 1) listeners.loaderror({ error: { type: 'api_connection_error' } });
          else listeners.ready();
        },
        destroy: () => input.remove(),
      };
      return { clientSecret, input, create: () => element };
    },
    async confirmPayment({ elements: { clientSecret, input } }) {
      const response = await fetch(`${standInUrl}/v1/payment_intents/${clientSecret.split('_secret_')[0]}/confirm`, {
        method: 'POST',
        headers: { authorization: `Bearer ${publishableKey}` },
        body: new URLSearchParams({ client_secret: clientSecret, 'payment_method_data[card][number]': input.value }),
      });
      const body = await response.json();
      return response.ok ? { paymentIntent: body } : body;
    },
  });
}

check(
  'the Payment Element takes a second card after a decline, and fields that fail to load free the call',
  async ({ server, openApp }) => {
    const { owner, call } = await moneySteps(server).ownerWithCalls();
    const app = await openApp();
    const context = app.page().context();
    await context.route(
      ({ origin, pathname }) => origin === server.url && ['/home', '/config'].includes(pathname),
      async (route) => {
        const response = await route.fetch();
        const json = await response.json();
        if (json.portal) json.portal.cardPayments.testSheetUrl = null;
        await route.fulfill({ response, json });
      },
    );
    await app.signIn(owner.user.email);
    await app.see('450,00 €');
    await app.page().evaluate(installStripeJs, server.standIns.stripe.url);
    await app.tap('Paiements');
    await app.tap(call.label);

    await app.tap('Payer 450,00 € par carte');
    await app.see('Le paiement par carte n’a pas pu aboutir');
    expect((await owner.ok.get(`/calls/${call.id}`)).status).toBe('open');

    await app.tap('Payer 450,00 € par carte');
    const cardNumber = app.page().getByLabel('Numéro de carte');
    await cardNumber.fill('4000000000009995');
    await app.tap('Valider 450,00 €');
    await app.see('La provision de votre compte est insuffisante');
    await cardNumber.fill('4242424242424242');
    await app.tap('Valider 450,00 €');
    await app.see('Reçu de paiement');
    expect(server.standIns.stripe.charges()).toHaveLength(1);
    await context.unrouteAll({ behavior: 'ignoreErrors' });
  },
);
