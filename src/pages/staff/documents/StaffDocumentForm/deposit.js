import { DOCUMENT_FORMATS, filedDocumentRules, MAX_DOCUMENT_BYTES, withoutExtension } from '#domain/documents';
import { audienceBoundTo, filingRules, isFirmHeading } from '#domain/filing/headings';
import { proposeFiling } from '#domain/filing/proposal';
import { parisDateOf } from '#domain/dates';
import { checkFields } from '#domain/validation';
import { newId } from '#src/utils/ids';

/** @import { PickedFile } from '#src/utils/device/filePicker' */

/** @typedef {ReturnType<typeof entryOf>} Entry A file that waits to be sent. Its id is that of the document it makes. */
/** @typedef {{ isForLot: boolean, buildingId?: string, lotId?: string }} Destination */

/** @param {PickedFile} file */
export function entryOf(file) {
  const proposal = proposeFiling(file.name, file.folder);
  const lotId = /** @type {string | undefined} */ (undefined);
  return { id: newId(), file, ...proposal, datedOn: proposal.datedOn ?? parisDateOf(new Date()), lotId };
}

/**
 * The API's fields. A file for one lot needs no heading, since its readers do not depend on one.
 * @param {Entry} entry
 * @param {Destination} destination
 */
export function filingOf({ title, heading, audience: chosen, datedOn, expiresOn, lotId }, destination) {
  const details = { title, datedOn, expiresOn: expiresOn || null };
  if (destination.isForLot)
    return {
      ...details,
      heading: heading ?? 'other',
      audience: /** @type {const} */ ('owner'),
      lotId: destination.lotId,
    };
  const audience = audienceBoundTo(heading) ?? chosen;
  const place = audience === 'owner' ? { lotId } : isFirmHeading(heading) ? {} : { buildingId: destination.buildingId };
  return { ...details, heading: heading ?? undefined, audience, ...place };
}

/**
 * What is wrong with an entry itself, by field. A missing destination is the form's error, not each entry's.
 * @param {Entry} entry
 * @param {boolean} isForLot
 */
export const checkEntry = (entry, isForLot) =>
  checkFields(filingOf(entry, { isForLot, buildingId: 'chosen', lotId: 'chosen' }), {
    ...filedDocumentRules,
    ...filingRules,
  });

/**
 * Spares an upload that the server would refuse.
 * @param {PickedFile} file
 */
export function faultOfFile({ name, size = 0, mimeType = '' }) {
  if (size > MAX_DOCUMENT_BYTES) return 'document_too_large';
  const isOtherFormat = /\.[a-z]{3,4}$/i.test(name) && withoutExtension(name) === name;
  return isOtherFormat && !Object.values(DOCUMENT_FORMATS).some((type) => type === mimeType)
    ? 'unsupported_document'
    : undefined;
}
