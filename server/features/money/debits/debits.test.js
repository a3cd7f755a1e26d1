import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import { figureOn } from '#domain/accounting/standing.js';
import { addDays } from '#domain/dates.js';
import {
  findSentDebits,
  matchDebitCredit,
  matchReturnedDebit,
  selectUnpaidDues,
} from '#server/features/money/index.js';
import { createLog } from '#server/log.js';
import { assertBooksAgree } from '#test/support/books.js';
import { DEBTOR_IBAN, makeCreditor, mandateFields, newCreditorId, OTHER_IBAN } from '#test/support/debits.js';
import { moneySteps } from '#test/support/money.js';
import { readPdf } from '#test/support/pdf.js';
import { startTestPortal } from '#test/support/portal.js';
import { sweepDebits } from './sweep.js';

const DAY_MS = 86_400_000;
const logged = [];
const log = createLog({ logLevel: 'trace' }, { write: (line) => logged.push(line) });
const t = await startTestPortal({ now: '2027-02-01T10:00:00Z', log });
const { issue, read, dayFromNow, issueBatch } = moneySteps(t);
const { staff } = t;
after(() => assertBooksAgree(t.db).finally(() => t.stop()));

const drain = async () => assert.deepEqual(await t.drain(), []);
const sweep = () => sweepDebits(t.portal).then(drain);
async function wait(days) {
  await drain();
  t.clock.advance(days * DAY_MS);
  await t.db.updateTable('sessions').set({ lastUsedAt: t.clock.now() }).execute();
}
const pathOf = (owner) => `/owner-accounts/${owner.lot.ownerAccountId}`;
const sign = (owner, fields) => owner.ok.post(`${pathOf(owner)}/mandates`, mandateFields(fields));
const stateOf = async (owner) => (await staff.ok.get(`/mandates?ownerAccountId=${owner.lot.ownerAccountId}`)).items[0];
const pay = (owner, amountCents, callIds) =>
  staff.ok.post(`${pathOf(owner)}/receipts`, { amountCents, method: 'transfer', callIds });
const balanceOf = async (owner) => (await staff.ok.get(pathOf(owner))).balanceCents;
const codeOf = async (reply) => (await reply).body.code;
const fileOf = async (run) => String(await staff.ok.get(`/debit-runs/${run.id}/file`));

async function newOwner({ buildingId, isSigned = true, ...fields } = {}) {
  const owner = await t.createOwner({ lots: [await t.createLot(buildingId && { buildingId })] });
  if (!buildingId) await makeCreditor(staff, owner.lot.buildingId);
  return { ...owner, mandate: isSigned && (await sign(owner, fields)) };
}

/** What the owner is asked to pay, and what they are told will be debited. */
async function shownTo(owner) {
  const { kind, amountCents, debits } = figureOn((await owner.ok.get('/home')).accounts, dayFromNow(0));
  return [kind, amountCents, ...debits.map((debit) => [debit.date, debit.amountCents])];
}

async function mailsOf(owner, act) {
  await drain();
  const { length } = t.standIns.mail.messagesTo(owner.user.email);
  await act();
  await drain();
  const messages = t.standIns.mail.messagesTo(owner.user.email).slice(length);
  return messages.map(({ subject, text }) => `${subject} ${text}`.replace(/\s+/g, ' ')).join('\n');
}

async function prepare(owner, date = dayFromNow(14)) {
  await drain();
  return staff.ok.post(`/buildings/${owner.lot.buildingId}/debit-runs`, { date });
}

async function running(options) {
  const owner = await newOwner(options);
  const call = await issue(owner.lot, { dueDate: dayFromNow(14) });
  const run = await prepare(owner);
  return { owner, call, run, debitPath: `/debits/${run.debits[0].id}` };
}

test('a creditor id has its check digits, is one building’s, and stays while mandates use it', async () => {
  const owner = await newOwner({ isSigned: false });
  const { id: otherId } = await t.createBuilding();
  const refusalOf = async (id, creditorId) =>
    (await staff.put(`/buildings/${id}/creditor`, { creditorId })).body.fields?.creditorId;
  assert.equal(await refusalOf(otherId, 'FR73ZZZ123456'), 'invalid_creditor_id');
  assert.equal(await refusalOf(otherId, 'fr72 abc 123456'), undefined);
  assert.equal(await refusalOf(owner.lot.buildingId, 'FR72ABC123456'), 'creditor_id_taken');
  await sign(owner);
  assert.equal(await refusalOf(owner.lot.buildingId, ''), 'creditor_in_use');

  const elsewhere = await t.createOwner();
  assert.deepEqual((await elsewhere.ok.get('/mandates')).items, []);
  assert.equal(await codeOf(elsewhere.post(`${pathOf(elsewhere)}/mandates`, mandateFields())), 'no_creditor');
});

