import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { brotliDecompressSync } from 'node:zlib';
import { senderName, writeNotice } from '#server/features/notifications/wording.js';
import { VERSION } from '#server/version.js';
import { createClient } from '#test/support/client.js';
import { runCopro } from '#test/support/copro.js';
import { createTestInstallation } from '#test/support/database.js';
import { startTestPortal } from '#test/support/portal.js';
import { readLandmarks } from './landmarks.js';

const FOLDER = join(import.meta.dirname, 'fixtures');
const EMBEDDED = Object.fromEntries(
  ['DATABASE_URL', 'S3_ENDPOINT', 'S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'].map((name) => [name, '']),
);

async function assertNoticesReadWell(db) {
  const buildings = await db.selectFrom('buildings').select('name').execute();
  const notices = await db.selectFrom('notifications').select(['kind', 'params', 'targetType', senderName]).execute();
  assert.ok(notices.some((notice) => notice.senderName));
  for (const notice of notices) {
    const { title, body } = writeNotice(notice, 'fr');
    assert.doesNotMatch(title + body, /\{\{|undefined/);
    assert.ok(notice.targetType === 'deletionRequest' || buildings.some(({ name }) => body.includes(name)), body);
  }
}

test('this release has left its own data folder', () => {
  assert.ok(readdirSync(FOLDER).includes(`${VERSION}.tar.br`), 'Run "npm run fixture".');
});

for (const name of readdirSync(FOLDER)) {
  test(`the data of ${name}`, async (t) => {
    const dataDir = await mkdtemp(join(tmpdir(), 'copro-fixture-'));
    t.after(() => rm(dataDir, { recursive: true }));
    execFileSync('tar', ['-xf', '-', '-C', dataDir], { input: brotliDecompressSync(readFileSync(join(FOLDER, name))) });
    const { madeAt, token, landmarks } = JSON.parse(readFileSync(join(dataDir, 'expected.json'), 'utf8'));

    async function assertShowsLandmarks(env) {
      const server = await startTestPortal({ env, now: madeAt });
      try {
        const owner = createClient(server.url, { token });
        await owner.ok.get('/home');
        assert.deepEqual(await readLandmarks(owner), landmarks);
        await assertNoticesReadWell(server.db);
      } finally {
        await server.stop();
      }
    }

    await t.test('opens from its folder', () => assertShowsLandmarks({ ...EMBEDDED, COPRO_DATA: dataDir }));

    await t.test('is restored from its backup', async () => {
      const { env, remove } = await createTestInstallation();
      t.after(remove);
      const { code, stderr } = await runCopro(['restore', join(dataDir, 'backup.tar.gz')], env);
      assert.equal(code, 0, stderr);
      await assertShowsLandmarks(env);
    });
  });
}
