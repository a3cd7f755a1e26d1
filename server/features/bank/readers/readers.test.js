import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import { isCalendarDate } from '#domain/dates.js';
import { wordsOf } from '#domain/words.js';
import { workbook } from '#test/support/workbook.js';
import { accountsOf, figuresOf, fixture, IBAN, linesOf, problemsOf, read, SAMPLES } from './fixtures/support.js';
import { camtOf, cfonbOf, csvOf, entryXml, ofxOf, statementXml } from './fixtures/write.js';
import { describeProblems, isSameAccount, readStatementInWorker, STATEMENT_LIMITS } from './index.js';

const EXPECTED = JSON.parse(fixture('statement.expected.json'));
const textOf = (name) => iconv.decode(fixture(name), name.endsWith('xml') ? 'utf8' : 'win1252');
const line = (amountCents, text = 'VIR', date = '2027-01-14') => ({ date, amountCents, text });

for (const name of SAMPLES) {
  test(`${name} gives the expected lines, however it was saved`, async () => {
    const [text, inOrder] = [textOf(name), name.endsWith('csv') ? EXPECTED.toReversed() : EXPECTED];
    const saved = [
      fixture(name),
      iconv.encode(text, 'utf8', { addBOM: true }),
      iconv.encode(text, 'utf16'),
      `${text.replace(/ *\r?\n/g, '\r')}\r\r`,
    ];
    for (const content of saved) {
      const [account, ...others] = await accountsOf(content);
      assert.deepEqual([figuresOf(account.lines), others], [figuresOf(inOrder), []]);
      assert.deepEqual([isSameAccount(account, IBAN), account.closingCents], [true, 2030792]);
      for (const [at, { text: wording }] of inOrder.entries()) {
        assert.equal(wordsOf(account.lines[at].text).at(-1), wordsOf(wording).at(-1));
      }
    }
  });
}

test('a national number is known in each way that banks write it, and no other', () => {
  const iban = 'FR1420041010050500013M02606';
  const fits = (accountNumber, bankCode) => isSameAccount({ iban: null, accountNumber, bankCode }, iban);
  for (const number of [
    '0500013M026',
    '500013m026',
    '0500013M02606',
    '01005 0500013M026',
    iban.slice(4),
    iban.slice(4, -2),
  ]) {
    assert.equal(fits(number), true, number);
  }
  for (const number of ['0500013M027', '13M026', '01006 0500013M026', '000', null])
    assert.equal(fits(number), false, number);
  assert.deepEqual([fits('0500013M026', '20041'), fits('0500013M026', '30006')], [true, false]);
  assert.equal(isSameAccount({ iban: IBAN, accountNumber: null }, iban), false);
});

test('CFONB: the days of each account are joined, and must follow one another', async () => {
  const [first, other] = [cfonbOf([line(500)]), cfonbOf([line(-7)], 0, '98765432109')];
  const accounts = await accountsOf([first, other, cfonbOf([line(-900)], 500)].join('\n\n'));
  assert.deepEqual(
    accounts.map(({ accountNumber, openingCents, closingCents, lines }) => [
      accountNumber,
      openingCents,
      closingCents,
      lines.length,
    ]),
    [
      ['12345678901', 0, -400, 2],
      ['98765432109', 0, -7, 1],
    ],
  );
  assert.deepEqual(await problemsOf(`${first}\n${cfonbOf([line(1)], 600)}`), ['missingPeriod']);
  assert.deepEqual(await problemsOf(`${first}\n${first}`), ['missingPeriod']);
});

test('CFONB: no line breaks, blank currency and decimals, and the payer’s details', async () => {
  const text = textOf('statement.cfonb');
  const lines = await linesOf(text.replace(/\r?\n/g, '').replaceAll('EUR2', '    '));
  assert.deepEqual(figuresOf(lines), figuresOf(EXPECTED));
  assert.deepEqual(
    [lines[2].text, lines[2].payerName, lines[3].payerName],
    ['VIR SEPA MLLE LEFEVRE DUBOIS ANAIS ACOMPTE COPROPRIETE', 'MLLE LEFEVRE DUBOIS ANAIS', null],
  );
  assert.equal((await linesOf(text.replace('LCCCHARGES T1', 'RCNCP10000142')))[0].endToEndId, 'CP10000142');
});

