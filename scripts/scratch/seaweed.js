import { spawn } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { CreateBucketCommand, PutObjectCommand, S3Client } from '@aws-sdk/client-s3';
import { reservePorts } from './ports.js';
import { endProcess, findProgram, LOOPBACK, waitFor } from './programs.js';

export const SCRATCH_CREDENTIALS = { accessKeyId: 'scratch', secretAccessKey: 'scratch-secret' };

export const findSeaweed = () => findProgram('weed');

/** @param {string} endpoint */
export const createScratchClient = (endpoint) =>
  new S3Client({
    endpoint,
    region: 'us-east-1',
    credentials: SCRATCH_CREDENTIALS,
    forcePathStyle: true,
    defaultsMode: 'standard',
  });

/** SeaweedFS's S3 service in a temporary folder, on free loopback ports. */
export async function startScratchS3() {
  const weed = findSeaweed();
  if (!weed) throw new Error('SeaweedFS is not installed: put weed on the PATH (conda-forge: seaweedfs).');
  const folder = await mkdtemp(join(tmpdir(), 'copro-s3-'));
  const credentials = [{ accessKey: SCRATCH_CREDENTIALS.accessKeyId, secretKey: SCRATCH_CREDENTIALS.secretAccessKey }];
  const identity = { name: 'tests', credentials, actions: ['Admin', 'Read', 'Write', 'List'] };
  await writeFile(join(folder, 's3.json'), JSON.stringify({ identities: [identity] }));

  const portNames = ['s3', 'master', 'volume', 'filer'].flatMap((part) => [`${part}.port`, `${part}.port.grpc`]);
  const ports = await reservePorts(portNames.length);
  const flags = {
    ...Object.fromEntries(portNames.map((name, index) => [name, ports[index]])),
    dir: folder,
    ip: LOOPBACK,
    'ip.bind': LOOPBACK,
    'master.telemetry': false,
    'master.volumeSizeLimitMB': 256,
    // Every test makes a bucket, and every bucket takes volumes of its own.
    'volume.max': 2000,
    s3: true,
    's3.config': 's3.json',
    's3.ip.bind': LOOPBACK,
    's3.port.iceberg': 0,
    's3.localSocket': join(folder, 's3.sock'),
    'filer.localSocket': join(folder, 'filer.sock'),
  };
  const args = Object.entries(flags).map(([name, value]) => `-${name}=${value}`);
  const env = { ...process.env, WEED_MASTER_VOLUME_GROWTH_COPY_1: '1' };
  const server = spawn(weed, [`-logdir=${folder}`, 'server', ...args], { cwd: folder, env, stdio: 'ignore' });
  process.once('exit', () => server.kill('SIGKILL'));

  const endpoint = `http://${LOOPBACK}:${ports[0]}`;
  const client = createScratchClient(endpoint);
  await waitFor('SeaweedFS', () => client.send(new CreateBucketCommand({ Bucket: 'ready' })));
  await waitFor('a volume', () => client.send(new PutObjectCommand({ Bucket: 'ready', Key: 'ready', Body: 'ready' })));
  client.destroy();

  return {
    endpoint,
    async stop() {
      await endProcess(server, 'SIGKILL');
      await rm(folder, { recursive: true, force: true });
    },
  };
}
