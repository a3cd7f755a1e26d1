import { findLostWrites, LOST_WRITES, reopenLater } from './audit.js';
import { issueCall, peopleBuilding, signInAs } from './people.js';
import { createLedger } from './requests.js';

const CALL_COUNT = 5;

/** Lets the embedded database acknowledge commits before writing them, then kills it. The audit must notice. */
export async function loseWrites({ site, random, note }) {
  const [server] = site.servers;
  await server.start();
  const world = { ledger: createLedger(), staff: await signInAs(site.url) };
  const [{ lot }] = await peopleBuilding({ url: site.url, staff: world.staff }, 'owner', 1);
  await world.staff.ok.post('/drill/set-synchronous-commit/off');
  for (let count = 0; count < CALL_COUNT; count += 1) await issueCall(world, lot, random);
  await server.stop('SIGKILL');
  note.kill('with synchronous commits off');

  const { close } = await reopenLater(site);
  return { [LOST_WRITES]: await findLostWrites(world).finally(close) };
}
