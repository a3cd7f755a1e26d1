import { render, screen, waitFor } from '@testing-library/react-native';
import { device } from '#test/jest/device';
import '#src/utils/i18n';
import { StripeCardForm } from './StripeCardForm';

async function endingOf(clientSecret, errorCode) {
  const presented = [];
  device.inPaymentSheet = (secret) => presented.push(secret) && errorCode;
  const onEnd = jest.fn();
  const started = { clientSecret, amountCents: 45_000 };
  const { unmount } = render(
    <StripeCardForm started={started} publishableKey="pk_test_1" merchantName="Cabinet" onEnd={onEnd} />,
  );
  await waitFor(() => expect(onEnd).toHaveBeenCalledTimes(1), { timeout: 30_000 });
  unmount();
  await waitFor(() => expect(device.listeners.get('url')?.size ?? 0).toBe(0));
  return { ending: onEnd.mock.calls[0][0], presented };
}

test.each([
  [undefined, 'completed'],
  ['Canceled', 'closed'],
  ['Failed', 'broken'],
  ['Timeout', 'broken'],
])('PaymentSheet is presented once, and its result %s ends the payment as %s', async (errorCode, ending) => {
  expect(await endingOf('pi_1_secret_2', errorCode)).toEqual({ ending, presented: ['pi_1_secret_2'] });
});

test('PaymentSheet is started on the account of each intent, and not on that of the last', async () => {
  const accounts = [];
  device.inPaymentSheet = (_secret, accountId) => void accounts.push(accountId);
  for (const stripeAccountId of ['acct_1', null]) {
    const onEnd = jest.fn();
    const started = { clientSecret: 'pi_1_secret_2', stripeAccountId, amountCents: 45_000 };
    render(<StripeCardForm started={started} publishableKey="pk_test_1" merchantName="Cabinet" onEnd={onEnd} />);
    await waitFor(() => expect(onEnd).toHaveBeenCalled(), { timeout: 30_000 });
    screen.unmount();
  }
  expect(accounts).toEqual(['acct_1', undefined]);
});

test('a PaymentSheet that cannot be set up ends the payment without being presented', async () => {
  expect(await endingOf('not a secret')).toEqual({ ending: 'broken', presented: [] });
});