test('a file that does not add up, or stops short, is refused in both languages', async () => {
  const { problems } = await read(textOf('statement.cfonb').replace('0000000018900{', '0000000018800{'));
  assert.match(describeProblems(problems, 'fr')[0].message, /l’écart est de 10,00\s€/);
  assert.match(describeProblems(problems, 'en')[0].message, /the gap is €10\.00/);
  assert.deepEqual(await problemsOf(textOf('statement.camt053.xml').replace('1890.00', '1880.00')), ['unbalanced']);
  const start = (name, mark) => textOf(name).slice(0, textOf(name).lastIndexOf(mark));
  assert.deepEqual(await problemsOf(start('statement.cfonb', '0730006')), ['cutShort']);
  assert.deepEqual(await problemsOf(start('statement.ofx', '<STMTTRN>')), ['cutShort']);
  assert.deepEqual(await problemsOf(start('statement.camt053.xml', '<Ntry>')), ['brokenXml']);
  for (const name of SAMPLES.slice(1)) {
    assert.match((await problemsOf(textOf(name).replaceAll('EUR', 'CHF')))[0], /^notEuros/);
  }
});

test('OFX 2, with two accounts, empty tags, escapes and a sign left to the type', async () => {
  const statement = (id, fields) =>
    `<STMTRS><BANKACCTFROM><ACCTID>${id}</ACCTID></BANKACCTFROM><BANKTRANLIST><STMTTRN>
     <DTPOSTED>20270114120000.000[+1:CET]</DTPOSTED><FITID/>${fields}</STMTTRN></BANKTRANLIST></STMTRS>`;
  const accounts = await accountsOf(`<?xml version="1.0"?><?OFX OFXHEADER="200" VERSION="211"?><OFX>
    ${statement(IBAN, '<TRNAMT>12.500</TRNAMT><NAME>A &amp; B & C</NAME><MEMO></MEMO><BANKACCTTO><ACCTID>5</ACCTID></BANKACCTTO>')}
    ${statement('98765432109', '<TRNTYPE>DEBIT</TRNTYPE><TRNAMT>3</TRNAMT><NAME><MEMO><![CDATA[D < E]]></MEMO>')}</OFX>`);
  assert.deepEqual(
    accounts.map(({ iban, accountNumber, lines }) => [iban ?? accountNumber, ...figuresOf(lines), lines[0].text]),
    [
      [IBAN, '2027-01-14 1250', 'A & B & C'],
      ['98765432109', '2027-01-14 -300', 'D < E'],
    ],
  );
});

const transaction = (euros, name, more = '') =>
  `<TxDtls>${more}<AmtDtls><TxAmt><Amt Ccy="EUR">${euros}</Amt></TxAmt></AmtDtls><RltdPties><Dbtr><Pty><Nm>${name}</Nm></Pty></Dbtr>
   <DbtrAcct><Id><IBAN>DE89370400440532013000</IBAN></Id></DbtrAcct></RltdPties></TxDtls>`;

test('camt: an entry gives a line for each transaction, if they make it up', async () => {
  const amountsOf = async (cents, details) =>
    (await linesOf(statementXml(entryXml(line(cents), details)))).map((each) => [each.amountCents, each.payerName]);
  const both = transaction(10, 'A') + transaction(20, 'B');
  assert.deepEqual(await amountsOf(3000, both), [
    [1000, 'A'],
    [2000, 'B'],
  ]);
  assert.deepEqual(await amountsOf(3100, both), [[3100, null]]);
});

