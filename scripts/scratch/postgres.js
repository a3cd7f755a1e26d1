import { execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync, realpathSync } from 'node:fs';
import { chown, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import pg from 'pg';
import { reservePort } from './ports.js';
import { endProcess, findProgram, LOOPBACK, waitFor } from './programs.js';

const DEBIAN_FOLDER = '/usr/lib/postgresql';

function findBinaries() {
  const versions = existsSync(DEBIAN_FOLDER) ? readdirSync(DEBIAN_FOLDER).sort().reverse() : [];
  const initdb = findProgram(
    'initdb',
    versions.map((version) => join(DEBIAN_FOLDER, version, 'bin')),
  );
  if (!initdb) throw new Error('PostgreSQL is not installed: put initdb on the PATH (Debian: apt install postgresql).');
  return dirname(realpathSync(initdb));
}

/** PostgreSQL refuses to run as root. */
function findAccount() {
  if (process.getuid?.() !== 0) return undefined;
  const idOf = (/** @type {string} */ flag) => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: idOf('-u'), gid: idOf('-g') };
}

/** A PostgreSQL server in a temporary folder, on a free loopback port. */
export async function startScratchPostgres() {
  const binaries = findBinaries();
  const account = findAccount();
  const folder = await mkdtemp(join(tmpdir(), 'copro-postgres-'));
  if (account) await chown(folder, account.uid, account.gid);
  const options = { ...account, cwd: folder };

  const password = randomUUID();
  await writeFile(join(folder, 'password'), password);
  const setUp = ['-U', 'postgres', '--pwfile=password', '--auth=password', '-E', 'UTF8', '--no-locale', '--no-sync'];
  execFileSync(join(binaries, 'initdb'), ['-D', 'data', ...setUp], { ...options, stdio: 'pipe' });

  const port = await reservePort();
  const url = `postgres://postgres:${password}@${LOOPBACK}:${port}/postgres`;
  // Without fsync a killed server still loses nothing; only a power cut would.
  const settings = {
    listen_addresses: LOOPBACK,
    port,
    unix_socket_directories: '',
    max_connections: 300,
    fsync: 'off',
  };
  const args = Object.entries(settings).flatMap(([name, value]) => ['-c', `${name}=${value}`]);

  async function start() {
    const child = spawn(join(binaries, 'postgres'), ['-D', 'data', ...args], { ...options, stdio: 'ignore' });
    const quit = () => child.kill('SIGQUIT');
    process.once('exit', quit);
    child.once('exit', () => process.off('exit', quit));
    await waitFor('PostgreSQL', async () => {
      const client = new pg.Client(url);
      await client.connect();
      await client.end();
      return true;
    });
    return child;
  }

  let server = await start();
  return {
    url,
    /** Stops it as a crash would, runs `meanwhile`, and starts it again. */
    async restart(meanwhile = async () => {}) {
      await endProcess(server, 'SIGQUIT');
      await meanwhile();
      server = await start();
    },
    async stop() {
      await endProcess(server, 'SIGQUIT');
      await rm(folder, { recursive: true, force: true });
    },
  };
}
