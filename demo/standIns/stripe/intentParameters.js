import { badParameter } from './errors.js';

/** @typedef {Record<string, string | undefined>} Form A form-encoded body, with Stripe's bracketed names kept flat. */

const CREATE =
  /^(amount|currency|description|on_behalf_of|transfer_data\[destination]|allowed_payment_method_types\[\d+]|metadata\[[^\]]{1,40}])$/;
const CANCELLATION_REASONS = ['abandoned', 'duplicate', 'fraudulent', 'requested_by_customer'];
const MIN_CENTS = 50;
const MAX_CENTS = 99_999_999;

/** @param {Form} form @param {RegExp} known */
function refuseUnknown(form, known) {
  const name = Object.keys(form).find((key) => !known.test(key));
  if (name) throw badParameter(name, 'parameter_unknown', `Received unknown parameter: ${name}`);
}

/** @param {Form} form @param {string} name */
export function required(form, name) {
  const value = form[name];
  if (!value) throw badParameter(name, 'parameter_missing', `Missing required param: ${name}.`);
  return value;
}

/** @param {Form} form @param {string} prefix */
function entriesUnder(form, prefix) {
  return Object.entries(form)
    .filter(([name]) => name.startsWith(`${prefix}[`))
    .map(([name, value = '']) => [name.slice(prefix.length + 1, -1), value]);
}

/** @param {Form} form */
function readAmount(form) {
  const text = required(form, 'amount');
  if (!/^\d+$/.test(text)) throw badParameter('amount', 'parameter_invalid_integer', `Invalid integer: ${text}`);
  const amount = Number(text);
  if (amount < MIN_CENTS) throw badParameter('amount', 'amount_too_small', 'Amount must be at least €0.50 eur');
  if (amount > MAX_CENTS) throw badParameter('amount', 'amount_too_large', 'Amount must be no more than €999,999.99');
  return amount;
}

/** @param {Form} form @param {string} name @param {(id: string) => boolean} isConnected */
function readAccount(form, name, isConnected) {
  const id = form[name];
  if (id !== undefined && !isConnected(id)) throw badParameter(name, 'resource_missing', `No such account: '${id}'`);
  return id ?? null;
}

/** @param {Form} form @param {(accountId: string) => boolean} isConnected */
export function readCreation(form, isConnected) {
  refuseUnknown(form, CREATE);
  const amount = readAmount(form);
  const currency = required(form, 'currency');
  if (currency !== 'eur') throw badParameter('currency', 'parameter_invalid', `Invalid currency: ${currency}.`);
  if ((form.description ?? '').length > 1000) {
    throw badParameter('description', 'parameter_invalid', 'Invalid string: must be at most 1000 characters');
  }
  const metadata = entriesUnder(form, 'metadata');
  if (metadata.length > 50 || metadata.some(([, value]) => value.length > 500)) {
    throw badParameter('metadata', 'parameter_invalid', 'Metadata can have up to 50 values of 500 characters.');
  }
  const destination = readAccount(form, 'transfer_data[destination]', isConnected);
  const onBehalfOf = readAccount(form, 'on_behalf_of', isConnected);
  if (destination && onBehalfOf && destination !== onBehalfOf) {
    throw badParameter('on_behalf_of', 'parameter_invalid', 'on_behalf_of must match transfer_data[destination].');
  }
  const methodTypes = entriesUnder(form, 'allowed_payment_method_types').map(([, type]) => type);
  if (methodTypes.some((type) => type !== 'card')) {
    throw badParameter('allowed_payment_method_types', 'parameter_invalid', 'This account takes cards only.');
  }
  return {
    amount,
    currency,
    description: form.description ?? null,
    /** @type {Record<string, string>} */
    metadata: Object.fromEntries(metadata),
    allowed_payment_method_types: methodTypes,
    on_behalf_of: onBehalfOf,
    transfer_data: destination ? { destination } : null,
  };
}

/** @param {Form} form */
export function readCancellationReason(form) {
  refuseUnknown(form, /^cancellation_reason$/);
  const reason = form.cancellation_reason;
  if (reason !== undefined && !CANCELLATION_REASONS.includes(reason)) {
    throw badParameter('cancellation_reason', 'parameter_invalid', `Invalid cancellation_reason: ${reason}`);
  }
  return reason ?? null;
}
