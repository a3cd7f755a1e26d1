// `npm run drill`: real server processes under load, while everything around them fails. See docs/testing.md.
import { Option, program } from 'commander';
import { waitFor } from '#scripts/scratch/programs.js';
import { audit, countWork, findMissingWork } from './audit.js';
import { loseWrites } from './brokenGuard.js';
import * as faults from './faults.js';
import { gatherPeople, setToWork } from './people.js';
import { createRandom } from './random.js';
import { PATIENCE_MS } from './requests.js';
import { createSite } from './site.js';

const {
  seed,
  short,
  kills: killCount,
  only,
  breakGuard,
} = program
  .option('--short', 'a few chosen kills on each database')
  .addOption(new Option('--kills <count>', 'on each database').argParser(Number).default(200).conflicts('short'))
  .option('--seed <text>', 'chooses the faults and what people do', '1')
  .addOption(new Option('--only <database>').choices(['embedded', 'postgres']))
  .option('--break-guard', 'let the embedded database acknowledge a commit before writing it; the drill must then fail')
  .parse()
  .opts();

/** A restart is what costs, so the short drill shares these moments out between the databases. */
const SHORT_MOMENTS = {
  embedded: [
    { name: 'a statement’s confirmation', isAtCommit: true },
    { name: 'a run’s confirmation', isAtCommit: true },
  ],
  postgres: [{ name: 'an instalment' }, { name: 'a card’s outcome' }],
};
/** Longer than any gateway waits. */
const LONG_HANG_MS = 35_000;
const TIME_LIMIT_MS = (short ? 10 : 30 + killCount / 2) * 60_000;

function createNotes(drill) {
  const { say } = drill;
  const kills = [];
  return {
    kills,
    kill(moment) {
      if (drill.world) drill.world.ledger.lastKillAt = Date.now();
      say(`kill -9 ${moment} (no. ${kills.push(moment)})`);
    },
    fault: say,
  };
}

async function upsetEveryWay(drill) {
  for (const name of faults.SERVICE_FAULT_NAMES) await faults.upsetServices(drill, name);
}

/** The embedded database's first start and full disk are left to server/db/embedded/guards.test.js. */
async function inflictFewFaults(drill) {
  const { site, database } = drill;
  await Promise.all([upsetEveryWay(drill), faults.fillStorage(drill)]);
  if (site.postgres) await faults.killDuringImport(drill).then(() => faults.crashPostgres(drill));
  else await faults.killDuringBackup(drill);
  for (const moment of SHORT_MOMENTS[database]) await faults.killAt(drill, moment);
}

async function inflictFaults(drill) {
  const { site, random, note } = drill;
  await upsetEveryWay(drill);
  await faults.upsetServices(drill, 'hang', LONG_HANG_MS);
  await faults.fillStorage(drill);
  await faults.killDuringImport(drill);
  await faults.killDuringBackup(drill);

  const upsetDatabase = site.postgres ? faults.crashPostgres : faults.fillDatabaseDisk;
  let moments = [];
  for (let round = 0; note.kills.length < killCount; round += 1) {
    if (round % 10 === 0) await upsetDatabase(drill);
    if (moments.length === 0) moments = [...faults.MOMENTS];
    if (random.between(0, 1) === 0) await faults.killAtRandom(drill);
    else await faults.killAt(drill, moments.splice(random.between(0, moments.length - 1), 1)[0]);
    if (random.between(0, 3) === 0) await faults.upsetServices(drill, random.pick(faults.SERVICE_FAULT_NAMES));
  }
}

const describeCounts = (counts) =>
  Object.entries(counts)
    .map(([name, count]) => `${name}: ${count}`)
    .join(', ');

async function endure(drill) {
  const { site, say } = drill;
  await site.setUpChat();
  if (!drill.isMigrated) await faults.killDuringFirstStart(drill);
  await Promise.all(site.servers.map((server) => server.start()));
  const world = (drill.world = await gatherPeople(site));
  const stopWork = setToWork(world, seed);
  await (short ? inflictFewFaults(drill) : inflictFaults(drill));
  // The audit names whatever never came.
  await waitFor('work of every kind', () => findMissingWork(world).length === 0, PATIENCE_MS).catch(() => {});
  await stopWork();
  await Promise.all(site.servers.map((server) => server.stop('SIGTERM')));

  const checks = await audit(site, world);
  say(`done: ${describeCounts({ kills: drill.note.kills.length, ...countWork(world) })}`);
  say(`requests repeated after: ${describeCounts(world.ledger.setbacks)}`);
  return checks;
}

async function runDrill(database) {
  const say = (line) => console.log(`${database.padEnd(8)} ${process.uptime().toFixed(0).padStart(4)} s  ${line}`);
  const isEmbedded = database === 'embedded';
  // Making an embedded database costs as much as several restarts.
  const isMigrated = isEmbedded && Boolean(short || breakGuard);
  const site = await createSite({ isEmbedded, isMigrated, hasStandby: !short && !breakGuard });
  const drill = { site, database, isMigrated, say, random: createRandom(seed, database) };
  drill.note = createNotes(drill);
  try {
    const checks = await (breakGuard ? loseWrites(drill) : endure(drill));
    for (const [claim, problems] of Object.entries(checks)) {
      say(problems.length === 0 ? `ok      ${claim}` : `FAILED  ${claim}: ${problems.length}, such as ${problems[0]}`);
    }
    return Object.values(checks).every((problems) => problems.length === 0);
  } catch (error) {
    say(`FAILED  ${error.stack}`);
    console.log(drill.world?.ledger.errors.slice(0, 5));
    for (const { runs } of site.servers) console.log(runs.at(-1)?.stdout.slice(-2000), runs.at(-1)?.stderr);
    return false;
  } finally {
    if (drill.world) drill.world.ledger.isAbandoned = true;
    await site.remove();
  }
}

setTimeout(() => {
  console.log('The drill failed: it ran out of time.');
  process.exit(1);
}, TIME_LIMIT_MS);
// Exiting is what stops the servers that it started.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(1));

const databases = breakGuard ? ['embedded'] : only ? [only] : ['embedded', 'postgres'];
const hasPassed = (await Promise.all(databases.map(runDrill))).every(Boolean);
console.log(`The drill ${hasPassed ? 'passed' : 'failed'} with seed ${seed}.`);
process.exit(hasPassed ? 0 : 1);
