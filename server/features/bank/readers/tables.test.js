// The layouts follow those that public projects parse. Their data is invented.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import iconv from 'iconv-lite';
import { workbook } from '#test/support/workbook.js';
import { accountsOf, figuresOf, IBAN, linesOf, problemsOf, read } from './fixtures/support.js';
import { describeQuestions, isSameAccount } from './index.js';

const WEEK = ['2027-01-04 189000', '2027-01-05 -18640', '2027-01-06 30000'];
const [PAUL, LIFT, ANAIS] = ['ARNAUD PAUL', 'COLIN ASCENSEURS', 'LEFÈVRE ANAÏS'];

/** Each gives the file, then what it says of its account. */
const LAYOUTS = {
  'BNP Paribas, with no header': [
    `"Compte de chèques";"Compte de chèques";****8901;07/01/2027;;3 003,60
06/01/2027;Virement;Virement reçu;VIR SEPA RECU /DE ${ANAIS} /MOTIF ACOMPTE;300,00
05/01/2027;Prélèvement;Prélèvement SEPA;PRLV SEPA ${LIFT} ECH/050127;-186,40
04/01/2027;Virement;Virement reçu;VIR SEPA RECU /DE ${PAUL} /MOTIF T1;1 890,00`,
    {},
  ],
  'Société Générale': [
    `="0000112345678901";01/01/2027;07/01/2027;3;07/01/2027;3003,60 EUR

Date de l'opération;Libellé;Détail de l'écriture;Montant de l'opération;Devise
06/01/2027;VIR RECU 123456789;VIR RECU 1234567893 DE: ${ANAIS} MOTIF: ACOMPTE;300,00;EUR
05/01/2027;PRELEVEMENT EUROPE;PRELEVEMENT EUROPEEN 55 DE: ${LIFT};-186,40;EUR
04/01/2027;VIR INST RE 345678;VIR INST RE 3456789012 DE: ${PAUL};1890,00;EUR`,
    { isNamed: true },
  ],
  'LCL, with no header and a balance at each end': [
    `01/01/2027;1000,00;;00001 123456A
04/01/2027;1890;Virement;;;VIREMENT ${PAUL};;
05/01/2027;-186,4;Virement;;PRLV SEPA ${LIFT};;0;Divers
06/01/2027;300;Virement;;;VIR INST ${ANAIS};;
07/01/2027;3003,60;;00001 123456A`,
    { accountNumber: '00001123456A' },
  ],
  'La Banque Postale, with francs': [
    `Numéro Compte   ;12345678901
Type         ;CCP
Compte tenu en  ;euros
Date            ;07/01/2027
Solde (EUROS)   ;3003,60
Solde (FRANCS)  ;19702,32

Date;Libellé;Montant(EUROS);Montant(FRANCS)
06/01/2027;"VIREMENT DE ${ANAIS}";300,00;1967,87
05/01/2027;"PRELEVEMENT DE ${LIFT}";-186,40;-1222,70
04/01/2027;"VIREMENT DE ${PAUL}";1890,00;12397,59`,
    { isNamed: true, closingCents: 300360 },
  ],
  'Crédit Mutuel and CIC, with a running balance': [
    `Date;Date de valeur;Débit;Crédit;Libellé;Solde
04/01/2027;05/01/2027;;1890,00;VIR ${PAUL};2890,00
05/01/2027;05/01/2027;-186,40;;PRLV SEPA ${LIFT};2703,60
06/01/2027;07/01/2027;;300,00;VIR ${ANAIS};3003,60`,
    { openingCents: 100000, closingCents: 300360 },
  ],
  'CIC, with commas': [
    `Date d'opération,Date de valeur,Montant,Libellé,Solde
06/01/2027,06/01/2027,300.00,VIR ${ANAIS},3003.60
05/01/2027,05/01/2027,-186.40,PRLV ${LIFT},2703.60
04/01/2027,04/01/2027,1890.00,VIR ${PAUL},2890.00`,
    { openingCents: 100000, closingCents: 300360 },
  ],
  'Caisse d’Épargne and Banque Populaire': [
    `Date de comptabilisation;Libelle simplifie;Libelle operation;Reference;Informations complementaires;Type operation;Categorie;Sous categorie;Debit;Credit;Date operation;Date de valeur;Pointage operation
06/01/2027;LEFEVRE;VIR SEPA ${ANAIS};2700612K1;Acompte;Virement recu;A categoriser;;0;+300,00;05/01/2027;06/01/2027;0
05/01/2027;COLIN;PRLV ${LIFT};2700511;;Prelevement;Logement;;-186,40;;05/01/2027;05/01/2027;0
04/01/2027;ARNAUD;VIR SEPA ${PAUL};2700410K9;T1;Virement recu;A categoriser;;;+1890,00;03/01/2027;04/01/2027;0`,
    {},
  ],
  'BoursoBank, whose balance is the day’s of the export': [
    `dateOp;dateVal;label;category;categoryParent;supplierFound;amount;comment;accountNum;accountLabel;accountbalance
2027-01-06;2027-01-06;"VIR ${ANAIS}";"Virements reçus";"Virements reçus";;300,00;;12345678901;"SDC";3003.60
2027-01-05;2027-01-05;"PRLV SEPA ${LIFT}";"Logement";"Logement";colin;-186,40;;12345678901;"SDC";3003.60
2027-01-04;2027-01-04;"VIR ${PAUL}";"Virements reçus";"Virements reçus";;"1 890,00";;12345678901;"SDC";3003.60`,
    { isNamed: true, openingCents: null },
  ],
  'Qonto, with a line that is not booked': [
    `Statut;Date de la valeur (UTC);Date de l'opération (UTC);Date de l'opération (local);Montant total (TTC);Débit;Crédit;Solde;Devise;Montant total (TTC) (local);Devise (local);Montant total de la TVA;Nom du compte;IBAN du compte;Nom de la contrepartie;IBAN de la contrepartie;Référence
En cours;;07-01-2027 08:00:00;07-01-2027 09:00:00;-12,00;12,00;;;EUR;-12,00;EUR;;Principal;${IBAN};DROGUERIE;;
Exécuté;06-01-2027 08:00:00;06-01-2027 08:00:00;06-01-2027 09:00:00;300,00;;300,00;3003,60;EUR;300,00;EUR;;Principal;${IBAN};${ANAIS};DE89370400440532013000;Acompte
Exécuté;05-01-2027 08:00:00;05-01-2027 08:00:00;05-01-2027 09:00:00;-186,40;186,40;;2703,60;EUR;-186,40;EUR;31,07;Principal;${IBAN};${LIFT};;F1187
Exécuté;04-01-2027 08:00:00;04-01-2027 08:00:00;04-01-2027 09:00:00;1890,00;;1890,00;2890,00;EUR;1890,00;EUR;;Principal;${IBAN};${PAUL};;T1`,
    { isNamed: true, openingCents: 100000 },
  ],
  'a ledger, with sides, balances, totals and wordings on two rows': [
    `Relevé du compte IBAN FR76 3000 6000 0112 3456 7890 189
Date comptable\tNature de l'opération\tSens\tMontant
01/01/27\tAncien solde créditeur\t\t1.000,00
04/01/27\tVIR RECU\tC\t1.890,00
\tDE: ${PAUL}\t\t
05/01/27\tPRLV ${LIFT}\tD\t186,40
06/01/27\tSOLDE CHARGES ${ANAIS}\tC\t300,00
\tTotal des mouvements\t\t2.003,60
07/01/27\tNouveau solde au 07/01/2027\t\t3.003,60`,
    { isNamed: true, openingCents: 100000, closingCents: 300360 },
  ],
  'headings that are not known': [
    `Le;Quoi;Combien\n04/01/2027;${PAUL};1890,00\n05/01/2027;${LIFT};-186,40\n06/01/2027;${ANAIS};300,00`,
    {},
  ],
};