test('a mandate is checked, is for members alone, and is confirmed by e-mail at each change', async () => {
  const owner = await newOwner({ isSigned: false });
  const errorsOf = async (fields, who = owner) =>
    (await who.post(`${pathOf(owner)}/mandates`, mandateFields(fields))).body.fields;
  assert.deepEqual(await errorsOf({ iban: 'FR1420041010050500013M02607' }), { iban: 'invalid_iban' });
  assert.deepEqual(await errorsOf({ iban: 'TR330006100519786457841326' }), { iban: 'iban_outside_sepa' });
  assert.deepEqual(await errorsOf({ isAccepted: false }), { isAccepted: 'mandate_not_accepted' });
  assert.deepEqual(Object.keys(await errorsOf({ iban: 'CH9300762011623852957' })), [
    'bic',
    'street',
    'city',
    'country',
  ]);
  assert.deepEqual(await errorsOf({ signedOn: '2020-01-01' }, staff), { signedOn: 'mandate_lapsed' });

  const id = randomUUID();
  const twice = () => Promise.all([sign(owner, { id }), sign(owner, { id })]);
  assert.match(await mailsOf(owner, twice), /^Votre mandat de prélèvement [^\n]*-M1 Compte : FR•• •••• 2606[^\n]*$/);
  const [pdf] = await readPdf(await owner.ok.get(`/mandates/${id}/file`));
  assert.match(pdf, /autorisez \(A\) SDC Résidence Exemple.*8 semaines.*FR\d\dZZZ.*FR14 2004 1010 0505 0001 3M02 606/);

  const ofOneLot = await t.createOwner({ lots: [await t.createLot({ sameOwnerAs: owner.lot })] });
  assert.deepEqual((await ofOneLot.ok.get('/mandates')).items, []);
  assert.equal((await ofOneLot.get(`/mandates/${id}/file`)).status, 404);
  assert.equal((await ofOneLot.post(`${pathOf(owner)}/mandates`, mandateFields())).status, 404);

  assert.match(await mailsOf(owner, () => sign(owner, { iban: OTHER_IBAN })), /a changé.*-M2 Compte : BE•• •••• 7034/);
  assert.equal(await codeOf(owner.post(`/mandates/${id}/end`)), 'mandate_changed');
  const { mandate } = await stateOf(owner);
  assert.match(await mailsOf(owner, () => owner.ok.post(`/mandates/${mandate.id}/end`)), /a pris fin : à la demande/);

  const coHeir = await t.createOwner({ lots: [owner.lot, ofOneLot.lot] });
  const ibanFor = async (reader) =>
    (await readPdf(await reader.ok.get(`/mandates/${id}/file`)))[0].match(/IBAN (.*) Pour/)[1];
  assert.deepEqual(
    [await ibanFor(coHeir), await ibanFor(staff)],
    ['FR•• •••• 2606', 'FR14 2004 1010 0505 0001 3M02 606'],
  );
});

