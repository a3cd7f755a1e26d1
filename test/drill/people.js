// Owners and a manager who keep working whatever happens, and note in a ledger all that the portal acknowledges.
import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import { signIn } from '#demo/signIn.js';
import { TEST_CARDS } from '#demo/standIns/stripe/index.js';
import { addDays, parisDateOf } from '#domain/dates.js';
import { keepBooks } from '#test/support/bookkeeping.js';
import { createClient } from '#test/support/client.js';
import { buildingFields, STAFF_EMAIL } from '#test/support/copro.js';
import { createPhoto, joinThread, newIncident } from '#test/support/incidents.js';
import { pdfFile } from '#test/support/records.js';
import { createRandom } from './random.js';

const OWNER_COUNT = 4;
/** In a building of their own, whose lots are sold and whose owners are merged. */
const BOOKED_OWNER_COUNT = 6;
const PATIENCE_MS = 180_000;

/** Repeats a request, as the app does, until the portal accepts or refuses it. */
async function insist(ledger, send) {
  for (const deadline = Date.now() + PATIENCE_MS; Date.now() < deadline && !ledger.isAbandoned; await delay(150)) {
    const reply = await send().catch(() => ({ status: 'cut' }));
    if (reply.status < 500 && reply.status !== 429) return reply;
    ledger.setbacks[reply.status] = (ledger.setbacks[reply.status] ?? 0) + 1;
  }
  throw new Error('The portal stopped answering.');
}

/** The same, for a request that the portal has no reason to refuse. */
async function achieve(ledger, what, send) {
  const { status, body } = await insist(ledger, send);
  if (status >= 300) throw new Error(`${what} was refused with ${status} ${body.code}.`);
  return body;
}

async function issueCall({ ledger, staff }, lot, random) {
  const dueDate = addDays(parisDateOf(new Date()), 30);
  const call = { id: randomUUID(), lotId: lot.id, label: 'Charges', amountCents: random.between(100, 99_999), dueDate };
  await achieve(ledger, 'A call', () => staff.post('/calls', call));
  ledger.calls.push(call);
  return call;
}

/** Tries a call up to three times, coming back now and then to the card sheet of an earlier try. */
async function pay(world, owner, random) {
  const { ledger, standIns, staff } = world;
  const call = await issueCall(world, owner.lot, random);
  const release = () => owner.post(`/calls/${call.id}/release`).catch(() => {});
  const sheets = [];
  for (let attempt = 0; attempt < 3; attempt += 1) {
    const { status, body } = await insist(ledger, () => owner.post(`/calls/${call.id}/pay`));
    if (status !== 200) {
      await release();
      continue;
    }
    sheets.push(body.clientSecret);
    const enterCard = (card, sheet = body.clientSecret) => standIns.stripe.confirm(sheet, card);
    const behaviours = [
      () => enterCard(TEST_CARDS.succeeds),
      () => [TEST_CARDS.declined, TEST_CARDS.succeeds].forEach((card) => enterCard(card)),
      () => enterCard(TEST_CARDS.declined),
      () => sheets.forEach((sheet) => enterCard(TEST_CARDS.succeeds, sheet)),
      release,
      async function chequeArrives() {
        const cheque = { id: randomUUID(), callIds: [call.id], method: 'cheque' };
        const reply = await insist(ledger, () => staff.post('/payments', cheque));
        if (reply.status < 300) ledger.cheques.push(call.id);
        enterCard(TEST_CARDS.succeeds);
      },
    ];
    await random.pick(behaviours)();
    if (random.between(0, 1) === 0) return;
  }
}

async function fileIncident({ ledger, photo }, owner, random) {
  const id = randomUUID();
  const fields = newIncident(owner, { id, description: `Fuite ${id}`, urgency: random.pick(['normal', 'urgent']) });
  await achieve(ledger, 'An incident', () => owner.post('/incidents', fields));
  const incident = { id, owner, photoCount: 0, messages: [] };
  ledger.incidents.push(incident);
  for (let left = random.between(0, 2); left > 0; left -= 1) {
    const path = `/incidents/${id}/photos?id=${randomUUID()}`;
    await achieve(ledger, 'A photo', () => owner.upload(path, photo));
    incident.photoCount += 1;
  }
}

/** Chat may be down, and then the owner gives up. */
async function writeMessage({ ledger }, owner) {
  const incident = ledger.incidents.findLast((each) => each.owner === owner);
  const text = `Message ${randomUUID()}`;
  const reply = await joinThread(owner, incident)
    .then((thread) => thread.say(text))
    .catch(() => {});
  if (reply?.status === 200) incident.messages.push(text);
}

async function receiveDocument({ ledger, staff }, owner) {
  const id = randomUUID();
  const file = pdfFile('Relevé.pdf', id.repeat(2000));
  await achieve(ledger, 'A document', () => staff.upload(`/documents?lotId=${owner.lot.id}&id=${id}`, file));
  ledger.documents.push({ id, content: file.content });
}

export async function gatherPeople({ url, standIns }) {
  const as = async (email) => createClient(url, await signIn(url, email));
  const staff = await as(STAFF_EMAIL);
  // The faults make requests of their own, which must not meet the busy manager's rate limit.
  await staff.ok.post('/invitations', { email: 'colleague@example.com', role: 'staff' });
  const colleague = await as('colleague@example.com');
  await staff.ok.post('/invitations', { email: 'bookkeeper@example.com', role: 'staff' });
  async function peopleBuilding(name, count) {
    const building = await staff.ok.post('/buildings', { ...buildingFields(), name });
    const people = [];
    for (let n = 1; n <= count; n += 1) {
      const fields = { number: `${n}`, type: 'apartment', shares: 100 };
      const lot = await staff.ok.post(`/buildings/${building.id}/lots`, fields);
      await staff.ok.post('/invitations', { email: `${name}${n}@example.com`, lotIds: [lot.id] });
      people.push({ ...(await as(`${name}${n}@example.com`)), lot });
    }
    return people;
  }
  const owners = await peopleBuilding('owner', OWNER_COUNT);
  for (const person of [staff, ...owners]) {
    await person.ok.put('/me/push-tokens', { token: standIns.push.registerDevice(), platform: 'android' });
  }
  const ledger = { calls: [], cheques: [], incidents: [], documents: [], setbacks: {}, errors: [], isAbandoned: false };
  const books = keepBooks({
    staff: await as('bookkeeper@example.com'),
    owners: await peopleBuilding('debtor', BOOKED_OWNER_COUNT),
    stripe: standIns.stripe,
    today: parisDateOf(new Date()),
    send: (request) => insist(ledger, request),
  });
  return { staff, colleague, owners, ledger, books, standIns, photo: await createPhoto() };
}

/** @returns a function that lets each finish what they are doing, and stops them */
export function setToWork(world, seed) {
  let isWorking = true;
  const working = world.owners.map(async (owner, index) => {
    const random = createRandom(seed, `owner ${index}`);
    const activities = [pay, pay, pay, fileIncident, writeMessage, receiveDocument];
    for (let activity = fileIncident; isWorking; activity = random.pick(activities)) {
      await activity(world, owner, random).catch((error) => world.ledger.errors.push(error.message));
      await delay(random.between(50, 250));
    }
  });
  const keepingBooks = ['first', 'second'].map(async (name) => {
    const random = createRandom(seed, `${name} bookkeeper`);
    while (isWorking) {
      await world.books.act(random.pick).catch((error) => world.ledger.errors.push(error.message));
      await delay(random.between(100, 400));
    }
  });
  return () => {
    isWorking = false;
    return Promise.all([...working, ...keepingBooks]);
  };
}