for (const [bank, [text, { isNamed = false, ...expected }]] of Object.entries(LAYOUTS)) {
  test(`layout: ${bank}`, async () => {
    for (const encoding of ['utf8', 'win1252']) {
      const [account, ...others] = await accountsOf(iconv.encode(text, encoding));
      const lines = account.lines.toSorted((a, b) => a.date.localeCompare(b.date));
      assert.deepEqual([figuresOf(lines), others], [WEEK, []]);
      for (const [at, name] of [PAUL, LIFT, ANAIS].entries()) assert.equal(lines[at].text.split(name).length, 2);
      assert.equal(isSameAccount(account, IBAN), isNamed);
      for (const [field, value] of Object.entries(expected)) assert.equal(account[field], value, field);
    }
  });
}

test('a payer’s own columns are kept, for money in only', async () => {
  const lines = await linesOf(LAYOUTS['Qonto, with a line that is not booked'][0]);
  assert.deepEqual(
    lines.map(({ payerName, payerIban }) => [payerName, payerIban]),
    [
      [ANAIS, 'DE89370400440532013000'],
      [null, null],
      [PAUL, null],
    ],
  );
});

test('a workbook gives an account for each sheet, and dates that lost their format', async () => {
  const sheet = (number, ...row) => [[`Compte n° ${number}`], ['Date', 'Libellé', 'Débit', 'Crédit'], row];
  const accounts = await accountsOf(
    workbook({
      Comptes: [['Situation de vos comptes']],
      A: sheet('12345678901', 46391, PAUL, '', 1890),
      B: sheet('98765432109', '05/01/2027', LIFT, 186.4),
    }),
  );
  assert.deepEqual(
    accounts.map(({ accountNumber, lines }) => [accountNumber, ...figuresOf(lines)]),
    [
      ['12345678901', WEEK[0]],
      ['98765432109', WEEK[1]],
    ],
  );
});

