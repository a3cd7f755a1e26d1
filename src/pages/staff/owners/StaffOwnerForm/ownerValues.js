import range from 'lodash/range';
import { formatPhone } from '#domain/phone';
import { personField } from '#domain/property/ownerRules';
import { mailingValuesOf, toMailing } from '#src/components/owners/mailingValues';

/** @import { OwnerFields, OwnerRecord } from '#domain/schemas/owners/ownerRecord' */
/** @import { OwnerPerson } from '#domain/schemas/owners/owners' */
/** @import { Values } from '#src/components/owners/mailingValues' */

export const PERSON_FIELDS = /** @type {const} */ (['name', 'capacity', 'email', 'phone']);

/** @param {{ email: string | null, phone: string | null }} contact */
const contactValuesOf = ({ email, phone }) => ({ email: email ?? '', phone: phone ? formatPhone(phone) : '' });

/**
 * Each person has fields of their own, since a conflict is shown field by field.
 * @param {OwnerRecord} owner
 * @returns {Values}
 */
export const valuesOf = (owner) => ({
  name: owner.name,
  code: owner.code ?? '',
  addressee: owner.addressee ?? '',
  ...contactValuesOf(owner),
  ...mailingValuesOf(owner),
  personCount: owner.people.length,
  ...Object.fromEntries(
    owner.people.flatMap((person, index) =>
      Object.entries({ ...person, ...contactValuesOf(person) }).map(([name, value]) => [
        personField(index, name),
        value,
      ]),
    ),
  ),
});

/**
 * @param {Values} values
 * @returns {Omit<OwnerFields, 'notes'>}
 */
export const toOwner = (values) => ({
  name: values.name,
  code: values.code,
  addressee: values.addressee,
  email: values.email,
  phone: values.phone,
  ...toMailing(values),
  people: range(values.personCount).map(
    (index) =>
      /** @type {OwnerPerson} */ (
        Object.fromEntries(PERSON_FIELDS.map((name) => [name, values[personField(index, name)] ?? '']))
      ),
  ),
});
