// Everything that a line says about each owner that it may concern.
import uniq from 'lodash/uniq.js';
import { callReference, findReferences } from '#domain/accounting/calls.js';
import { findOwnerReferences } from '#domain/wording.js';
import { foldText } from '#domain/words.js';
import { plainCode } from './directory.js';
import { matchName, MAX_NAMESAKES, ownersNamed, readTokens } from './names.js';
import { lotsNamedIn, namesACompany, namesAPerson, outsiderIn, payerKeysOf, tokensOf } from './wording.js';

/** @import { Directory, Listed } from './directory.js' */
/** @import { BankLine } from './wording.js' */

/**
 * @typedef {object} Candidate
 * @property {Listed} owner
 * @property {string | null} reference
 * @property {string[]} callIds The calls whose reference the payer wrote.
 * @property {boolean} hasCode
 * @property {boolean} isKnown Whether staff confirmed this payer for this owner before.
 * @property {import('./names.js').NameMatch} name
 * @property {string | null} lot
 * @property {boolean} hasAmount
 */

const SHORTEST_BARE_CODE = 5;
const CODE_LABEL = /^(?:compte|cpte|cpt|code|client|coproprietaire|copro|ref|reference)$/;
const NUMBER_LABEL = /^(?:n|no|num|numero)$/;
const OTHER_NUMBER = /^(?:lots?|fact|facture|sinistre|contrat|police|dossier|cheques?|chq)$/;

/**
 * A short code could be a year, a flat or a lot, so it counts only after a word such as "compte".
 * @param {string} text
 */
function codesIn(text) {
  const words = (foldText(text).match(/[a-z\d]+(?:[-.][a-z\d]+)*/g) ?? []).filter((word) => !NUMBER_LABEL.test(word));
  return words.flatMap((written, at) => {
    const label = words[at - 1] ?? '';
    if (OTHER_NUMBER.test(label)) return [];
    const glued = /^(?:compte|cpte|cpt|code|ref)(\d+)$/.exec(written)?.[1];
    const isDistinct = (/** @type {string} */ word) => word.length >= SHORTEST_BARE_CODE && /\d/.test(word);
    const isLabelled = CODE_LABEL.test(label) && !/^20[2-4]\d$/.test(written);
    const spaced = isLabelled && /^\d+$/.test(words[at + 1] ?? '') ? [written + words[at + 1]] : [];
    const forms = uniq([written, ...written.split('-')]).filter(
      (word) => isDistinct(word) || (isLabelled && word === written),
    );
    return [...forms, ...spaced, ...(glued ? [glued] : [])].map(plainCode);
  });
}

/**
 * @param {BankLine} line
 * @param {Directory} directory
 */
export function gatherEvidence(line, directory) {
  const written = `${line.text} / ${line.endToEndId ?? ''}`;
  const tokens = readTokens(tokensOf(line), directory);
  const few = (/** @type {Listed[]} */ owners) => owners.slice(0, MAX_NAMESAKES);

  const references = findOwnerReferences(written);
  const calls = uniq(findReferences(written)).flatMap((ending) => directory.calls.get(callReference(ending)) ?? []);
  const referenced = references.flatMap((reference) => directory.byReference.all(reference));
  const coded = codesIn(written).flatMap((code) => few(directory.byCode.all(code)));
  const knownKey = payerKeysOf(line, tokens).find((key) => directory.byPayer.has(key));
  const isKnownByIban = knownKey?.startsWith('iban:') ?? false;
  const known = few(directory.byPayer.all(knownKey ?? ''));
  const lots = lotsNamedIn(line.text).map((number) => ({
    number,
    owners: few(directory.byLot.all(plainCode(number))),
  }));
  const owing = directory.byAmount.all(line.amountCents);

  const owners = new Set([
    ...referenced,
    ...calls.map(({ owner }) => owner),
    ...coded,
    ...known,
    ...ownersNamed(tokens, line.amountCents, directory),
    ...lots.flatMap((lot) => lot.owners),
    ...(owing.length === 1 ? owing : []),
  ]);
  /** @type {Candidate[]} */
  const candidates = [...owners].map((owner) => {
    const callIds = calls.filter((call) => call.owner === owner).map(({ callId }) => callId);
    const quoted = references.find((reference) => directory.byReference.all(reference).includes(owner));
    return {
      owner,
      reference: quoted ?? (callIds.length > 0 ? callReference(callIds[0]) : null),
      callIds,
      hasCode: coded.includes(owner),
      isKnown: known.includes(owner),
      name: matchName(tokens, owner),
      lot: lots.find((lot) => lot.owners.includes(owner))?.number.toUpperCase() ?? null,
      hasAmount: owner.amounts.has(line.amountCents),
    };
  });
  return {
    candidates,
    tokens,
    amountCents: line.amountCents,
    owingCount: owing.length,
    isFromAgency: outsiderIn(tokens) === 'agency',
    isFromPerson: namesAPerson(line.payerName ?? line.text),
    isFromCompany: namesACompany(line.text),
    isKnownByIban,
    isDistinctPayer: isKnownByIban || tokens.filter(({ isPayer }) => isPayer).length > 1,
    hasUnknownReference: references.some((reference) => !directory.byReference.has(reference)),
    hasUnknownLot: lots.some((lot) => lot.owners.length === 0),
  };
}

/** @typedef {ReturnType<typeof gatherEvidence>} Evidence */