test('the notice announces the total less credit, and the owner is neither asked, reminded nor late', async () => {
  const owner = await newOwner();
  await pay(owner, 5000);
  const date = dayFromNow(20);
  let call;
  const notice = await mailsOf(owner, async () => (call = await issue(owner.lot)));
  assert.match(notice, /Sera prélevé le 21 février 2027 : 400,00 €.*FR•• •••• 2606.*Mandat CP\d+-M1, créancier FR/);
  assert.doesNotMatch((await readPdf(await owner.ok.get(`/calls/${call.id}/notice`)))[0], /FR76|à régler/);
  assert.match((await owner.ok.get('/notifications')).items[0].body, /sera prélevé le 21 février/);
  assert.deepEqual(await shownTo(owner), ['settled', 0, [date, 40_000]]);
  assert.equal(await codeOf(owner.post(`/calls/${call.id}/pay`, {})), 'paid_by_debit');
  assert.deepEqual(await selectUnpaidDues(t.db, { dueDate: date, issuedBefore: new Date(2099, 0) }).execute(), []);
  const runs = `/buildings/${owner.lot.buildingId}/debit-runs`;
  assert.equal(await codeOf(staff.post(runs, { date })), 'run_too_early');

  await wait(22);
  assert.equal((await read(call)).status, 'open');
  assert.deepEqual((await staff.ok.get(`/staff/arrears?buildingId=${owner.lot.buildingId}`)).items, []);
  const work = async () =>
    (await staff.ok.get('/staff/debits')).items.find((one) => one.buildingId === call.buildingId);
  assert.equal((await work()).toPrepare, 1);
  const run = await prepare(owner, date);
  assert.deepEqual(await shownTo(owner), ['settled', 0, [dayFromNow(1), 40_000]]);
  const refund = { amountCents: 100, method: 'transfer', reason: 'Trop-perçu' };
  assert.equal(await codeOf(staff.post(`${pathOf(owner)}/refunds`, refund)), 'not_enough_credit');
  assert.equal(await codeOf(staff.post(`/debit-runs/${run.id}/confirm`)), 'run_not_due');

  await wait(1);
  assert.equal((await work()).toConfirm, 1);
  await Promise.all([1, 2].map(() => staff.ok.post(`/debit-runs/${run.id}/confirm`)));
  assert.deepEqual([(await read(call)).status, await balanceOf(owner), await work()], ['paid', 0, undefined]);
  assert.equal(await codeOf(staff.get(`/debit-runs/${run.id}/file`)), 'run_closed');
  await staff.ok.post(`/debit-runs/${run.id}/unconfirm`);
  assert.deepEqual(await shownTo(owner), ['settled', 0, [run.date, 40_000]]);
});

test('a late call or a late mandate is debited 14 days after its notice, and arrears are not', async () => {
  const owner = await newOwner({ isSigned: false });
  await issue(owner.lot, { amountCents: 7000, dueDate: dayFromNow(-3) });
  await issue(owner.lot, { dueDate: dayFromNow(5) });
  assert.match(
    await mailsOf(owner, () => sign(owner)),
    /Sera prélevé le .*450,00 € Reste à régler vous-même : 70,00 €/,
  );
  await issue(owner.lot, { amountCents: 1000, dueDate: dayFromNow(2) });
  assert.deepEqual(await shownTo(owner), ['due', 7000, [dayFromNow(14), 46_000]]);
});

test('a notice by post holds its debit back until it has gone, 14 days ahead', async () => {
  const lot = await t.createLot();
  await makeCreditor(staff, lot.buildingId);
  const paper = { signedOn: '2019-05-02', lastUsedOn: dayFromNow(-90), reference: 'ANCIEN-12' };
  await staff.ok.post(`${pathOf({ lot })}/mandates`, mandateFields(paper));
  const call = await issue(lot, { dueDate: dayFromNow(14) });
  assert.equal(
    await codeOf(staff.post(`/buildings/${lot.buildingId}/debit-runs`, { date: call.dueDate })),
    'nothing_to_debit',
  );
  await wait(3);
  await staff.ok.get('/notice-pile/file');
  await staff.ok.post('/notice-pile/posted', {});
  assert.equal((await read(call)).debitOn, dayFromNow(14));
  assert.match(await fileOf(await prepare({ lot })), /RCUR<\/SeqTp>.*<MndtId>ANCIEN-12<\/MndtId><DtOfSgntr>2019-05-02/);
});

test('a printed notice leaves a cancelled call out of its debit, and an archived building debits nobody', async () => {
  const lot = await t.createLot();
  const lots = [lot, await t.createLot({ sameOwnerAs: lot })];
  await makeCreditor(staff, lot.buildingId);
  await staff.ok.post(`${pathOf({ lot })}/mandates`, mandateFields({ signedOn: dayFromNow(0) }));
  const batchId = await issueBatch(lots);
  const [withdrawn, kept] = (await staff.ok.get(`/calls?batchId=${batchId}`)).items;
  await staff.ok.post(`/calls/${withdrawn.id}/withdraw`, { reason: 'Erreur' });
  const [page] = await readPdf(await staff.ok.get(`/notice-pile/file?batchId=${batchId}`));
  assert.match(page, /100,00 € seront prélevés/);
  assert.doesNotMatch(page, /en votre faveur/);

  await t.db.updateTable('buildings').set({ archivedAt: t.clock.now() }).where('id', '=', lot.buildingId).execute();
  await sweep();
  assert.equal((await read(kept)).debitOn, null);
});

