import { AUDIENCES, AUTOMATIC_HEADINGS, FIRM_HEADINGS, STATUTORY_HEADINGS } from './headings.js';

/** @import { Standing } from '#domain/schemas/filing.js' */
/** @import { Audience, Heading, StatutoryHeading } from './headings.js' */

export const HEADING_STATUSES = /** @type {const} */ (['filled', 'automatic', 'exempt', 'expired', 'missing']);

/** @typedef {{ heading: Heading, audience: Audience, expiresOn: string | null }} Papers Those of one heading, with the first expiry that was not renewed. */

/** @param {StatutoryHeading} heading @returns {readonly Heading[]} */
const partsOf = (heading) => (heading === 'firmPapers' ? FIRM_HEADINGS : [heading]);

/**
 * A paper counts only if everyone whom the decree names can read it: a contract kept for the council fills nothing.
 * @param {Papers[]} papers Published, the firm's own included.
 * @param {{ heading: string, reason: string }[]} exemptions
 * @param {string} today
 * @returns {Omit<Standing, 'buildingId' | 'buildingName'>}
 */
export function standingOf(papers, exemptions, today) {
  /** @param {StatutoryHeading} heading @param {Audience} audience @returns {Standing['headings'][number]} */
  function judge(heading, audience) {
    const plain = { heading, audience, expiresOn: null, reason: null, missingParts: [] };
    if (AUTOMATIC_HEADINGS.includes(heading)) return { ...plain, status: 'automatic' };
    const parts = partsOf(heading);
    const found = papers.filter((paper) => paper.audience === audience && parts.includes(paper.heading));
    const [expiresOn = null] = found.flatMap((paper) => paper.expiresOn ?? []).sort();
    const missing = parts.filter((part) => !found.some((paper) => paper.heading === part));
    const isExpired = !!expiresOn && expiresOn < today;
    if (missing.length === 0 && !isExpired) return { ...plain, status: 'filled', expiresOn };
    const reason = exemptions.find((exemption) => exemption.heading === heading)?.reason;
    if (reason) return { ...plain, status: 'exempt', reason };
    const missingParts = parts.length > 1 ? missing : [];
    return { ...plain, status: missing.length > 0 ? 'missing' : 'expired', expiresOn, missingParts };
  }

  const headings = AUDIENCES.flatMap((audience) =>
    STATUTORY_HEADINGS[audience].map((heading) => judge(heading, audience)),
  );
  const inOrder = headings.filter(({ status }) => status !== 'missing' && status !== 'expired');
  return { inOrderCount: inOrder.length, headingCount: headings.length, headings };
}
