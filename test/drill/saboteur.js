// Loaded into each copro process of the drill with --import. The product itself has no fault switches.
// It obeys the JSON file named by DRILL_ORDERS:
//   killAfter        a pattern: kill -9 this process once a statement that matches it has run
//   isStorageFull    uploads fail part-way, as on a full disk
//   isDiskFull       so do the embedded database's writes
//   isGuardBroken    at start only: the embedded database acknowledges a commit before writing it
import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';
import pg from 'pg';

const readOrders = () => JSON.parse(fs.readFileSync(process.env.DRILL_ORDERS, 'utf8'));
let orders = readOrders();
setInterval(() => (orders = readOrders()), 25).unref();

const { query } = pg.Client.prototype;
pg.Client.prototype.query = function (statement, ...rest) {
  const result = query.call(this, statement, ...rest);
  if (!orders.killAfter || !new RegExp(orders.killAfter).test(statement.text ?? statement)) return result;
  return result.then(() => process.kill(process.pid, 'SIGKILL'));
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

if (orders.isGuardBroken) {
  const { PGlite } = await import('@electric-sql/pglite');
  PGlite.defaultStartParams.push('-c', 'synchronous_commit=off');
}