test('accounts that follow one another, or share a column, are kept apart', async () => {
  const part = (number, amount) =>
    `Compte courant n° ${number}\n\nDate;Libellé;Débit;Crédit\n04/01/2027;VIR;;${amount}\n`;
  const column =
    'Compte;Date;Libellé;Montant\n11111111111;04/01/2027;A;1\n22222222222;04/01/2027;B;2\n11111111111;05/01/2027;C;3';
  const amountsOf = async (text) =>
    (await accountsOf(text)).map(({ accountNumber, lines }) => [
      accountNumber,
      ...lines.map((line) => line.amountCents),
    ]);
  assert.deepEqual(await amountsOf(part('11111111111', 1) + part('22222222222', 2)), [
    ['11111111111', 100],
    ['22222222222', 200],
  ]);
  assert.deepEqual(await amountsOf(column), [
    ['11111111111', 100, 300],
    ['22222222222', 200],
  ]);
});

test('a date that reads both ways is asked about, unless the file shows the order', async () => {
  const file = (headings, ...days) => [headings, ...days.map((day) => `${day},A,12.50`)].join('\n');
  const english = file('Date,Description,Amount', '01/02/2027');
  const { accounts, questions } = await read(english);
  assert.deepEqual(accounts, []);
  assert.deepEqual(describeQuestions(questions, 'fr'), [
    {
      id: 'dateOrder',
      example: '01/02/2027',
      message: 'Comment lire la date « 01/02/2027 » ?',
      choices: [
        { value: 'dayFirst', example: '2027-02-01', label: 'Le jour, puis le mois' },
        { value: 'monthFirst', example: '2027-01-02', label: 'Le mois, puis le jour' },
      ],
    },
  ]);
  const firstDate = async (...content) => (await linesOf(...content))[0].date;
  assert.equal(await firstDate(english, { dateOrder: 'monthFirst' }), '2027-01-02');
  assert.equal((await read(english, { dateOrder: 'other' })).questions.length, 1);
  assert.equal(await firstDate(file('Date,Description,Amount', '01/02/2027', '01/13/2027')), '2027-01-02');
  assert.equal(await firstDate(file('Date,Libellé,Montant', '01/02/2027', '03/02/2027')), '2027-02-01');
  const resaved = await read(file('Date,Libellé,Montant', '01/02/2027', '01/04/2027'));
  assert.equal(resaved.questions[0].id, 'dateOrder');
});