test('a debit never exceeds its notice, and the owner hears of one that will not happen', async () => {
  const owner = await newOwner();
  const cheque = await pay(owner, 5000);
  const call = await issue(owner.lot, { dueDate: dayFromNow(14) });
  await wait(2);
  await staff.ok.post(`/payments/${cheque.payment.id}/reverse`, { reason: 'Impayé' });
  assert.equal(
    await codeOf(staff.post(`/buildings/${call.buildingId}/debit-runs`, { date: call.dueDate })),
    'nothing_to_debit',
  );
  assert.match(await mailsOf(owner, sweep), /400,00 € annoncé .* n’aura pas lieu.* 450,00 € seront prélevés/);
  await pay(owner, 10_000);
  assert.deepEqual(await shownTo(owner), ['settled', 0, [dayFromNow(14), 35_000]]);
  await pay(owner, 35_000);
  assert.match(await mailsOf(owner, sweep), /^Prélèvement annulé/);

  const forgotten = await issue(owner.lot, { dueDate: dayFromNow(14) });
  await wait(29);
  assert.match(await mailsOf(owner, sweep), /Total à régler .*450,00 €.*n’aura pas lieu/);
  assert.equal((await read(forgotten)).status, 'overdue');

  await issue(owner.lot, { amountCents: 1000 });
  assert.match(
    await mailsOf(owner, () => owner.ok.post(`/mandates/${owner.mandate.id}/end`)),
    /10,00 € .*n’aura pas lieu/,
  );
  assert.deepEqual(await shownTo(owner), ['due', 45_000]);
});

