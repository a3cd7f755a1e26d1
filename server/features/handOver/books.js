// The list of lots, owners and balances, laid out as the import reads it, and the entries behind those balances.
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import uniq from 'lodash/uniq.js';
import { CAPACITY_NAMES } from '#domain/names/capacities.js';
import { LOT_TYPE_NAMES } from '#domain/names/lotTypes.js';
import { formatPhone } from '#domain/phone.js';
import { findCostKeys, lockBuildings } from '#server/features/buildings/index.js';
import { dateCell, moneyCell, readEntries } from '#server/features/money/index.js';

/** @import { Db } from '#server/db/database.js' */
/** @typedef {Awaited<ReturnType<typeof readBooks>>} Books */

const ADDRESS_LINES = [0, 1, 2, 3];

/**
 * As they stand at one instant, so that the list and the entries agree whatever is recorded during the download.
 * @param {Db} db
 * @param {string} buildingId
 * @param {string} today
 */
export const readBooks = (db, buildingId, today) =>
  db.transaction().execute(async (trx) => {
    await lockBuildings(trx, [buildingId]);
    /** @type {(figure: string, condition: unknown) => import('kysely').RawBuilder<number>} */
    const ofEntries = (figure, condition) =>
      sql`(select coalesce(${sql.raw(figure)}, 0)::bigint from account_entries where owner_account_id = owner_accounts.id and ${condition})`;
    const accounts = await trx
      .selectFrom('ownerAccounts')
      .select(['id', 'name', 'code', 'reference', 'address', 'email', 'phone', 'delivery'])
      .select((eb) => [
        ofEntries('sum(amount_cents)', sql`date <= ${today}`).as('balanceCents'),
        ofEntries('max(position)', sql`true`).as('lastPosition'),
        jsonArrayFrom(
          eb
            .selectFrom('ownerPeople')
            .select(['name', 'capacity', 'email', 'phone'])
            .whereRef('ownerAccountId', '=', 'ownerAccounts.id')
            .orderBy('position'),
        ).as('people'),
      ])
      .where('buildingId', '=', buildingId)
      .orderBy('name')
      .orderBy('reference')
      .execute();
    /** @type {import('kysely').RawBuilder<string[]>} */
    const emails = sql`array(
      select lower(email) from holding_owners join users on users.id = user_id
      where holding_id = holdings.id and is_email_verified
      union
      select lower(email) from invitation_holdings join invitations on invitations.id = invitation_id
      where holding_id = holdings.id and invitations.status = 'pending' order by 1)`;
    const lots = await trx
      .selectFrom('lots')
      .innerJoin('holdings', 'holdings.lotId', 'lots.id')
      .select(['number', 'type', 'floor', 'surfaceM2', 'shares', 'keys', 'ownerAccountId', emails.as('emails')])
      .where('buildingId', '=', buildingId)
      .where('endedOn', 'is', null)
      .orderBy('position')
      .orderBy('lots.id')
      .execute();
    return { today, accounts, lots, keyNames: (await findCostKeys(trx, buildingId)).map(({ name }) => name) };
  });

/** With three decimals, 1,480 could be read as thousands. @param {number | null | undefined} figure */
const figureCell = (figure) => (!figure || Number.isInteger(figure) ? figure : figure.toFixed(4).replace('.', ','));

/** A spreadsheet takes a leading + or - for the start of a formula. @param {string | null} phone */
const phoneCell = (phone) => phone && formatPhone(phone).replace('+', '00');
const floorCell = (/** @type {number | null} */ floor) => (floor && floor < 0 ? `Sous-sol ${-floor}` : floor);
const sideCells = (/** @type {number} */ cents) => [
  cents >= 0 ? moneyCell(cents) : null,
  cents < 0 ? moneyCell(-cents) : null,
];

/** The reference keeps namesakes apart where the firm gave no code. @param {Books['accounts'][number]} account */
const codeOf = ({ code, reference }) => code ?? reference;

/**
 * A row for each of the account's people.
 * @param {Books['accounts'][number]} account
 * @param {string[]} [emails] Of those who have the lot, or are invited to it. A seller has none.
 */
function ownerCells(account, emails) {
  const { name, people, address, delivery, balanceCents } = account;
  const shared = [
    ...ADDRESS_LINES.map((line) => address?.lines[line]),
    ...[address?.postcode, address?.city, address?.country],
    delivery === 'post' ? 'Courrier' : 'E-mail',
    ...sideCells(balanceCents),
  ];
  const [first, ...others] = people;
  const otherEmails = others.map(({ email }) => email);
  const unnamedEmails = (emails ?? []).filter((email) => !otherEmails.includes(email));
  const lead = {
    name: first?.name ?? (emails ? null : name),
    capacity: first?.capacity,
    email: uniq([account.email, first?.email, ...unnamedEmails].filter(Boolean)).join(', '),
    phone: account.phone ?? first?.phone,
  };
  return [lead, ...others].map(({ capacity, ...person }) => [
    ...[codeOf(account), name, person.name],
    emails ? capacity && CAPACITY_NAMES.fr[capacity] : 'Vendeur',
    ...[person.email, phoneCell(person.phone ?? null), ...shared],
  ]);
}

/** @param {Books} books */
export function* listRows({ today, accounts, lots, keyNames }) {
  const lotHeadings = ['N° lot', 'Nature', 'Étage', 'Surface', 'Tantièmes', ...keyNames.map((name) => `Clé : ${name}`)];
  yield [
    ...lotHeadings,
    ...['Code copropriétaire', 'Titre du compte', 'Nom', 'Qualité', 'E-mail', 'Téléphone'],
    ...ADDRESS_LINES.map((line) => `Adresse ${line + 1}`),
    ...['Code postal', 'Ville', 'Pays', 'Mode d’envoi'],
    ...['débiteur', 'créditeur'].map((side) => `Solde ${side} au ${dateCell(today)}`),
  ];
  const accountOf = keyBy(accounts, 'id');
  for (const { number, type, floor, surfaceM2, shares, keys, ownerAccountId, emails } of lots) {
    const figures = [surfaceM2, shares, ...keyNames.map((name) => keys[name])].map(figureCell);
    const lot = [number, LOT_TYPE_NAMES.fr[type], floorCell(floor), ...figures];
    for (const owner of ownerCells(accountOf[ownerAccountId], emails)) yield [...lot, ...owner];
  }
  const held = groupBy(lots, 'ownerAccountId');
  for (const seller of accounts.filter(({ id, balanceCents }) => !held[id] && balanceCents !== 0))
    for (const owner of ownerCells(seller)) yield [...lotHeadings.map(() => null), ...owner];
}

/**
 * @param {Db} db
 * @param {Books} books
 */
export async function* entryRows(db, { today, accounts }) {
  yield [
    'Code copropriétaire',
    'Titre du compte',
    'Date',
    'Libellé',
    'Lot',
    'Débit',
    'Crédit',
    'Solde débiteur',
    'Solde créditeur',
    'À venir',
  ];
  for (const account of accounts.filter(({ lastPosition }) => lastPosition > 0)) {
    for await (const entry of readEntries(db, account.id, account.lastPosition, 'fr')) {
      const { date, label, lotNumber, amountCents, balanceCents } = entry;
      const figures = [amountCents, balanceCents].flatMap(sideCells);
      yield [codeOf(account), account.name, dateCell(date), label, lotNumber, ...figures, date > today ? 'Oui' : null];
    }
  }
}
