import { checksumCreditorID } from 'sepa';

export const DEBTOR_IBAN = 'FR1420041010050500013M02606';
export const OTHER_IBAN = 'BE68539007547034';

let serial = 0;
export const newCreditorId = () => checksumCreditorID(`FR00ZZZ${String((serial += 1)).padStart(6, '0')}`);

/** Lets a building take direct debits. */
export async function makeCreditor(staff, buildingId) {
  await staff.ok.patch(`/buildings/${buildingId}`, { accountHolder: 'SDC Résidence Exemple' });
  return staff.ok.put(`/buildings/${buildingId}/creditor`, { creditorId: newCreditorId() });
}

export const mandateFields = (fields) => ({
  debtorName: 'Léa Exemple',
  iban: DEBTOR_IBAN,
  isAccepted: true,
  ...fields,
});
