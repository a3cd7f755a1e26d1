// Apart from owners.js, so that naming an owner does not load the phone-number metadata.
import { normalizeEmail } from '#domain/email.js';
import { parsePhone } from '#domain/phone.js';
import { checkFields } from '#domain/validation.js';
import { ownerNameRules } from './buildings.js';
import { checkAddress, tidyAddress } from './postalAddress.js';

/** @import { OwnerFields } from '#domain/schemas/owners/ownerRecord.js' */
/** @import { FieldErrors, Rules } from '#domain/validation.js' */

export const OWNER_LIMITS = { code: 50, notes: 5000, people: 100 };

/** What an owner may change in their own record. The rest is the firm's to keep. */
export const OWN_FIELDS = /** @type {const} */ (['address', 'delivery']);

/** @type {Rules} */
const contactRules = { email: { email: true }, phone: { phone: true } };

/** @type {Rules} */
const ownerRules = {
  ...contactRules,
  name: ownerNameRules,
  addressee: ownerNameRules,
  code: { length: { maximum: OWNER_LIMITS.code } },
  notes: { length: { maximum: OWNER_LIMITS.notes } },
};

/** @type {Rules} */
const personRules = { ...contactRules, name: { presence: true, ...ownerNameRules } };

/**
 * The name under which a person's field is shown and refused, as in `person2_email`.
 * @param {number} index
 * @param {string} field
 */
export const personField = (index, field) => `person${index + 1}_${field}`;

/**
 * Only what changes is checked, so that a doubtful address from a file does not hold up a note.
 * @param {Partial<OwnerFields>} changes
 * @param {Pick<OwnerFields, 'address' | 'delivery'>} owner As it is before them.
 * @returns {FieldErrors | undefined}
 */
export function checkOwnerChanges(changes, owner) {
  const { address: typed, delivery } = { ...owner, ...changes };
  const address = typed && tidyAddress(typed);
  const errors = { ...checkFields(changes, ownerRules) };
  if (address && changes.address) Object.assign(errors, checkAddress(address));
  if (!address && delivery === 'post' && OWN_FIELDS.some((name) => name in changes)) {
    Object.assign(errors, checkFields({}, { lines: { custom: { test: () => 'address_needed_for_post' } } }));
  }
  changes.people?.forEach((person, index) => {
    for (const [field, code] of Object.entries(checkFields(person, personRules) ?? {})) {
      errors[personField(index, field)] = code;
    }
  });
  return Object.keys(errors).length > 0 ? errors : undefined;
}

const orNull = (/** @type {string | null} */ text) => text?.trim() || null;
const tidyEmail = (/** @type {string | null} */ text) => normalizeEmail(text ?? '') || null;
const tidyPhone = (/** @type {string | null} */ text) => parsePhone(text ?? '');

/** @type {{ [Name in keyof OwnerFields]: (value: OwnerFields[Name]) => OwnerFields[Name] }} */
const TIDIERS = {
  name: (name) => name.trim(),
  code: orNull,
  addressee: orNull,
  address: (address) => address && tidyAddress(address),
  email: tidyEmail,
  phone: tidyPhone,
  delivery: (delivery) => delivery,
  notes: orNull,
  people: (people) =>
    people.map(({ name, capacity, email, phone }) => ({
      name: name.trim(),
      capacity,
      email: tidyEmail(email),
      phone: tidyPhone(phone),
    })),
};

/**
 * Checked changes, as they are stored.
 * @param {Partial<OwnerFields>} changes
 * @returns {Partial<OwnerFields>}
 */
export const tidyOwnerChanges = (changes) =>
  Object.fromEntries(
    Object.entries(TIDIERS).flatMap(([name, tidy]) =>
      name in changes ? [[name, tidy(/** @type {Record<string, never>} */ (changes)[name])]] : [],
    ),
  );
