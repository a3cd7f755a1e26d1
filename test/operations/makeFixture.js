// `npm run fixture`: keeps a data folder and a backup made by this release, which every later release must open.
// Run it once, when the release's schema is final.
import { execFileSync } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync, constants } from 'node:zlib';
import { startDemo } from '#demo/launch.js';
import { signIn } from '#demo/signIn.js';
import { backUpTo } from '#server/backups/write.js';
import { VERSION } from '#server/version.js';
import { createClient } from '#test/support/client.js';
import { readLandmarks } from './landmarks.js';

const dataDir = await mkdtemp(join(tmpdir(), 'copro-fixture-'));
const demo = await startDemo({ port: 0, dataDir });
const owner = createClient(demo.url, await signIn(demo.url, 'owner@example.com'));
const expected = { madeAt: new Date(), token: owner.token, landmarks: await readLandmarks(owner) };
await writeFile(join(dataDir, 'expected.json'), JSON.stringify(expected));
await backUpTo(demo.portal, join(dataDir, 'backup.tar.gz'));
await demo.stop();

const content = ['database', 'files', 'backup.tar.gz', 'expected.json'];
const archive = execFileSync('tar', ['-cf', '-', '-C', dataDir, ...content], { maxBuffer: Infinity });
// The wide window finds what PostgreSQL's three databases have in common.
const params = { [constants.BROTLI_PARAM_QUALITY]: 9, [constants.BROTLI_PARAM_LGWIN]: 24 };
const path = join(import.meta.dirname, `fixtures/${VERSION}.tar.br`);
await writeFile(path, brotliCompressSync(archive, { params }));
await rm(dataDir, { recursive: true });
console.log(`Wrote ${path}`);
