import { addDays, parisInstant } from '#domain/dates.js';

/** @import { Rules } from '#domain/validation.js' */

export const AUDIENCES = /** @type {const} */ (['building', 'owner', 'council']);
/** @typedef {(typeof AUDIENCES)[number]} Audience */

/** The 18 headings of décret 2019-502, by who sees them, in its order. */
export const STATUTORY_HEADINGS = /** @type {const} */ ({
  building: [
    'rules',
    'summarySheet',
    'maintenanceLog',
    'surveys',
    'insurance',
    'contracts',
    'maintenanceContracts',
    'minutes',
    'firmContract',
  ],
  owner: ['account', 'charges', 'worksFund', 'notices'],
  council: ['accounts', 'bankStatements', 'lawsuits', 'ownerList', 'firmPapers'],
});
/** @typedef {(typeof STATUTORY_HEADINGS)[Audience][number]} StatutoryHeading */

/** The three papers that make up `firmPapers`. They belong to no building, and every council reads them. */
export const FIRM_HEADINGS = /** @type {const} */ (['firmLicence', 'firmInsurance', 'firmGuarantee']);

/** @typedef {Exclude<StatutoryHeading, 'firmPapers'> | (typeof FIRM_HEADINGS)[number] | 'meetingPapers' | 'other'} Heading */

/** What a document can be filed under. @type {Heading[]} */
export const HEADINGS = [
  ...STATUTORY_HEADINGS.building,
  'meetingPapers',
  ...STATUTORY_HEADINGS.council.filter((heading) => heading !== 'firmPapers'),
  ...FIRM_HEADINGS,
  ...STATUTORY_HEADINGS.owner,
  'other',
];

/** The portal fills these from its own data. @type {StatutoryHeading[]} */
export const AUTOMATIC_HEADINGS = [...STATUTORY_HEADINGS.owner, 'ownerList'];

/** Those that a building can be without for a good reason. The firm's papers are never one. @type {StatutoryHeading[]} */
export const EXEMPTABLE_HEADINGS = [...STATUTORY_HEADINGS.building, 'accounts', 'bankStatements', 'lawsuits'];

/** A paper of one of these takes over from the one before, whatever their titles. @type {Heading[]} */
export const SUCCESSIVE_HEADINGS = ['summarySheet', 'maintenanceLog', 'insurance', 'firmContract', ...FIRM_HEADINGS];

export const MAX_DOCUMENTS_AT_ONCE = 1000;
export const MAX_EXEMPTION_LENGTH = 300;
export const EXPIRY_WARNING_DAYS = 90;
const NEW_FOR_DAYS = 30;

/** What was published from this instant on is shown as new. */
export const newSince = (/** @type {string} */ today) => parisInstant(addDays(today, -NEW_FOR_DAYS));

/** @type {Rules} */
export const exemptionRules = { reason: { presence: true, length: { maximum: MAX_EXEMPTION_LENGTH } } };

/** @param {readonly string[]} headings @param {string | null | undefined} heading */
const isAmong = (headings, heading) => !!heading && headings.includes(heading);

export const isFirmHeading = (/** @type {string | null | undefined} */ heading) => isAmong(FIRM_HEADINGS, heading);

/**
 * The only audience that a council's or an owner's heading can have. Any other heading can have all three.
 * @param {string | null | undefined} heading
 * @returns {Audience | undefined}
 */
export function audienceBoundTo(heading) {
  if (isAmong(STATUTORY_HEADINGS.council, heading) || isFirmHeading(heading)) return 'council';
  return isAmong(STATUTORY_HEADINGS.owner, heading) ? 'owner' : undefined;
}

/**
 * Who reads a document when nobody says. A move keeps the audience that it had, so that none widens unasked.
 * @param {{ heading?: Heading | null, audience?: Audience, lotId?: string | null }} asked
 * @param {Audience} [current]
 * @returns {Audience}
 */
export const audienceFor = ({ heading, audience, lotId }, current = 'building') =>
  audience ?? (lotId ? 'owner' : (audienceBoundTo(heading) ?? current));

/** For a filing whose audience is settled. @type {Rules} */
export const filingRules = {
  heading: {
    presence: true,
    custom: {
      test: (heading, { audience }) => (audienceBoundTo(heading) ?? audience) !== audience && 'heading_restricted',
    },
  },
  lotId: { custom: { test: (lotId, { audience }) => audience === 'owner' && !lotId && 'required' } },
  buildingId: {
    custom: {
      test: (id, { audience, heading }) => audience !== 'owner' && !isFirmHeading(heading) && !id && 'required',
    },
  },
};

/**
 * The nearest heading to one of the five kinds, which never changes who reads the document.
 * @param {import('#domain/schemas/documents.js').DocumentKind} kind
 * @param {{ audience: Audience, meetingId?: string }} place
 * @returns {Heading}
 */
export function headingOfKind(kind, { audience, meetingId }) {
  if (kind !== 'statement' && kind !== 'other') return kind;
  if (meetingId) return 'meetingPapers';
  if (kind === 'other' || audience === 'building') return 'other';
  return audience === 'owner' ? 'account' : 'bankStatements';
}

/**
 * @param {Heading} heading
 * @returns {import('#domain/schemas/documents.js').DocumentKind}
 */
export function kindOfHeading(heading) {
  if (heading === 'rules' || heading === 'minutes' || heading === 'insurance') return heading;
  return isAmong(['account', 'charges', 'bankStatements'], heading) ? 'statement' : 'other';
}