test('signs that the wordings belie are asked about, unless a balance proves them', async () => {
  const file = (received, paid) =>
    `Date;Libellé;Montant\n14/01/2027;VIR RECU ${PAUL};${received}\n15/01/2027;PRLV ${LIFT};${paid}`;
  for (const [text, sign] of [
    [file('10,00', '4,00'), 'byWording'],
    [file('-10,00', '4,00'), 'reversed'],
  ]) {
    const [question] = (await read(text)).questions;
    assert.deepEqual([question.id, ...question.choices.map(({ value }) => value)], ['sign', 'asWritten', sign]);
    assert.deepEqual(figuresOf(await linesOf(text, { sign })), ['2027-01-14 1000', '2027-01-15 -400']);
  }
  const proven = file('10,00;110,00', '4,00;114,00').replace('Montant', 'Montant;Solde');
  assert.deepEqual(figuresOf(await linesOf(proven)), ['2027-01-14 1000', '2027-01-15 400']);
});

test('unsigned amounts that the running balance belies are refused', async () => {
  const text = 'Date;Libellé;Montant;Solde\n14/01/2027;A;10,00;110,00\n15/01/2027;B;4,00;106,00';
  assert.deepEqual(await problemsOf(text), ['brokenBalance 3']);
});

test('columns that could each be the date, or the amount, are asked about', async () => {
  const text = `14/01/2027;15/01/2027;${PAUL};;10,00\n16/01/2027;17/01/2027;${LIFT};4,00;`;
  const { questions } = await read(text);
  assert.deepEqual(
    questions.map(({ id, choices }) => [id, ...choices.map(({ value }) => value)]),
    [
      ['dateColumn', 'A', 'B'],
      ['amountColumn', 'D', 'E'],
    ],
  );
  assert.deepEqual(figuresOf(await linesOf(text, { dateColumn: 'B', amountColumn: 'E' })), [
    '2027-01-15 1000',
    '2027-01-17 -400',
  ]);
});

test('a missing line shows against the balances', async () => {
  const without = (bank, name) =>
    LAYOUTS[bank][0]
      .split('\n')
      .filter((row) => !row.includes(name))
      .join('\n');
  assert.deepEqual(await problemsOf(without('Crédit Mutuel and CIC, with a running balance', LIFT)), [
    'brokenBalance 3',
  ]);
  assert.deepEqual(await problemsOf(without(Object.keys(LAYOUTS).at(-2), LIFT)), ['unbalanced']);
  assert.deepEqual(await problemsOf(without('LCL, with no header and a balance at each end', LIFT)), ['unbalanced']);
});

test('each row that cannot be read is named', async () => {
  const rows = [
    'Date;Libellé;Débit;Crédit;Devise',
    '31/02/2027;A;;1,00;EUR',
    '14/01/2027;B;;#REF!;EUR',
    '14/01/2027;C;;1.234;EUR',
    '14/01/2027;D;1,00;2,00;EUR',
    '14/01/2027;E;;;EUR',
    '14/01/2027;F;;1,00;USD',
    ';G;;1,00;EUR',
    '14/01/2027;H;;1,00;EUR;I',
    '14/01/2027;J;;99999999999,00;EUR',
    '14/01/2027;K;;1,00;EUR',
  ];
  const codes = 'badDate badAmount ambiguousAmount bothSides noAmount notEuros badDate shiftedRow amountTooLarge';
  assert.deepEqual(
    await problemsOf(rows.join('\n')),
    codes.split(' ').map((code, at) => `${code} ${at + 2}`),
  );
});

test('a debit of the other sign than its column’s is not guessed', async () => {
  const text = 'Date;Libellé;Débit;Crédit\n14/01/2027;A;4,00;\n14/01/2027;B;5,00;\n15/01/2027;ANNULATION;-4,00;';
  assert.deepEqual(await problemsOf(text), ['contrarySign 4']);
});

test('a returned direct debit gives its mandate and reason', async () => {
  const [line] = await linesOf(
    'Date;Libellé;Montant\n14/01/2027;REJET PRLV SEPA AM04 RUM: CP10000142-1 E2E: RUN7-12;-90,00',
  );
  assert.deepEqual([line.mandateReference, line.endToEndId, line.returnReason], ['CP10000142-1', 'RUN7-12', 'AM04']);
});
