// What banks call their columns.
import { wordsOf } from '#domain/words.js';

/** @typedef {(typeof ROLES)[number][0]} Role */

/** Units and asides, which change nothing: "Montant (EUROS)", "Date de l'opération (UTC)". */
const ASIDES = new Set('en in eur euro euros ttc utc de d du l la of the'.split(' '));

/** The first that fits is taken. */
const ROLES = /** @type {const} */ ([
  [
    'ignored',
    /\b(?:francs?|frf|tva|ht|vat|categorie|category|pointage|origine|original|orig|frais|fees?)\b|^suggested/,
  ],
  [
    'ignored',
    /^(?:montant|devise|amount|currency).* local$|^(?:nom|libelle|intitule) compte$|^account ?(?:label|name)$/,
  ],
  ['balance', /^(?:nouveau )?solde\b|balance\b/],
  [
    'bookingDate',
    /^(?:date )?compta(?:ble|bilisation)?$|^(?:booking|posting|posted|completed|settlement) date|^date (?:fin|completed|booked)$/,
  ],
  ['valueDate', /^(?:date ?)?val(?:eur)?\b|^value date/],
  [
    'date',
    /^(?:dates?|dt|jour)$|^(?:date|dt) ?(?:op|ope|operation|transaction|ecriture|mouvement|execution)\b|^(?:operation|transaction) date/,
  ],
  ['otherDate', /^date\b|\bdate$/],
  ['side', /^(?:sens|signe|side|direction|d c|c d|dc|db cr|cr db)\b|^(?:debit credit|credit debit)$/],
  [
    'debit',
    /^(?:montant |mouvement )?(?:debits?|depenses?|sorties?|decaissements?|retraits?|withdrawals?|(?:money|paid) out)\b/,
  ],
  [
    'credit',
    /^(?:montant |mouvement )?(?:credits?|recettes?|entrees?|encaissements?|versements?|deposits?|money|paid)\b/,
  ],
  ['amount', /^(?:montants?|mnt|mt|somme|(?:total |transaction )?amount)\b/],
  ['currency', /^(?:devise|monnaie|currency)\b/],
  ['status', /^(?:statut|etat|status|state)$/],
  ['payerIban', /^iban (?:contrepartie|emetteur|tiers|payeur|donneur|debiteur)|^(?:counterparty|payer) iban$/],
  [
    'payerName',
    /^(?:nom )?(?:contrepartie|emetteur|tiers|payeur|donneur ordre|debiteur)$|^(?:counterparty|payer|payee)(?: name)?$/,
  ],
  ['account', /^(?:iban|rib)(?: compte)?$|^(?:(?:n|no|num|numero) )?compte$|^account ?(?:num|number|no)?$/],
  ['shortText', /^libelle (?:simplifie|court)$|^(?:type|nature)\b|^operations?$/],
  [
    'text',
    /^(?:libelles?|lib|label|wording|text|texte|description|designation|intitule|details?|motif|objet|memo|narrative|communication)\b/,
  ],
  ['moreText', /^(?:informations?|infos?|complements?|references?|ref|commentaires?|comments?)\b/],
]);

/** @param {string} heading */
function roleOf(heading) {
  const words = wordsOf(heading);
  const bare = (words.length === 2 && words.every(({ length }) => length === 1) ? words : withoutAsides(words)).join(
    ' ',
  );
  const role = ROLES.find(([, pattern]) => pattern.test(bare))?.[0];
  return role ?? null;
}

const withoutAsides = (/** @type {string[]} */ words) => words.filter((word) => !ASIDES.has(word));

/** @type {Role[]} The best first. */
export const DATE_ROLES = ['bookingDate', 'date', 'otherDate', 'valueDate'];

/** @type {import('#server/tables/header.js').Vocabulary & { roleOf: typeof roleOf }} */
export const VOCABULARY = {
  roleOf,
  isComplete: (roles) => DATE_ROLES.some((role) => roles.has(role)) && (roles.has('amount') || roles.has('credit')),
};

/** Whether the headings are French, which is a sign that the day comes first. @param {string[]} headings */
export const isFrench = (headings) =>
  headings
    .flatMap(wordsOf)
    .some((word) => /^(?:libelles?|montant|solde|valeur|euros|devise|intitule|dateop)$/.test(word));
