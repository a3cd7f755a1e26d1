import { electronicFormatIBAN, composeIBAN } from 'ibantools';

let serial = 0;

/** A valid IBAN that no other test's building has, and the national number in it. */
export function newBankAccount() {
  const number = String(70_000_000_000 + (serial += 1));
  const key = String(97n - (BigInt(`3000600001${number}00`) % 97n)).padStart(2, '0');
  return { number, iban: electronicFormatIBAN(composeIBAN({ countryCode: 'FR', bban: `3000600001${number}${key}` })) };
}

/** @param rows Each is `[date, cents, wording]`. */
export const csvOf = (rows, name = 'releve.csv') => ({
  name,
  content: [
    'Date;Libellé;Débit;Crédit',
    ...rows.map(([date, cents, text]) => {
      const euros = (Math.abs(cents) / 100).toFixed(2).replace('.', ',');
      return [date, text, cents < 0 ? euros : '', cents > 0 ? euros : ''].join(';');
    }),
  ].join('\n'),
});

/** @param rowsByNumber For each account, rows of `[date, cents, name, memo?]`. The name is cut as OFX cuts it. */
export function ofxOf(rowsByNumber) {
  const transactionOf = ([date, cents, name, memo = '.']) =>
    `<STMTTRN><TRNTYPE>OTHER<DTPOSTED>${date.replaceAll('-', '')}<TRNAMT>${(cents / 100).toFixed(2)}<FITID>0<NAME>${name.slice(0, 32)}<MEMO>${memo}</STMTTRN>`;
  const statements = Object.entries(rowsByNumber).map(
    ([number, rows]) =>
      `<STMTTRNRS><STMTRS><CURDEF>EUR<BANKACCTFROM><BANKID>30006<BRANCHID>00001<ACCTID>${number}</BANKACCTFROM><BANKTRANLIST>${rows.map(transactionOf).join('\n')}</BANKTRANLIST></STMTRS></STMTTRNRS>`,
  );
  return {
    name: 'releve.ofx',
    content: `OFXHEADER:100\n\n<OFX><BANKMSGSRSV1>${statements.join('')}</BANKMSGSRSV1></OFX>`,
  };
}

/** The steps of a review, as this staff client. */
export function bankSteps(staff) {
  const reviewOf = (buildingId) => staff.ok.get(`/buildings/${buildingId}/bank-lines/review`);
  const confirm = (buildingId, lines, seen) =>
    staff.ok.post(`/buildings/${buildingId}/bank-lines/confirm`, { lines, seen });
  return {
    reviewOf,
    confirm,
    drop: async (buildingId, file) => (await staff.ok.upload(`/buildings/${buildingId}/statements`, file)).imports[0],
    linesOf: async (buildingId, status) =>
      (await staff.ok.get(`/buildings/${buildingId}/bank-lines?status=${status}`)).items,
    /** Accepts every proposal, sure or not. */
    async confirmProposed(buildingId) {
      const { lines, receipts } = await reviewOf(buildingId);
      return confirm(buildingId, decisionsOf(lines), { receiptIds: receipts.map(({ id }) => id) });
    },
  };
}

export const decisionsOf = (lines) => lines.flatMap(({ id, proposal }) => (proposal ? { id, ...proposal } : []));