test('the file is the same each time, in SEPA’s characters, and a run never sent is made again', async () => {
  const owner = await newOwner({ debtorName: 'Œuvre Loïc d’Été & <Fils> // 李 🏠' });
  const { buildingId } = owner.lot;
  const abroad = {
    iban: 'CH9300762011623852957',
    bic: 'UBSWCHZH80A',
    street: 'Rue du Rhône 1',
    city: 'Genève',
    country: 'ch',
  };
  const swiss = await newOwner({ buildingId, ...abroad });
  for (const { lot } of [owner, swiss])
    await issue(lot, { label: 'Été "27" <b>', amountCents: 10_010, dueDate: dayFromNow(14) });
  const cancelled = await prepare(owner);
  assert.equal(
    await codeOf(staff.post(`/buildings/${buildingId}/debit-runs`, { date: cancelled.date })),
    'nothing_to_debit',
  );
  await staff.ok.post(`/debit-runs/${cancelled.id}/cancel`);
  assert.equal(await codeOf(staff.post(`/debit-runs/${cancelled.id}/confirm`)), 'run_closed');

  const run = await prepare(owner);
  const file = await fileOf(run);
  assert.match(file, /<NbOfTxs>2<\/NbOfTxs><CtrlSum>200.20<.*FRST<\/SeqTp>.*<Nm>Oeuvre Loic d&apos;Ete \+ Fils</);
  assert.match(file, /<BICFI>UBSWCHZH80A<.*<PstlAdr><TwnNm>Geneve<\/TwnNm><Ctry>CH<\/Ctry><AdrLine>Rue du Rhone 1</);
  assert.match(file.replace(/<[^>]*>|&apos;/g, ''), /^[A-Za-z\d/?:().,'+ -]+$/);
  await sign(owner, { iban: OTHER_IBAN });
  const { creditorId } = await staff.ok.get(`/buildings/${buildingId}/debits`);
  await staff.ok.put(`/buildings/${buildingId}/creditor`, { creditorId: newCreditorId() });
  await wait(14);
  assert.equal(await fileOf(run), file);

  await staff.ok.post(`/debit-runs/${run.id}/confirm`);
  for (const { lot } of [owner, swiss]) await issue(lot, { dueDate: dayFromNow(14) });
  const second = await fileOf(await prepare(owner));
  assert.match(
    second,
    new RegExp(`>FRST</SeqTp>.*${OTHER_IBAN}.*>RCUR</SeqTp>.*<OrgnlCdtrSchmeId>.*${creditorId}.*CH93`),
  );
});

test('a rejection weeks later reverses that receipt alone, says why, and can be taken back', async () => {
  const { owner, call, run, debitPath } = await running();
  await wait(14);
  await staff.ok.post(`/debit-runs/${run.id}/confirm`);
  const { paymentId } = await read(call);
  assert.equal(await codeOf(staff.post(`/payments/${paymentId}/reverse`, { reason: 'Rejet' })), 'debit_receipt');
  await wait(40);
  await pay(owner, 2000);
  const reject = () => Promise.all([1, 2].map(() => staff.ok.post(`${debitPath}/reject`, { reason: 'AC04' })));
  assert.match(await mailsOf(owner, reject), /430,00 €.*a rejeté le prélèvement de 450,00 € .* : compte clôturé/);
  assert.match((await owner.ok.get('/notifications')).items[0].body, /compte clôturé/);
  assert.deepEqual([await shownTo(owner), (await stateOf(owner)).mandate], [['due', 43_000], null]);

  assert.match(await mailsOf(owner, () => staff.ok.post(`${debitPath}/unreject`)), /n’a pas été rejeté/);
  assert.deepEqual([await shownTo(owner), (await stateOf(owner)).mandate.id], [['credit', 2000], owner.mandate.id]);
});

test('what meets a running debit waits for it, and a transfer is kept as credit', async () => {
  const { owner, call, run, debitPath } = await running();
  const sale = { lotIds: [owner.lot.id], saleDate: dayFromNow(0), ownerName: 'Zoé' };
  assert.equal(await codeOf(staff.post(`${pathOf(owner)}/sales`, sale)), 'debit_under_way');
  assert.equal(await codeOf(staff.post(`/calls/${call.id}/withdraw`, { reason: 'Erreur' })), 'debit_under_way');
  await pay(owner, 45_000, [call.id]);
  assert.deepEqual(await shownTo(owner), ['credit', 45_000, [run.date, 45_000]]);
  assert.match(
    await mailsOf(owner, () => owner.ok.post(`/mandates/${owner.mandate.id}/end`)),
    /déjà parti à la banque/,
  );

  await staff.ok.post(`${debitPath}/reject`, { reason: 'AM04' });
  assert.deepEqual([(await read(call)).status, await balanceOf(owner)], ['paid', 0]);
  assert.equal(await codeOf(staff.post(`/debit-runs/${run.id}/cancel`)), 'run_was_sent');
});

test('a corrected batch is announced afresh, unless its file is with the bank', async () => {
  const owner = await newOwner();
  const correct = (id, amountCents) =>
    staff.post(`/call-batches/${id}/correction`, {
      ...{ label: 'Ravalement', dueDate: dayFromNow(3), reason: 'Erreur' },
      lines: [{ key: 'general', amountCents }],
    });
  const { body: corrected } = await correct(await issueBatch([owner.lot]), 12_000);
  assert.deepEqual(await shownTo(owner), ['settled', 0, [dayFromNow(14), 12_000]]);
  assert.equal((await prepare(owner)).totalCents, 12_000);
  assert.equal(await codeOf(correct(corrected.id, 9000)), 'debit_under_way');
});

test('a mandate ends with the last lot, comes back with it, and survives a merge once', async () => {
  const owner = await newOwner();
  const call = await issue(owner.lot);
  const sale = await staff.ok.post(`${pathOf(owner)}/sales`, {
    lotIds: [owner.lot.id],
    saleDate: dayFromNow(0),
    ownerName: 'Zoé',
  });
  assert.deepEqual([(await stateOf(owner)).formerMandates[0].ending, (await read(call)).debitOn], ['noLot', null]);
  assert.match(await mailsOf(owner, () => staff.ok.post(`/sales/${sale.id}/cancellation`, {})), /est rétabli/);
  assert.equal((await read(call)).debitOn, call.dueDate);

  const { buildingId } = owner.lot;
  const [twin, moved] = [await newOwner({ buildingId, iban: OTHER_IBAN }), await newOwner({ buildingId })];
  for (const { lot } of [twin, moved]) await issue(lot, { amountCents: 1000 });
  await staff.ok.post(`${pathOf(owner)}/merges`, { otherIds: [twin.lot.ownerAccountId] });
  await staff.ok.post(`/lots/${moved.lot.id}/move`, { ownerAccountId: owner.lot.ownerAccountId });
  const { mandate, formerMandates, debits } = await stateOf(owner);
  assert.deepEqual(
    [mandate.id, formerMandates[0].ending, (await stateOf(moved)).mandate],
    [owner.mandate.id, 'merged', null],
  );
  assert.deepEqual(
    debits.map((debit) => debit.mandateReference),
    Array(3).fill(mandate.reference),
  );
});

test('a mandate ends when its last lot is deleted', async () => {
  const [owner, other] = [await newOwner(), await newOwner()];
  await staff.ok.delete(`/lots/${owner.lot.id}`);
  await sweep();
  const { mandate, formerMandates } = await stateOf(owner);
  assert.deepEqual([mandate, formerMandates.map(({ ending }) => ending)], [null, ['noLot']]);
  assert.equal((await stateOf(other)).mandate.id, other.mandate.id);
});

test('a statement’s lines find the run, and the debit that came back', async () => {
  const { owner, run } = await running();
  const { date, debits } = run;
  const sent = await findSentDebits(t.db, { buildingId: owner.lot.buildingId, from: date, to: addDays(date, 60) });
  assert.deepEqual(
    matchDebitCredit(sent, { amountCents: 45_000, date }).map((one) => one.debitIds),
    [[debits[0].id]],
  );
  assert.deepEqual(matchDebitCredit(sent, { amountCents: 45_000, date: addDays(date, 11) }), []);
  const [, endToEndId] = /<EndToEndId>(\w+)/.exec(await fileOf(run));
  const returned = (text) => matchReturnedDebit(sent, { amountCents: -45_000, date: addDays(date, 50), text });
  const { reference } = owner.mandate;
  const texts = [`IMPAYE ${endToEndId}`, `RUM ${reference.replace('-', ' ')} AM04`, `RUM ${reference}2`];
  assert.deepEqual(
    texts.map(returned).map(({ evidence, reason }) => [evidence, reason]),
    [
      ['endToEndId', null],
      ['mandateReference', 'AM04'],
      ['amount', null],
    ],
  );
});

test('the IBAN is in no log, job, reply, e-mail or other table', async () => {
  const { owner, run } = await running({ iban: OTHER_IBAN });
  await sql`alter table mandates add constraint broken check (false) not valid`.execute(t.db);
  const failure = await owner.post(`${pathOf(owner)}/mandates`, mandateFields({ iban: OTHER_IBAN }));
  await sql`alter table mandates drop constraint broken`.execute(t.db);
  assert.equal(failure.status, 500);
  log.error({ err: new Error(`bad ${OTHER_IBAN}`) }, 'or BE68 5390 0754 7034');
  await sign(owner, { iban: OTHER_IBAN });

  const { rows: tables } = await sql`
    select table_schema as schema, table_name as name from information_schema.tables
    where table_schema not in ('pg_catalog', 'information_schema') and table_name <> 'mandates'`.execute(t.db);
  const seen = [logged, failure.body, run, await stateOf(owner), await owner.ok.get('/me/data')];
  for (const { schema, name } of tables)
    seen.push((await sql`select * from ${sql.id(schema, name)}`.execute(t.db)).rows);
  seen.push(await mailsOf(owner, () => sign(owner, { iban: OTHER_IBAN })));
  const text = JSON.stringify(seen).replaceAll(' ', '');
  assert.match(text, /debits\.mail/);
  for (const iban of [OTHER_IBAN, DEBTOR_IBAN]) assert.ok(!text.includes(iban.slice(4)), iban);
});

test('an erased person’s mandate ends, and stays as proof for 14 months; an unused one lapses at 36', async () => {
  const { owner, run } = await running();
  const idle = await newOwner();
  assert.equal((await owner.ok.get('/me/data')).mandates[0].reference, owner.mandate.reference);
  await owner.ok.post('/me/deletion-request');
  await staff.ok.post(`/staff/deletion-requests/${owner.user.id}/complete`);
  const kept = async () => (await stateOf(owner)).formerMandates.map((one) => [one.ending, one.debtorName]);
  await wait(14);
  await staff.ok.post(`/debit-runs/${run.id}/confirm`);
  await sweep();
  assert.deepEqual(await kept(), [['erased', 'Léa Exemple']]);

  await wait(1075);
  await sweep();
  assert.deepEqual([await kept(), (await stateOf(idle)).mandate.id], [[['erased', '']], idle.mandate.id]);
  assert.equal((await issue(idle.lot)).debitOn, null);
  await wait(8);
  assert.match(await mailsOf(idle, sweep), /36 mois sans prélèvement/);
});
