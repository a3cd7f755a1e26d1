import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { createTestBucket } from './bucket.js';
import { copyEmptyDatabase } from './embeddedTemplate.js';

const serverUrl = process.env.TEST_DATABASE_URL;

async function runOnServer(statement) {
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** The settings for a scratch installation: on PostgreSQL when TEST_DATABASE_URL names a server, else embedded. */
export async function createTestInstallation() {
  const dataDir = await mkdtemp(join(tmpdir(), 'copro-test-'));
  const env = { COPRO_DATA: dataDir, ...(await createTestBucket()).env };
  const removeFolder = () => rm(dataDir, { recursive: true, force: true });
  if (!serverUrl) {
    await copyEmptyDatabase(dataDir);
    return { env, remove: removeFolder };
  }

  const name = `copro_test_${randomUUID().replaceAll('-', '')}`;
  await runOnServer(`create database ${name}`);
  return {
    env: { ...env, DATABASE_URL: new URL(`/${name}`, serverUrl).href },
    remove: () => Promise.all([removeFolder(), runOnServer(`drop database ${name} with (force)`)]),
  };
}
