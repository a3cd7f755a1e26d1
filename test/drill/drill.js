// `npm run drill`: real server processes under load, while everything around them fails. See docs/deployment.md.
import { Option, program } from 'commander';
import { audit } from './audit.js';
import * as faults from './faults.js';
import { gatherPeople, setToWork } from './people.js';
import { createRandom } from './random.js';
import { createSite } from './site.js';

const { seed, short, only, breakGuard } = program
  .option('--short', 'kill the server 8 times instead of 50')
  .option('--seed <text>', 'chooses the faults and what people do', '1')
  .addOption(new Option('--only <database>').choices(['embedded', 'postgres']))
  .option('--break-guard', 'let the embedded database acknowledge a commit before writing it; the drill must then fail')
  .parse()
  .opts();

const KILLS = short ? 8 : 50;
/** Longer than any gateway waits. */
const LONG_HANG_MS = 35_000;
const TIME_LIMIT_MS = (short ? 10 : 30) * 60_000;

function createNotes(say) {
  const kills = [];
  return {
    kills,
    kill: (moment) => say(`kill -9 ${moment} (no. ${kills.push(moment)})`),
    fault: say,
  };
}

async function inflictFaults(drill) {
  const { site, random, note } = drill;
  for (const name of faults.SERVICE_FAULT_NAMES) await faults.upsetServices(drill, name);
  if (!short) await faults.upsetServices(drill, 'hang', LONG_HANG_MS);
  await faults.fillStorage(drill);
  await faults.killDuringImport(drill);
  await faults.killDuringBackup(drill);

  const upsetDatabase = site.postgres ? faults.crashPostgres : faults.fillDatabaseDisk;
  for (let round = 0; note.kills.length < KILLS; round += 1) {
    if (round % 10 === 0) await upsetDatabase(drill);
    await faults.killAtRandom(drill);
    if (random.between(0, 1) === 0) await faults.upsetServices(drill, random.pick(faults.SERVICE_FAULT_NAMES));
  }
}

const describeCounts = (counts) =>
  Object.entries(counts)
    .map(([name, count]) => `${name}: ${count}`)
    .join(', ');

async function runDrill(database) {
  const say = (line) => console.log(`${database.padEnd(8)} ${process.uptime().toFixed(0).padStart(4)} s  ${line}`);
  const site = await createSite({ isEmbedded: database === 'embedded' });
  const drill = { site, random: createRandom(seed, database), note: createNotes(say) };
  try {
    await (breakGuard ? site.servers[0].start() : faults.killDuringFirstStart(drill));
    drill.world = await gatherPeople(site);
    const stopWork = setToWork(drill.world, seed);
    await (breakGuard ? faults.killWithGuardBroken(drill) : inflictFaults(drill));
    await stopWork();
    await Promise.all(site.servers.map((server) => server.stop('SIGTERM')));

    const { done, checks } = await audit(site, drill.world);
    say(`done: ${describeCounts(done)}`);
    say(`requests repeated after: ${describeCounts(drill.world.ledger.setbacks)}`);
    for (const [claim, problems] of Object.entries(checks)) {
      say(problems.length === 0 ? `ok      ${claim}` : `FAILED  ${claim}: ${problems.length}, such as ${problems[0]}`);
    }
    return Object.values(checks).every((problems) => problems.length === 0);
  } catch (error) {
    say(`FAILED  ${error.stack}`);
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
