import { randomUUID } from 'node:crypto';
import { existsSync, statfsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setFlagsFromString } from 'node:v8';
import pg from 'pg';
import { createTestBucket } from './bucket.js';
import { SHORT_LIFE_FLAG } from './copro.js';
import { copyEmbedded, copyOnServer, emptyTemplate, migratedTemplate } from './templates.js';

const serverUrl = process.env.TEST_DATABASE_URL;

setFlagsFromString(SHORT_LIFE_FLAG);

/** In memory where there is room (a container has little), so that no commit waits for the disk. */
function findScratchFolder() {
  const { bavail = 0, bsize = 0 } = existsSync('/dev/shm') ? statfsSync('/dev/shm') : {};
  return bavail * bsize > 4e9 ? '/dev/shm' : tmpdir();
}

async function onServer(work) {
  const client = new pg.Client(serverUrl);
  await client.connect();
  await work(client).finally(() => client.end());
}

/**
 * The settings for a scratch installation: on PostgreSQL when TEST_DATABASE_URL names a server, else embedded.
 * Its database is empty, unless `isMigrated`.
 */
export async function createTestInstallation({ isMigrated = false } = {}) {
  const dataDir = await mkdtemp(join(findScratchFolder(), 'copro-test-'));
  const env = { COPRO_DATA: dataDir, ...(await createTestBucket()).env };
  const removeFolder = () => rm(dataDir, { recursive: true, force: true });
  const template = isMigrated ? await migratedTemplate() : emptyTemplate();
  if (!serverUrl) {
    await copyEmbedded(template, dataDir);
    return { env, remove: removeFolder };
  }

  const name = `copro_test_${randomUUID().replaceAll('-', '')}`;
  await onServer((client) =>
    isMigrated ? copyOnServer(template, name, { client, serverUrl }) : client.query(`create database ${name}`),
  );
  const dropDatabase = () => onServer((client) => client.query(`drop database ${name} with (force)`));
  return {
    env: { ...env, DATABASE_URL: new URL(`/${name}`, serverUrl).href },
    remove: () => Promise.all([removeFolder(), dropDatabase()]),
  };
}