test('camt: a run of direct debits stays whole, and each return has its own line', async () => {
  const debit = (id, more = '') =>
    transaction(10, 'A', `<Refs><EndToEndId>E${id}</EndToEndId><MndtId>M${id}</MndtId></Refs>${more}`);
  const reason = '<RtrInf><Rsn><Cd>AM04</Cd></Rsn></RtrInf>';
  const [run, ...returns] = await linesOf(
    statementXml(
      entryXml(line(2000), `<Btch><PmtInfId>RUN1</PmtInfId></Btch>${debit(1)}${debit(2)}`) +
        entryXml(line(-2000), debit(1, reason) + debit(2, reason)),
    ),
  );
  assert.deepEqual([run.amountCents, run.text, run.endToEndId], [2000, 'REMISE PRELEVEMENTS', 'RUN1']);
  assert.equal(returns.length, 2);
  assert.deepEqual(returns[1], {
    ...line(-1000, 'A'),
    payerName: 'A',
    payerIban: 'DE89370400440532013000',
    endToEndId: 'E2',
    mandateReference: 'M2',
    returnReason: 'AM04',
  });
});

test('camt.052 and .054 read alike, with prefixed tags and without what is pending', async () => {
  const pending = entryXml(line(9), '').replace('BOOK', '<Cd>PDNG</Cd>');
  for (const [message, statement] of [
    ['BkToCstmrAcctRpt', 'Rpt'],
    ['BkToCstmrDbtCdtNtfctn', 'Ntfctn'],
  ]) {
    const xml = statementXml(entryXml(line(5), '') + pending)
      .replaceAll('BkToCstmrStmt', message)
      .replaceAll('Stmt', statement)
      .replace(/<(\/?)(?=\w)/g, '<$1c:');
    assert.deepEqual(figuresOf(await linesOf(xml)), ['2027-01-14 5']);
  }
});

test('a file with no line is never a success', async () => {
  const files = {
    noLines: ['', 'Date;Libellé;Montant\n', ofxOf([]), cfonbOf([]), camtOf([])],
    notAStatement: ['Lot;Tantièmes\n1;100', '<!DOCTYPE html><html><p>Connexion</p></html>', '<Document/>'],
    pdf: ['%PDF-1.7'],
  };
  for (const [code, contents] of Object.entries(files)) {
    for (const content of contents) assert.deepEqual(await problemsOf(content), [code], content);
  }
});

const WRITERS = { csv: csvOf, ofx: ofxOf, cfonb: cfonbOf, camt: camtOf };

