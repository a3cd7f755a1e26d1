import { withoutExtension } from '#domain/documents.js';
import { wordsOf } from '#domain/words.js';
import { datesIn } from './datesInName.js';
import { audienceFor, FIRM_HEADINGS } from './headings.js';

/** @import { Heading } from './headings.js' */

const anyOf = (/** @type {string} */ phrases) => new RegExp(`\\b(${phrases})s?\\b`);
const BANKS = 'bnp|lcl|cic|sg|ca|bred|hsbc|palatine|delubac|societe generale|credit \\w+|caisse d epargne';

/** The first that matches wins, so a name that also reads as a wider heading keeps to the narrower. @type {[Heading, RegExp][]} */
const RESTRICTED = [
  ['lawsuits', anyOf('assignation|jugement|ordonnance|contentieux|refere|tribunal|cour d appel|huissier|litige')],
  ['firmLicence', anyOf('carte pro|carte professionnelle|carte g')],
  ['firmGuarantee', anyOf('garantie financiere')],
  ['firmInsurance', anyOf('(rcp|rc pro|responsabilite civile pro\\w*|assurance|rc) (\\w+ ){0,3}(cabinet|syndic)')],
  ['bankStatements', anyOf(`bancaire|banque|rapprochement|livret a|compte separe|(releve|extrait)s? .*\\b(${BANKS})`)],
  ['ownerList', anyOf('liste (des? )?(coproprietaire|copro|proprietaire)|feuille (de )?presence')],
  ['accounts', anyOf('balance|grand livre|releve general|rgd|charges et produits|etat des depenses|impaye|debiteur')],
  ['notices', anyOf('appels? (de )?(fond|charge|provision)|avis d appel|adf')],
  ['worksFund', anyOf('part (\\w+ ){0,2}fonds (de )?travaux')],
  ['charges', anyOf('decompte|regularisation|releve (individuel )?(de |des )?charge|charges individuelle')],
  ['account', anyOf('compte individuel|releve individuel|situation de compte|etat date|compte coproprietaire')],
];

/** @type {[Heading, RegExp][]} */
const OPEN = [
  [
    'minutes',
    anyOf(
      '(pv|proces verbal|proces verbaux) .*\\b(ag|ago|age|assemblee)|(ag|ago|age|assemblee) .*\\b(pv|proces verbal)|pvag',
    ),
  ],
  ['minutes', anyOf('devis .*\\b(approuve|vote|accepte)')],
  ['meetingPapers', anyOf('convocation|ordre du jour|odj|vote par correspondance')],
  ['rules', anyOf('reglement (de )?(copropriete|copro|interieur)|edd|etat descriptif|modificatif')],
  ['summarySheet', anyOf('fiche (de )?synthe\\w+')],
  ['maintenanceLog', anyOf('carnet (d )?entretien')],
  ['surveys', anyOf('diagnostic|diag|dta|dtg|dpe|crep|amiante|termite|audit energetique|pppt')],
  ['firmContract', anyOf('(contrat|mandat) (de |du |type )*syndic')],
  ['insurance', anyOf('assurance|multirisque|mri|dommages? ouvrage')],
  ['maintenanceContracts', anyOf('maintenance|contrat .*\\b(entretien|ascenseur|chaudiere|chaufferie|extincteur|vmc)')],
  ['contracts', anyOf('contrat|marche|abonnement')],
];

const FOR_THE_COUNCIL = anyOf('conseil syndical|cs');
/** About one person, or unclear: "relevé" may be the bank's or an owner's, and "RCP" the rules or the firm's cover. */
const MAYBE_PRIVATE = anyOf(
  'lot \\d+|appartement|appt|mr|mme|mlle|m(?! \\d| $)|monsieur|madame|releve|confidentiel|sinistre|mise en demeure|relance|' +
    'contrat (de )?travail|cdi|cdd|gardien|gardienne|concierge|salaire|paie|bail|locataire',
);
const LIABILITY_COVER = anyOf('rc pro|rc professionnelle|responsabilite civile pro\\w*|(attestation|assurance) rcp');

/** Papers that run for a period, unlike a statement "du 1er au 31 mars". @type {Heading[]} */
const WITH_A_TERM = ['insurance', 'contracts', 'maintenanceContracts', 'firmContract', ...FIRM_HEADINGS];

/** @param {[Heading, RegExp][]} patterns @param {string} words */
const firstMatch = (patterns, words) => patterns.find(([, pattern]) => pattern.test(words))?.[0];

/** @param {string} words @returns {Heading | null} */
function headingIn(words) {
  const restricted = firstMatch(RESTRICTED, words) ?? (LIABILITY_COVER.test(words) ? 'firmInsurance' : undefined);
  if (restricted) return restricted;
  if (FOR_THE_COUNCIL.test(words)) return 'other';
  return MAYBE_PRIVATE.test(words) ? null : (firstMatch(OPEN, words) ?? null);
}

/** @param {string} name */
function titleOf(name) {
  const spaced = /[ _]/.test(name) ? name : name.replace(/(?<!\d)-|-(?!\d)/g, ' ');
  const title = spaced
    .replace(/[_\s]+/g, ' ')
    .replace(/( \(\d\)| - copie)+$/i, '')
    .trim();
  return title.charAt(0).toUpperCase() + title.slice(1);
}

/** Folded, with "CarnetEntretien2026" in three. @param {string} name */
function wordsIn(name) {
  const parted = name
    .normalize()
    .replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2')
    .replace(/(\p{L})(\d)/gu, '$1 $2')
    .replace(/(\d)(\p{L})/gu, '$1 $2');
  return wordsOf(parted).join(' ');
}

/** @param {string} words */
const soundsRestricted = (words) =>
  [FOR_THE_COUNCIL, MAYBE_PRIVATE, LIABILITY_COVER].some((pattern) => pattern.test(words)) ||
  !!firstMatch(RESTRICTED, words);

/**
 * What a file's name says of it. A name that is unclear gets no heading, so that someone must choose who reads it, and
 * so does a contract found in a folder of lawsuits.
 * @param {string} fileName
 * @param {string} [folder]
 */
export function proposeFiling(fileName, folder = '') {
  const name = withoutExtension(fileName.normalize());
  const words = wordsIn(name);
  const heading = soundsRestricted(wordsIn(folder)) && !soundsRestricted(words) ? null : headingIn(words);
  const { datedOn, expiresOn, periodEnd } = datesIn(words);
  return {
    title: titleOf(name),
    heading,
    audience: audienceFor({ heading }, FOR_THE_COUNCIL.test(words) ? 'council' : 'building'),
    datedOn,
    expiresOn: expiresOn ?? (heading && WITH_A_TERM.includes(heading) ? periodEnd : null),
  };
}
