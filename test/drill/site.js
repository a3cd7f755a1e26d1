import { renameSync, writeFileSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { reservePorts } from '#scripts/scratch/ports.js';
import { startScratchPostgres } from '#scripts/scratch/postgres.js';
import { waitFor } from '#scripts/scratch/programs.js';
import { startBalancer } from '#test/support/balancer.js';
import { prepareServices, READY, runCopro, spawnCopro } from '#test/support/copro.js';
import { copyEmbedded, migratedTemplate } from '#test/support/templates.js';

const SABOTEUR = new URL('saboteur.js', import.meta.url).href;

/** A `copro` process that can be given orders, and started again as systemd would. */
function createProcess(ordersFile, env, { hasStandby } = {}) {
  const runs = [];
  function order(orders) {
    writeFileSync(`${ordersFile}.new`, JSON.stringify(orders));
    renameSync(`${ordersFile}.new`, ordersFile);
  }
  const launch = (args, more) =>
    spawnCopro(args, { ...env, NODE_OPTIONS: `--import=${SABOTEUR}`, DRILL_ORDERS: ordersFile, ...more });
  function spawn(args, orders = {}) {
    order(orders);
    runs.push(launch(args));
    return runs.at(-1);
  }
  let standby;
  function start() {
    if (!hasStandby) return spawn(['serve']).printed(READY);
    const launchStandby = () => launch(['serve'], { DRILL_STANDBY: 'yes' });
    order({});
    runs.push(standby ?? launchStandby());
    runs.at(-1).child.stdin.end('go');
    standby = launchStandby();
    return runs.at(-1).printed(READY);
  }
  return {
    order,
    spawn,
    runs,
    start,
    dismissStandby: async () => standby?.stop('SIGKILL'),
    stop: async (signal) => runs.at(-1)?.stop(signal),
    ended: (why) =>
      waitFor(`the process to end ${why}`, () => runs.at(-1).child.signalCode ?? runs.at(-1).child.exitCode),
  };
}

/** An installation: one server on the embedded database, or two on PostgreSQL, behind a load balancer. */
export async function createSite({ isEmbedded, isMigrated, hasStandby }) {
  const folder = await mkdtemp(join(tmpdir(), 'copro-drill-'));
  const postgres = isEmbedded ? undefined : await startScratchPostgres();
  const { url, standIns, env: serviceEnv } = await prepareServices();
  const env = {
    ...serviceEnv,
    COPRO_DATA: join(folder, 'data'),
    ...(postgres && { DATABASE_URL: postgres.url }),
  };
  if (isMigrated) await copyEmbedded(await migratedTemplate(), env.COPRO_DATA);
  const ports = await reservePorts(isEmbedded ? 1 : 2);
  const balancer = await startBalancer(Number(env.PORT), ports);
  const servers = ports.map((port) =>
    createProcess(join(folder, `${port}.json`), { ...env, PORT: String(port) }, { hasStandby }),
  );

  return {
    folder,
    url,
    env,
    ports,
    postgres,
    standIns,
    servers,
    command: createProcess(join(folder, 'command.json'), env),
    setUpChat: () => runCopro(['setup-chat'], env),
    async remove() {
      await Promise.all(servers.flatMap((server) => [server.stop('SIGKILL'), server.dismissStandby()]));
      await Promise.all([balancer.stop(), standIns.stop(), postgres?.stop()]);
      await rm(folder, { recursive: true, force: true });
    },
  };
}