test('each format gives back the lines that were written in it', async () => {
  const lines = fc.array(
    fc.record({
      date: fc
        .date({ min: new Date('2001-01-01'), max: new Date('2099-01-01'), noInvalidDate: true })
        .map((day) => day.toJSON().slice(0, 10)),
      amountCents: fc.integer({ min: -99_999_999, max: 99_999_999 }).filter(Boolean),
      text: fc.stringMatching(/^VIR [A-Z\d&<;"'É]{1,12} [A-Z]{1,9}$/),
    }),
    { minLength: 1, maxLength: 8 },
  );
  const property = fc.asyncProperty(lines, async (written) => {
    for (const write of Object.values(WRITERS)) {
      const found = await linesOf(`\ufeff${write(written)}`, { dateOrder: 'dayFirst' });
      assert.deepEqual(
        found.map(({ date, amountCents, text }) => ({ date, amountCents, text })),
        written.map((each) => ({ ...each })),
      );
    }
  });
  await fc.assert(property, { seed: 15, numRuns: 60 });
});

test('a damaged file gives sound lines that add up, or a problem in words', async () => {
  const scraps = [
    '',
    '<',
    '>',
    '</',
    '"',
    ';',
    '\n',
    '-',
    '9',
    '\0',
    '&#x110000;',
    '&#0;',
    '<Ntry>',
    '</Stmt>',
    '<TxDtls>',
    '<STMTTRN>',
    '__proto__',
  ];
  const edit = fc.tuple(
    fc.nat(),
    fc.nat(150),
    fc.oneof(fc.constantFrom(...scraps), fc.string({ unit: 'binary', maxLength: 4 })),
  );
  const sheet = workbook({
    A: [
      ['Date', 'Libellé', 'Montant'],
      ['14/01/2027', 'VIR', 12.5],
    ],
  });
  for (const sample of [...SAMPLES.map(fixture), sheet]) {
    const property = fc.asyncProperty(fc.array(edit, { minLength: 1, maxLength: 3 }), async (edits) => {
      const damaged = edits.reduce((bytes, [place, cut, scrap]) => {
        const at = (place * 7919) % (bytes.length + 1);
        return Buffer.concat([
          bytes.subarray(0, at),
          Buffer.from(scrap),
          bytes.subarray(at + (cut % 3 ? cut % 4 : cut)),
        ]);
      }, sample);
      const { accounts, questions, problems } = await read(damaged);
      const lines = accounts.flatMap((account) => account.lines);
      assert.ok(lines.length + questions.length + problems.length > 0);
      for (const { date, amountCents, text } of lines) {
        assert.ok(isCalendarDate(date) && Number.isSafeInteger(amountCents) && amountCents !== 0);
        assert.ok(text.length <= STATEMENT_LIMITS.textLength && text.isWellFormed() && !text.includes('\0'));
      }
      for (const { openingCents, closingCents, lines: own } of problems.length === 0 ? accounts : []) {
        if (openingCents === null || closingCents === null) continue;
        assert.equal(
          own.reduce((total, each) => total + each.amountCents, openingCents),
          closingCents,
        );
      }
      for (const locale of ['fr', 'en']) {
        for (const { message } of describeProblems(problems, locale))
          assert.doesNotMatch(message, /^(bankFiles|tables)\.|\{\{/);
      }
    });
    await fc.assert(property, { seed: 15, numRuns: Number(process.env.FUZZ_RUNS ?? 120) });
  }
});

test('an upload is read in the worker, up to the limit of lines', async () => {
  const most = Array(STATEMENT_LIMITS.lines).fill(line(100));
  const { accounts, problems } = await readStatementInWorker(Buffer.from(camtOf(most)));
  assert.deepEqual([accounts[0].lines.length, problems], [most.length, []]);
  assert.deepEqual(await problemsOf(cfonbOf([...most, line(1)])), ['tooManyLines']);
});

const folder = mkdtempSync(join(tmpdir(), 'statements-'));
after(() => rmSync(folder, { recursive: true }));

/** Runs the command in a heap of 96 MB, with no setting. */
function check(content, ...options) {
  const [copro, file] = [fileURLToPath(import.meta.resolve('#server/cli/copro.js')), join(folder, 'file')];
  writeFileSync(file, content);
  const command = ['--max-old-space-size=96', copro, 'statement', '--check', file, ...options];
  const { status, stdout } = spawnSync(process.execPath, command, { encoding: 'utf8', env: {} });
  return { status, ...JSON.parse(stdout) };
}

test('the command prints the lines, and takes an answer as an option', () => {
  const text = 'Date,Description,Amount\n01/02/2027,VIR,12.50';
  const asked = check(text);
  assert.deepEqual([asked.status, asked.lines], [1, []]);
  assert.match(asked.problems[0].message, /--date-order dayFirst.*--date-order monthFirst/);
  const answered = check(text, '--date-order', 'dayFirst');
  assert.deepEqual(answered, { status: 0, lines: [line(1250, 'VIR', '2027-02-01')], problems: [] });
});

test('entities, deep nesting and a file past the limit are refused under a memory cap', () => {
  const entities = Array.from({ length: 12 }, (_, at) => `<!ENTITY e${at + 1} "${`&e${at};`.repeat(10)}">`).join('');
  const files = [
    [
      'doctype',
      `<?xml version="1.0"?><!DOCTYPE d [<!ENTITY e0 "a">${entities}]>${camtOf([line(1)]).replace('VIR', '&e12;')}`,
    ],
    ['doctype', `<!DOCTYPE html [<!ENTITY e "a">]>${ofxOf([line(1)])}`],
    ['tooDeep', statementXml('<a>'.repeat(3_000_000))],
    ['tooDeep', `<OFX>${'<A>'.repeat(3_000_000)}`],
    ['fileTooLarge', Buffer.alloc(STATEMENT_LIMITS.fileBytes + 1, 'a')],
  ];
  for (const [code, content] of files) {
    const { status, problems } = check(content);
    assert.deepEqual([status, problems.map((problem) => problem.code)], [1, [code]]);
  }
});
