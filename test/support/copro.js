// Runs the real `copro` command in processes of its own.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { startStandIns } from '#demo/standIns/index.js';
import { reservePort } from '#scripts/scratch/ports.js';
import { endProcess, hasEnded, waitFor } from '#scripts/scratch/programs.js';

const COPRO = fileURLToPath(new URL('../../server/cli/copro.js', import.meta.url));
/** A test's embedded database is gone before optimising its code has paid off, so V8 optimises only the hottest part. */
export const SHORT_LIFE_FLAG = '--wasm-tiering-budget=200000000';
export const STAFF_EMAIL = 'manager@example.com';

/** The process sees only `env`, so that no setting of the developer's own reaches it. */
export function spawnCopro(args, env, { command = [process.execPath, SHORT_LIFE_FLAG, COPRO], cwd } = {}) {
  const [program, ...leading] = command;
  const child = spawn(program, [...leading, ...args], { cwd, env: { PATH: process.env.PATH, ...env } });
  const kill = () => child.kill('SIGKILL');
  process.on('exit', kill);
  const running = {
    child,
    stdout: '',
    stderr: '',
    ended: once(child, 'close').then(([code]) => {
      process.off('exit', kill);
      return { code, stdout: running.stdout, stderr: running.stderr };
    }),
    async stop(signal = 'SIGTERM') {
      await endProcess(child, signal);
      return running.ended;
    },
    async printed(pattern) {
      await waitFor(`copro to print ${pattern}`, () => pattern.test(running.stdout) || hasEnded(child));
      const match = pattern.exec(running.stdout);
      if (match) return match;
      const { stdout, stderr } = await running.ended;
      throw new Error(`copro ${args[0]} ended early:\n${stdout}${stderr}`);
    },
  };
  for (const name of ['stdout', 'stderr'])
    child[name].setEncoding('utf8').on('data', (text) => (running[name] += text));
  return running;
}

export const runCopro = (...args) => spawnCopro(...args).ended;

export const READY = /"msg":"ready"/;

export async function serve(env, options) {
  const server = spawnCopro(['serve'], env, options);
  await server.printed(READY);
  return server;
}

/** Starts the stand-ins and gives all the settings that `copro serve` needs, except where its data is. */
export async function prepareServices() {
  const port = await reservePort();
  const url = `http://127.0.0.1:${port}`;
  const standIns = await startStandIns({ portalUrl: url });
  return { url, standIns, env: { PUBLIC_URL: url, PORT: String(port), STAFF_EMAILS: STAFF_EMAIL, ...standIns.env } };
}

/** A production server starts empty, so its tests make their buildings through the API. */
export const buildingFields = (fields) => ({
  name: 'Résidence Exemple',
  address: '12 rue des Exemples, 75011 Paris',
  managerName: 'Claire Exemple',
  managerPhone: '01 99 00 12 34',
  iban: 'FR7630006000011234567890189',
  cardPayee: 'connected',
  stripeAccountId: 'acct_1DemoExemple',
  ...fields,
});
