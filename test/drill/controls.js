// Part of the saboteur. `POST /drill/NAME/ID` runs one of these statements in the server's own process, since nobody
// else can reach the embedded database. They stand in for days of waiting.
import { Server } from 'node:http';
import pg from 'pg';

const STATEMENTS = {
  'bring-budget-forward': 'update budgets set lead_days = 90 where id = $1',
  'bring-run-forward': `update debit_runs set date = (created_at at time zone 'Europe/Paris')::date where id = $1`,
  // As the schedule does every ten minutes, by day.
  'queue-round': 'insert into pgboss.job (name, retry_limit) values ($1, 2)',
  'set-synchronous-commit': `select set_config('synchronous_commit', $1, false)`,
};

let pool;
const { connect } = pg.Pool.prototype;
pg.Pool.prototype.connect = function (...rest) {
  pool = this;
  return connect.apply(this, rest);
};

async function run(name, value) {
  const client = await pool.connect();
  await client.query(STATEMENTS[name], [value]).finally(() => client.release());
}

const { emit } = Server.prototype;
Server.prototype.emit = function (event, request, response, ...rest) {
  const [, name, value] = (event === 'request' && /^\/drill\/(.+)\/(.+)$/.exec(request.url)) || [];
  if (!name) return emit.call(this, event, request, response, ...rest);
  run(name, value).then(
    () => response.writeHead(204).end(),
    (error) => response.writeHead(503).end(error.message),
  );
  return true;
};
