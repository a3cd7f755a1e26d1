import { addDays, parisDateOf } from '#domain/dates.js';
import { BUILDINGS, lotOf, USERS } from './property.js';

export const STATEMENT_FILE_NAME = 'releve-exemple-tilleuls.csv';

/**
 * A made-up statement of Les Tilleuls for the last few days, with sure lines, doubtful ones and money out.
 * @param {import('#server/portal.js').Portal} portal
 */
export async function makeSampleStatement({ db, now }) {
  /** @param {number} lotNumber */
  async function ownerOf(lotNumber) {
    const { ownerAccountId, holdingId } = lotOf(BUILDINGS.tilleuls, lotNumber);
    const owner = await db
      .selectFrom('ownerAccounts')
      .innerJoin('calls', 'calls.ownerAccountId', 'ownerAccounts.id')
      .select(['reference', 'amountCents as quarterCents'])
      .where('ownerAccounts.id', '=', ownerAccountId)
      .where('holdingId', '=', holdingId)
      .orderBy('dueDate')
      .executeTakeFirst();
    return owner ?? { reference: '', quarterCents: 40_000 };
  }
  const [fournil, garnier, diallo] = [await ownerOf(1), await ownerOf(8), await ownerOf(10)];

  /** @type {[daysAgo: number, cents: number, wording: string][]} */
  const rows = [
    [4, diallo.quarterCents, `VIR SEPA RECU /DE M MOUSSA DIALLO /MOTIF ${diallo.reference}`],
    [4, -18_640, 'PRLV SEPA ASCENSEURS EXEMPLE SAS FACTURE 1187'],
    [3, 2 * garnier.quarterCents, 'VIR SEPA RECU /DE AGENCE DU CENTRE GERANCE /MOTIF CHARGES LOT 8'],
    [3, 15_000, `VIR PERMANENT MME ${USERS.owner.name.toUpperCase()} PROVISION`],
    [3, 10_000, 'VIR INST MLLE LEFEVRE SOPHIE ACOMPTE'],
    [2, fournil.quarterCents + 5000, 'VIR SEPA RECU /DE SCI DU FOURNIL /MOTIF APPEL DE FONDS'],
    [2, 74_210, 'VIR SEPA RECU /DE MUTUELLE EXEMPLE ASSURANCES /MOTIF INDEMNITE SINISTRE CHEVALIER'],
    [1, 60_000, 'REMISE CHEQUES 0004412'],
    [1, 132_877, 'VIR SEPA RECU /DE STRIPE /MOTIF STRIPE PAYOUT'],
    [1, -1250, 'FRAIS DE TENUE DE COMPTE'],
  ];
  const lines = rows.map(([daysAgo, cents, wording]) => {
    const date = addDays(parisDateOf(now()), -daysAgo).split('-').reverse().join('/');
    const euros = (Math.abs(cents) / 100).toFixed(2).replace('.', ',');
    return [date, wording, cents < 0 ? euros : '', cents > 0 ? euros : ''].join(';');
  });
  const head = ['Relevé fictif', `IBAN;${BUILDINGS.tilleuls.iban}`, '', 'Date;Libellé;Débit euros;Crédit euros'];
  return [...head, ...lines, ''].join('\r\n');
}
