// `npm run fixture`: keeps a data folder, a backup and a device's saved state made by this release, which every later
// release must open. Run it once, when the release's schema is final.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync, constants } from 'node:zlib';
import { startDemo } from '#demo/launch.js';
import { USERS } from '#demo/sampleFirm/property.js';
import { signIn } from '#demo/signIn.js';
import { backUpTo } from '#server/backups/write.js';
import { VERSION } from '#server/version.js';
import { launchChromium } from '#test/harness/chromium.js';
import { createDriver, eventually } from '#test/harness/driver.js';
import { letAppSave, openTab } from '#test/harness/tab.js';
import { prepareBrowserRun } from '#test/harness/webBuild.js';
import { assertBooksAgree } from '#test/support/books.js';
import { createClient } from '#test/support/client.js';
import { readContents } from './contents.js';
import { putFirmToWork } from './firmAtWork.js';
import { readAccountLandmarks, readLandmarks } from './landmarks.js';

/** These have rows only while a statement's confirmation, or a sign-in, is under way. */
const PASSING_TABLES = ['bank_untold', 'sign_ins'];

/** What the app keeps for an owner who has made a report offline. */
async function readDevice(url) {
  const browser = await launchChromium();
  try {
    const app = createDriver(await openTab(browser, { url, locale: 'fr' }));
    const readSaved = () => app.page().evaluate(() => localStorage.getItem('persist:copro'));
    await app.signIn(USERS.owner.email);
    await eventually(async () => assert.match(await readSaved(), /getMyContacts/));
    await app.tap('Assistance');
    await app.tap('Nouvelle demande');
    await app.choose('Lot', /^Lot /);
    await app.choose('Catégorie', 'Fuite d’eau');
    await app.type('Description', 'Fuite restée en attente');
    await app.goOffline();
    await app.tap('Envoyer la demande');
    await eventually(async () => assert.match(await readSaved(), /Fuite restée en attente/));
    await letAppSave(app.page());
    return await readSaved();
  } finally {
    await browser.close();
  }
}

async function fill(dataDir) {
  const demo = await startDemo({ port: 0, dataDir });
  try {
    const { portal, url } = demo;
    const as = async (email) => createClient(url, await signIn(url, email));
    await putFirmToWork({ ...demo, as });
    const device = await readDevice(url);
    const [owner, staff] = [await as(USERS.owner.email), await as(USERS.manager.email)];
    // From here on nothing may change, so that the folder and the backup hold the same.
    await portal.jobs.stop();
    const landmarks = await readLandmarks(owner);
    const accounts = { token: staff.token, landmarks: await readAccountLandmarks(staff) };
    const expected = { madeAt: new Date(), token: owner.token, landmarks, accounts };
    await writeFile(join(dataDir, 'expected.json'), JSON.stringify(expected));

    await assertBooksAgree(portal.db);
    const { tables } = await readContents(portal);
    const empty = Object.keys(tables).filter((name) => tables[name].length === 0 && !PASSING_TABLES.includes(name));
    assert.deepEqual(empty, [], 'These tables need rows, from demo/sampleFirm or test/operations/firmAtWork.js.');
    await backUpTo(portal, join(dataDir, 'backup.tar.gz'));
    return device;
  } finally {
    await demo.stop();
  }
}

async function keep(name, content) {
  const path = join(import.meta.dirname, name);
  await writeFile(path, content);
  console.log(`Wrote ${path}`);
}

prepareBrowserRun();
const dataDir = await mkdtemp(join(tmpdir(), 'copro-fixture-'));
try {
  const device = await fill(dataDir);
  const content = ['database', 'files', 'backup.tar.gz', 'expected.json'];
  const archive = execFileSync('tar', ['-cf', '-', '-C', dataDir, ...content], { maxBuffer: Infinity });
  // The wide window finds what PostgreSQL's three databases have in common.
  const params = { [constants.BROTLI_PARAM_QUALITY]: 9, [constants.BROTLI_PARAM_LGWIN]: 24 };
  await keep(`fixtures/${VERSION}.tar.br`, brotliCompressSync(archive, { params }));
  await keep(`devices/${VERSION}.json`, device);
} finally {
  await rm(dataDir, { recursive: true });
}
