import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import sharp from 'sharp';
import { MAX_PHOTO_BYTES } from '#domain/incidents.js';
import { createPhoto, createPicture, fileIncident } from '#test/support/incidents.js';
import { startTestPortal } from '#test/support/portal.js';

const t = await startTestPortal();
after(() => t.stop());
const owner = await t.createOwner();
const photo = await createPhoto();

const upload = ({ id }, content, query = '') =>
  owner.upload(`/incidents/${id}/photos${query}`, { name: 'photo.jpg', type: 'image/jpeg', content });

async function countFiles() {
  const files = [];
  for await (const file of await t.portal.storage.list()) files.push(file);
  return files.length;
}

test('a photo is stored upright and smaller, with a thumbnail, and without its location', async () => {
  // Held sideways: the sensor's left edge, in red, is the top of the scene.
  const red = await createPicture({ width: 400, height: 3000, background: 'red' }).png().toBuffer();
  const original = await createPicture({ width: 4000, height: 3000, background: 'blue' })
    .composite([{ input: red, left: 0, top: 0 }])
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '48/1 51/1 24/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  assert.ok((await sharp(original).metadata()).exif);

  const { body } = await upload(await fileIncident(owner), original);
  const full = await owner.ok.get(body.photoUrls[0]);
  const thumbnail = await owner.ok.get(body.thumbnailUrls[0]);

  for (const [content, size] of [
    [full, [1536, 2048]],
    [thumbnail, [320, 320]],
  ]) {
    const { width, height, exif, xmp, iptc } = await sharp(content).metadata();
    assert.deepEqual([width, height], size);
    assert.deepEqual([exif, xmp, iptc], [undefined, undefined, undefined]);
  }
  const [topRightRed, , topRightBlue] = await sharp(full)
    .extract({ left: 1500, top: 10, width: 1, height: 1 })
    .raw()
    .toBuffer();
  assert.ok(topRightRed > 200 && topRightBlue < 50);
});

test('PNG and WebP are taken, whatever their name says', async () => {
  const incident = await fileIncident(owner);
  assert.equal((await upload(incident, await createPicture().png().toBuffer())).status, 201);
  assert.equal((await upload(incident, await createPicture().webp().toBuffer())).body.photoUrls.length, 2);
});

test('10 MB is the limit, to the byte', async () => {
  const incident = await fileIncident(owner);
  assert.equal((await upload(incident, Buffer.concat([photo.content], MAX_PHOTO_BYTES + 1))).status, 413);
  assert.equal((await upload(incident, Buffer.concat([photo.content], MAX_PHOTO_BYTES))).body.photoUrls.length, 1);
});

test('what is no picture is refused and leaves nothing behind', async () => {
  const incident = await fileIncident(owner);
  const filesBefore = await countFiles();
  const large = (await createPhoto({ width: 800, height: 800 })).content;
  const impostors = [
    Buffer.alloc(0),
    Buffer.from('%PDF-1.7 a letter'),
    Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    Buffer.concat([photo.content.subarray(0, 4), Buffer.from('only the first bytes of a JPEG')]),
    large.subarray(0, large.length / 2),
  ];
  for (const content of impostors) {
    const { status, body } = await upload(incident, content);
    assert.deepEqual([status, body.code], [400, 'not_a_photo']);
  }
  assert.equal(await countFiles(), filesBefore);
});

test('an upload that ends early keeps nothing, and can be sent again', async () => {
  const incident = await fileIncident(owner);
  const query = `?id=${randomUUID()}`;
  const head = '--cut\r\nContent-Disposition: form-data; name="file"; filename="photo.jpg"\r\n\r\n';
  const { status } = await owner.request('POST', `/incidents/${incident.id}/photos${query}`, {
    headers: { 'content-type': 'multipart/form-data; boundary=cut' },
    body: Buffer.concat([Buffer.from(head), photo.content.subarray(0, 100)]),
  });
  assert.equal(status, 400);
  assert.equal((await upload(incident, photo.content, query)).body.photoUrls.length, 1);
});

for (const [kind, encode] of Object.entries({
  PNG: (picture) => picture.png(),
  'interlaced 16-bit PNG': (picture) => picture.toColourspace('rgb16').png({ progressive: true }),
  WebP: (picture) => picture.webp({ effort: 0 }),
  'progressive JPEG': (picture) => picture.jpeg({ progressive: true }),
})) {
  test(`a small ${kind} that unpacks to too many pixels, or too long a side, is refused`, async () => {
    const incident = await fileIncident(owner);
    const statusOf = async (width, height) =>
      (await upload(incident, await encode(createPicture({ width, height })).toBuffer())).status;

    assert.deepEqual([await statusOf(2049, 2048), await statusOf(4097, 8), await statusOf(8, 4097)], [413, 413, 413]);
    assert.equal(await statusOf(4096, 1024), 201);
  });
}

test('of six photos sent at once, three are kept', async () => {
  const incident = await fileIncident(owner);
  const filesBefore = await countFiles();
  const replies = await Promise.all(Array.from({ length: 6 }, () => upload(incident, photo.content)));

  assert.deepEqual(replies.map(({ status }) => status).sort(), [201, 201, 201, 409, 409, 409]);
  assert.equal(await countFiles(), filesBefore + 6);
});

test('a photo sent again is kept once, also when it was the third', async () => {
  const incident = await fileIncident(owner);
  const [first, second, third] = [randomUUID(), randomUUID(), randomUUID().toUpperCase()];
  await Promise.all([first, first, second, second].map((id) => upload(incident, photo.content, `?id=${id}`)));
  await upload(incident, photo.content, `?id=${third}`);

  const { status, body } = await upload(incident, photo.content, `?id=${third}`);
  assert.deepEqual([status, body.photoUrls.length], [201, 3]);
});

test("a joint owner cannot add to someone else's report", async () => {
  const spouse = await t.createOwner({ lots: owner.lots });
  const { id } = await fileIncident(owner);
  assert.equal((await spouse.upload(`/incidents/${id}/photos`, photo)).body.code, 'not_reporter');
});
