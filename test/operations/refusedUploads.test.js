import assert from 'node:assert/strict';
import { once } from 'node:events';
import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';
import { connect } from 'node:net';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { MAX_PHOTO_BYTES } from '#domain/incidents.js';
import { waitFor } from '#scripts/scratch/programs.js';
import { RESERVED_BYTES } from '#server/disk.js';
import { filesFolderOf } from '#server/gateways/storage.js';
import { fileIncident } from '#test/support/incidents.js';
import { startTestPortal } from '#test/support/portal.js';
import { pdfFile } from '#test/support/records.js';

const MB = 1024 * 1024;
const t = await startTestPortal();
after(() => t.stop());
const owner = await t.createOwner();
const photosPath = `/incidents/${(await fileIncident(owner)).id}/photos`;
const documentsPath = `/documents?lotId=${owner.lot.id}`;
const folder = filesFolderOf(t.portal.settings.dataDir);
const inFolderOnly = { skip: Boolean(t.portal.settings.s3) };

/** A bare connection, on which an upload of `size` bytes has begun. */
function beginUpload(context, { token }, path, size) {
  const socket = connect(new URL(t.url).port, '127.0.0.1');
  context.after(() => socket.destroy());
  let received = '';
  socket.on('data', (chunk) => (received += chunk));
  const opening = '--b\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n';
  const closing = '\r\n--b--\r\n';
  const headers = `Host: portal\r\nAuthorization: Bearer ${token}\r\nContent-Type: multipart/form-data; boundary=b`;
  const length = opening.length + size + closing.length;
  socket.write(`POST ${path} HTTP/1.1\r\n${headers}\r\nContent-Length: ${length}\r\n\r\n${opening}`);
  return { socket, closing, statuses: () => received.match(/(?<=HTTP\/1\.1 )\d+/g) ?? [] };
}

const sizeOfFiles = () =>
  fs.existsSync(folder) ? fs.readdirSync(folder).reduce((sum, name) => sum + (sizeOf(join(folder, name)) ?? 0), 0) : 0;
const sizeOf = (path) => fs.statSync(path, { throwIfNoEntry: false })?.size;

/** Leaves this much room above the reserve. The result tells the most that the files came to take. */
function shrinkDisk(context, roomBytes) {
  const before = sizeOfFiles();
  let mostUsed = 0;
  const measure = () => {
    const used = sizeOfFiles() - before;
    mostUsed = Math.max(mostUsed, used);
    return used;
  };
  const statfs = context.mock.method(fs.promises, 'statfs', async () => ({
    bsize: 1,
    bavail: RESERVED_BYTES + roomBytes - measure(),
  }));
  syncBuiltinESMExports();
  context.after(() => {
    statfs.mock.restore();
    syncBuiltinESMExports();
  });
  return () => Math.max(measure(), mostUsed);
}

async function sendThenAskAgain(context, client, path, size) {
  const { socket, closing, statuses } = beginUpload(context, client, path, size);
  socket.write(Buffer.concat([Buffer.alloc(size), Buffer.from(`${closing}GET /health HTTP/1.1\r\nHost: a\r\n\r\n`)]));
  await waitFor('both answers', () => statuses().length === 2, 20_000);
  return statuses();
}

test('the connection of an upload refused midway serves the next request', async (context) => {
  assert.deepEqual(await sendThenAskAgain(context, owner, photosPath, 2 * MAX_PHOTO_BYTES), ['413', '200']);
  assert.deepEqual(await sendThenAskAgain(context, owner, documentsPath, 5 * MB), ['403', '200']);
});

test('a sender that stops to wait gets its refusal, and the connection is closed', async (context) => {
  const { socket, statuses } = beginUpload(context, owner, photosPath, 2 * MAX_PHOTO_BYTES);
  socket.write(Buffer.alloc(MAX_PHOTO_BYTES + MB));
  await once(socket, 'end', { signal: AbortSignal.timeout(20_000) });
  assert.deepEqual(statuses(), ['413']);
});

test(
  'a disk at its reserve refuses documents and photos, and shows in health and status',
  inFolderOnly,
  async (context) => {
    shrinkDisk(context, -1);
    assert.deepEqual(await sendThenAskAgain(context, t.staff, documentsPath, 5 * MB), ['507', '200']);
    assert.deepEqual(await sendThenAskAgain(context, owner, photosPath, 5 * MB), ['507', '200']);
    assert.deepEqual(await t.nobody.ok.get('/health'), { status: 'degraded', problems: ['disk_full'] });
    assert.deepEqual((await t.staff.ok.get('/staff/status')).problems, ['disk_full']);
  },
);

test('eight uploads at once leave the reserve whole', inFolderOnly, async (context) => {
  const mostUsed = shrinkDisk(context, 14 * MB);
  const file = { ...pdfFile(), content: Buffer.concat([pdfFile().content], 4 * MB) };
  const replies = await Promise.all(Array.from({ length: 8 }, () => t.staff.upload(documentsPath, file)));
  assert.deepEqual([...new Set(replies.map(({ status }) => status))].sort(), [201, 507]);
  assert.ok(mostUsed() <= 14 * MB, `${mostUsed()} bytes`);
});

test('a photo on its way has no name on the disk, so a kill leaves nothing of it', async (context) => {
  const openFiles = () =>
    fs.readdirSync('/proc/self/fd').flatMap((descriptor) => {
      const file = fs.statSync(`/proc/self/fd/${descriptor}`, { throwIfNoEntry: false });
      return file?.size === MB + 7 ? [file] : [];
    });
  beginUpload(context, owner, photosPath, 2 * MB).socket.write(Buffer.alloc(MB + 7));
  await waitFor('the photo to reach the disk', () => openFiles().length > 0);
  assert.equal(openFiles()[0].nlink, 0);
});
