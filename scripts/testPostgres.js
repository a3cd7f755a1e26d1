// Runs the server's tests on PostgreSQL with files in S3. It starts scratch servers of its own, unless
// TEST_DATABASE_URL or TEST_S3_ENDPOINT name some. Arguments are those of testServer.js.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { startScratchPostgres } from './scratch/postgres.js';
import { findSeaweed, startScratchS3 } from './scratch/seaweed.js';

const env = { ...process.env };
const services = [];
try {
  if (!env.TEST_DATABASE_URL) {
    const postgres = await startScratchPostgres();
    services.push(postgres);
    env.TEST_DATABASE_URL = postgres.url;
  }
  if (!env.TEST_S3_ENDPOINT && (env.CI || findSeaweed())) {
    const s3 = await startScratchS3();
    services.push(s3);
    env.TEST_S3_ENDPOINT = s3.endpoint;
  }
  if (!env.TEST_S3_ENDPOINT) console.warn('SeaweedFS (weed) is not on the PATH, so S3 storage will not be tested.');

  const tests = spawn(process.execPath, ['scripts/testServer.js', ...process.argv.slice(2)], { env, stdio: 'inherit' });
  // Ctrl-C reaches the tests too; this process stays to stop the servers.
  process.on('SIGINT', () => {});
  process.exitCode = (await once(tests, 'exit'))[0] ?? 1;
} finally {
  await Promise.all(services.map((service) => service.stop()));
}
