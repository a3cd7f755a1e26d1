import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { brotliDecompressSync } from 'node:zlib';
import { backUpTo } from '#server/backups/write.js';
import { senderName, writeNotice } from '#server/features/notifications/wording.js';
import { VERSION } from '#server/version.js';
import { assertBooksAgree } from '#test/support/books.js';
import { createClient } from '#test/support/client.js';
import { runCopro } from '#test/support/copro.js';
import { createTestInstallation } from '#test/support/database.js';
import { startTestPortal } from '#test/support/portal.js';
import { readAccountLandmarks, readLandmarks } from './landmarks.js';
import { findLosses } from './lostInUpgrade.js';

const FOLDER = join(import.meta.dirname, 'fixtures');
const EMBEDDED = Object.fromEntries(
  ['DATABASE_URL', 'S3_ENDPOINT', 'S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'].map((name) => [name, '']),
);

/** By release, the columns that later migrations drop or rewrite on purpose. Each has a test beside its feature. */
const REWRITTEN = {
  '1.0.0.tar.br': [
    'holdings.owner_name',
    'notifications.params',
    'notifications.target_id',
    'notifications.target_type',
    'payments.is_surplus',
  ],
};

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
    const { madeAt, token, landmarks, accounts } = JSON.parse(readFileSync(join(dataDir, 'expected.json'), 'utf8'));

    async function assertOpensWhole(env) {
      const server = await startTestPortal({ env, now: madeAt });
      try {
        const [earlier, later] = [join(dataDir, 'backup.tar.gz'), join(dataDir, 'upgraded.tar.gz')];
        await backUpTo(server.portal, later);
        assert.deepEqual(await findLosses(earlier, later, REWRITTEN[name] ?? []), []);
        await assertBooksAgree(server.db);

        const owner = createClient(server.url, { token });
        await owner.ok.get('/home');
        assert.deepEqual(await readLandmarks(owner), landmarks);
        if (accounts)
          assert.deepEqual(await readAccountLandmarks(createClient(server.url, accounts)), accounts.landmarks);
        await assertNoticesReadWell(server.db);
      } finally {
        await server.stop();
      }
    }

    await t.test('opens from its folder', () => assertOpensWhole({ ...EMBEDDED, COPRO_DATA: dataDir }));

    await t.test('is restored from its backup', async () => {
      const { env, remove } = await createTestInstallation();
      t.after(remove);
      const { code, stderr } = await runCopro(['restore', join(dataDir, 'backup.tar.gz')], env);
      assert.equal(code, 0, stderr);
      await assertOpensWhole(env);
    });
  });
}
