import { randomUUID } from 'node:crypto';
import groupBy from 'lodash/groupBy.js';
import isEqual from 'lodash/isEqual.js';
import mapKeys from 'lodash/mapKeys.js';
import memoize from 'lodash/memoize.js';
import { lotNumberKey } from '#domain/buildings.js';
import { ownerNameKey } from '#domain/owners.js';
import { keySpeller } from '#server/features/buildings/index.js';
import { finding } from '#server/tables/findings.js';

/** @import { LotType } from '#domain/schemas/lots.js' */
/** @import { HeldLot } from '#server/features/buildings/index.js' */
/** @import { Finding } from '#server/tables/findings.js' */
/** @import { ImportedLot } from './reader/lotReader.js' */

/**
 * Works out what an import would do, from the file's lots and the building's. A blank never erases what is known.
 * @param {object} inputs
 * @param {{ row: number, lot: ImportedLot }[]} inputs.entries
 * @param {(HeldLot & { ownerName: string, startedOn: string | null })[]} inputs.existing
 * @param {{ holdingId: string, email: string }[]} inputs.knownEmails Those ever invited to, or linked to, a holding.
 * @param {LotType} [inputs.defaultType]
 */
export function planImport({ entries, existing, knownEmails, defaultType }) {
  const unseen = new Map(existing.map((lot) => [lotNumberKey(lot.number), lot]));
  const knownByHolding = groupBy(knownEmails, 'holdingId');
  const spell = memoize(keySpeller(existing));
  /** @type {(Omit<HeldLot, 'type'> & { type: LotType | undefined, ownerName: string })[]} */
  const created = [];
  /** @type {typeof existing} */
  const updated = [];
  /** @type {{ email: string, holdingId: string }[]} */
  const invitees = [];
  /** @type {Finding[]} */
  const warnings = [];
  let untypedCount = 0;

  for (const { row, lot: given } of entries) {
    const { emails, ...lot } = { ...given, keys: mapKeys(given.keys, (_, name) => spell(name)) };
    const numberKey = lotNumberKey(lot.number);
    const current = unseen.get(numberKey);
    unseen.delete(numberKey);

    if (!current) {
      const holdingId = randomUUID();
      if (!lot.type) untypedCount += 1;
      created.push({
        ...lot,
        id: randomUUID(),
        holdingId,
        ownerAccountId: randomUUID(),
        type: lot.type ?? defaultType,
        ownerName: lot.ownerName ?? '',
      });
      invitees.push(...emails.map((email) => ({ email, holdingId })));
      continue;
    }

    const merged = {
      ...current,
      type: lot.type ?? current.type,
      floor: lot.floor ?? current.floor,
      surfaceM2: lot.surfaceM2 ?? current.surfaceM2,
      shares: lot.shares,
      keys: { ...current.keys, ...lot.keys },
      ownerName: current.ownerName || (lot.ownerName ?? ''),
    };
    if (!isEqual(merged, current)) updated.push(merged);

    // An old file may still list the seller, who must not be let into the buyer's holding.
    const { number, holdingId } = current;
    const known = (knownByHolding[holdingId] ?? []).map(({ email }) => email);
    const newEmails = emails.filter((email) => !known.includes(email));
    if (lot.ownerName && ownerNameKey(lot.ownerName) !== ownerNameKey(merged.ownerName)) {
      warnings.push(
        finding('ownerChanged', { row, value: lot.ownerName, params: { number, current: merged.ownerName } }),
      );
    } else if (!lot.ownerName && newEmails.length > 0 && (known.length > 0 || current.startedOn)) {
      warnings.push(finding('unnamedOwner', { row, params: { number } }));
    } else {
      invitees.push(...newEmails.map((email) => ({ email, holdingId })));
    }
  }

  const invitations = Object.values(groupBy(invitees, 'email')).map((group) => ({
    email: group[0].email,
    holdingIds: group.map(({ holdingId }) => holdingId),
  }));
  const absentNumbers = [...unseen.values()].map(({ number }) => number);
  return { created, updated, untypedCount, invitations, absentNumbers, warnings };
}
