/** In the order in which they are shown. */
export const CONTACT_CATEGORIES = /** @type {const} */ (['emergency', 'manager', 'caretaker', 'services']);

/** 15, 18, 112 and the like: listed for safety, but not who to call about a leak. */
const PUBLIC_SERVICE_NUMBER = /^1\d+$/;

/**
 * The number to give for an urgent incident: the building's own, else the firm's. Never a public service.
 * @template {{ buildingId: string | null, category: string, phone: string }} Contact
 * @param {readonly Contact[]} contacts Oldest first.
 * @param {string | null | undefined} buildingId
 * @returns {Contact | null}
 */
export function pickEmergencyContact(contacts, buildingId) {
  const emergency = contacts.filter(({ category }) => category === 'emergency');
  const candidates = [
    ...emergency.filter((contact) => contact.buildingId !== null && contact.buildingId === buildingId),
    ...emergency.filter((contact) => contact.buildingId === null),
  ];
  return candidates.find(({ phone }) => !PUBLIC_SERVICE_NUMBER.test(phone)) ?? null;
}
