// Loaded into each copro process of the drill with --import. The product itself has no fault switches.
// It obeys the JSON file named by DRILL_ORDERS:
//   killAfter        a pattern: kill -9 this process once a statement that matches it has run
//   isAtCommit       wait for that statement's transaction to commit, so that only the reply is lost
//   warrant          a file: of several processes with these orders, only the one that removes it dies
//   isStorageFull    uploads fail part-way, as on a full disk
//   isDiskFull       so do the embedded database's writes
import { once } from 'node:events';
import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';
import pg from 'pg';
import './controls.js';

const readOrders = () => JSON.parse(fs.readFileSync(process.env.DRILL_ORDERS, 'utf8'));
let orders = readOrders();
setInterval(() => (orders = readOrders()), 25).unref();

function die() {
  try {
    if (orders.warrant) fs.unlinkSync(orders.warrant);
  } catch {
    return;
  }
  process.kill(process.pid, 'SIGKILL');
}

const doomedClients = new WeakSet();
function isFatal(client, text) {
  if (/^(begin|commit|rollback)$/i.test(text) && doomedClients.delete(client)) {
    return /^commit/i.test(text) && orders.isAtCommit;
  }
  if (!orders.killAfter || !new RegExp(orders.killAfter).test(text)) return false;
  if (orders.isAtCommit) doomedClients.add(client);
  return !orders.isAtCommit;
}

const { query } = pg.Client.prototype;
pg.Client.prototype.query = function (statement, ...rest) {
  const result = query.call(this, statement, ...rest);
  if (!isFatal(this, statement.text ?? statement)) return result;
  return result.then((reply) => {
    if (orders.killAfter) die();
    return reply;
  });
};

const noSpace = () => Object.assign(new Error('ENOSPC: no space left on device, write'), { code: 'ENOSPC' });

async function* failingPartWay(chunks) {
  for await (const chunk of chunks) {
    yield chunk.subarray(0, 10);
    throw noSpace();
  }
}

const { writeFile } = fs.promises;
fs.promises.writeFile = (file, content, options) =>
  writeFile(file, orders.isStorageFull ? failingPartWay(content) : content, options);

const { writeSync } = fs;
fs.writeSync = (descriptor, ...rest) => {
  if (orders.isDiskFull && descriptor > 2) throw noSpace();
  return writeSync(descriptor, ...rest);
};
syncBuiltinESMExports();

// A standby loads the code, which is half of a start, and touches nothing until it is told to go on.
if (process.env.DRILL_STANDBY) {
  delete process.env.DRILL_STANDBY;
  await import('#server/cli/serve.js');
  await once(process.stdin, 'data');
  process.stdin.destroy();
}
