import { randomUUID } from 'node:crypto';

/** The settings for a new bucket on the scratch S3 server, or none when there is no such server. */
export async function createTestBucket(endpoint = process.env.TEST_S3_ENDPOINT) {
  if (!endpoint) return { env: {} };
  const { CreateBucketCommand } = await import('@aws-sdk/client-s3');
  const { createScratchClient, SCRATCH_CREDENTIALS } = await import('#scripts/scratch/seaweed.js');

  const bucket = `test-${randomUUID()}`;
  const client = createScratchClient(endpoint);
  await client.send(new CreateBucketCommand({ Bucket: bucket }));
  client.destroy();
  return {
    env: {
      S3_ENDPOINT: endpoint,
      S3_BUCKET: bucket,
      S3_ACCESS_KEY_ID: SCRATCH_CREDENTIALS.accessKeyId,
      S3_SECRET_ACCESS_KEY: SCRATCH_CREDENTIALS.secretAccessKey,
    },
  };
}
