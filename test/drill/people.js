// Owners and a manager who keep working whatever happens, and note in a ledger all that the portal acknowledges.
import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import { signIn } from '#demo/signIn.js';
import { TEST_CARDS } from '#demo/standIns/stripe/index.js';
import { addDays, parisDateOf } from '#domain/dates.js';
import { newBankAccount } from '#test/support/bank.js';
import { keepBooks } from '#test/support/bookkeeping.js';
import { createClient } from '#test/support/client.js';
import { buildingFields, STAFF_EMAIL } from '#test/support/copro.js';
import { createPhoto, joinThread, newIncident } from '#test/support/incidents.js';
import { pdfFile } from '#test/support/records.js';
import { collectDebits } from './money/debits.js';
import { watchMailbox } from './money/mailbox.js';
import { reverseMoney } from './money/reversals.js';
import { callBudgets } from './money/budgets.js';
import { matchStatements } from './money/statements.js';
import { createRandom } from './random.js';
import { achieve, createLedger, insist } from './requests.js';

const OWNER_COUNT = 4;
/** In a building of their own, whose lots are sold and whose owners are merged. */
const BOOKED_OWNER_COUNT = 6;

export async function issueCall({ ledger, staff }, lot, random) {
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

/** A building with an owner, signed in, for each lot. */
export async function peopleBuilding({ url, staff }, name, count, fields) {
  const building = await staff.ok.post('/buildings', buildingFields({ name, ...fields }));
  const people = [];
  for (let n = 1; n <= count; n += 1) {
    const lot = await staff.ok.post(`/buildings/${building.id}/lots`, {
      number: `${n}`,
      type: 'apartment',
      shares: 100,
    });
    await staff.ok.post('/invitations', { email: `${name}${n}@example.com`, lotIds: [lot.id] });
    people.push({ ...(await signInAs(url, `${name}${n}@example.com`)), lot });
  }
  return people;
}

export const signInAs = async (url, email = STAFF_EMAIL) => createClient(url, await signIn(url, email));

export async function gatherPeople({ url, standIns }) {
  const staff = await signInAs(url);
  // Each has a rate limit of their own, and the faults must not meet the busy manager's.
  async function hire(name) {
    await staff.ok.post('/invitations', { email: `${name}@example.com`, role: 'staff' });
    return signInAs(url, `${name}@example.com`);
  }
  const [colleague, bookkeeper, accountant] = await Promise.all(['colleague', 'bookkeeper', 'accountant'].map(hire));
  const { number, iban } = newBankAccount();
  const people = (...details) => peopleBuilding({ url, staff }, ...details);
  const [owners, debtors, payers, members, [refunded]] = await Promise.all([
    people('owner', OWNER_COUNT),
    people('debtor', BOOKED_OWNER_COUNT),
    people('payer', 2, { iban }),
    people('member', 2),
    people('refunded', 1),
  ]);
  for (const person of [staff, colleague, bookkeeper, accountant, ...owners]) {
    await person.ok.put('/me/push-tokens', { token: standIns.push.registerDevice(), platform: 'android' });
  }
  const ledger = createLedger();
  const { stripe } = standIns;
  const today = parisDateOf(new Date());
  const books = keepBooks({
    staff: bookkeeper,
    owners: debtors,
    stripe,
    today,
    send: (request) => insist(ledger, request),
  });
  const office = { ledger, staff: accountant, today };
  const mailbox = watchMailbox(standIns.mail);
  const budgets = callBudgets(office, { owners: members, mailbox });
  const desks = [
    matchStatements(office, { owners: payers, accountNumber: number }),
    budgets,
    await collectDebits(office, { owners: members, mailbox, budgets }),
    reverseMoney(office, { owner: refunded, stripe }),
  ];
  const signedIn = [staff, accountant, ...owners, ...payers, ...members];
  return { staff, colleague, owners, signedIn, ledger, books, desks, mailbox, standIns, photo: await createPhoto() };
}

/** @returns a function that lets each finish what they are doing, and stops them */
export function setToWork(world, seed) {
  let isWorking = true;
  const working = world.owners.map(async (owner, index) => {
    const random = createRandom(seed, `owner ${index}`);
    const activities = [pay, pay, pay, fileIncident, writeMessage, receiveDocument];
    for (let activity = fileIncident; isWorking; activity = random.pick(activities)) {
      await activity(world, owner, random).catch((error) => world.ledger.errors.push(error.message));
      await delay(random.between(500, 1500));
    }
  });
  async function keepAt(name, act, pause) {
    const random = createRandom(seed, name);
    while (isWorking) {
      await act(random).catch((error) => world.ledger.errors.push(error.message));
      await delay(random.between(...pause));
    }
  }
  const keepingBooks = ['first', 'second'].map((name) =>
    keepAt(`${name} bookkeeper`, ({ pick }) => world.books.act(pick), [300, 900]),
  );
  const atDesks = world.desks.map(({ act, pauseMs = [500, 1500] }, index) => keepAt(`desk ${index}`, act, pauseMs));
  return () => {
    isWorking = false;
    return Promise.all([...working, ...keepingBooks, ...atDesks]);
  };
}
