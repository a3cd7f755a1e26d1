import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkFields } from './validation.js';

const check = (value, rules) => checkFields({ value }, { value: rules })?.value;

test('a failure gives a code, with the limit that was passed', () => {
  assert.equal(check('  ', { presence: true }), 'required');
  assert.equal(check('abc       ', { length: { minimum: 10 } }), 'too_short:10');
  assert.equal(check('😀😀😀', { length: { maximum: 3 } }), undefined);
  assert.equal(check(4, { numericality: { lessThanOrEqualTo: 3 } }), 'too_large:3');
  assert.equal(check(0, { cents: true }), 'invalid_amount');
  assert.equal(check('', { email: true, phone: true, calendarDate: true, cents: true }), undefined);
});

test('e-mail addresses', () => {
  for (const email of [' Helene@Example.com ', "o'brien+lot@mail.example.fr", 'a@société.fr']) {
    assert.equal(check(email, { email: true }), undefined, email);
  }
  // The last two would keep validate.js's own rule busy for years.
  for (const email of [
    'zoe@example',
    'a b@example.com',
    'a@example.com\nbcc:x',
    `${'a'.repeat(200)}!`,
    `a@${'a-'.repeat(100)}!`,
  ]) {
    assert.equal(check(email, { email: true }), 'invalid_email', email);
  }
});
