import assert from 'node:assert/strict';
import { readdirSync, statSync, writeFileSync } from 'node:fs';
import http from 'node:http';
import path from 'node:path';
import { test } from 'node:test';
import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import { PROOF_MAX_BYTES } from '#shared/limits.js';
import { uploadsFolder } from '../Embedded/dataFolder.js';
import { childAwaitingVerification, sampleJpeg, samplePage, sendProof } from './support/proofs.js';
import {
  createOperator,
  createPerson,
  eventually,
  refused,
  restClient,
  serverForTests,
  succeeds,
} from './support/suite.js';

const server = await serverForTests();
const operator = await createOperator(server);
const { sharer, child } = await childAwaitingVerification(server);
const address = `/children/${child.id}/proof`;

const send = (bytes, options) => sendProof(sharer, child.id, bytes, options);

async function asOperatorSees(bytes, options) {
  await succeeds(send(bytes, options));
  return sharp(await succeeds(operator.get(address)));
}

/** The corners' shades: top left, top right, bottom left, bottom right. */
async function corners(image) {
  const cells = await image.resize(8, 8, { fit: 'fill' }).greyscale().raw().toBuffer();
  return [0, 7, 56, 63].map((at) => (cells[at] < 80 ? 'dark' : cells[at] > 200 ? 'light' : 'grey'));
}

const CLEAR = { r: 0, g: 0, b: 0, alpha: 0 };
const FORMS = {
  sideways: async () => (await samplePage()).rotate(270).withMetadata({ orientation: 6 }).jpeg(),
  mirrored: async () => (await samplePage()).flop().withMetadata({ orientation: 2 }).jpeg(),
  progressive: async () => (await samplePage()).jpeg({ progressive: true }),
  CMYK: async () => (await samplePage()).removeAlpha().toColourspace('cmyk').jpeg(),
  transparent: async () => (await samplePage({ background: CLEAR })).png(),
  'transparent palette': async () =>
    (await samplePage({ background: CLEAR })).png({ palette: true }),
  '16-bit interlaced': async () =>
    (await samplePage()).toColourspace('rgb16').png({ progressive: true }),
};

for (const [form, make] of Object.entries(FORMS)) {
  test(`a ${form} image reaches the operator upright, whatever it is called`, async () => {
    const name = { name: '学年だより.JPG', type: 'application/octet-stream' };
    const seen = await asOperatorSees(await (await make()).toBuffer(), name);
    const { format, space, width, height, orientation } = await seen.metadata();
    assert.deepEqual(
      [format, space, width, height, orientation],
      ['jpeg', 'srgb', 300, 400, undefined],
    );
    assert.deepEqual(await corners(seen), ['dark', 'light', 'light', 'light']);
  });
}

test('the place where a photo was taken is not kept', async () => {
  const gps = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '35/1 43/1 55/1' } };
  const photo = await (await samplePage()).withExif(gps).jpeg().toBuffer();
  assert.ok((await sharp(photo).metadata()).exif);
  assert.equal((await (await asOperatorSees(photo)).metadata()).exif, undefined);
});

test('an upload as it came is private, and gone once it is answered or cut, and after a crash', async () => {
  const folder = uploadsFolder(server.context.config.dataDir);
  const holds = (count) => eventually(() => readdirSync(folder).length === count);
  await succeeds(send(await sampleJpeg()));
  await refused(send('No image'), 415, 'unsupported_image');
  await refused(send(await sampleJpeg(), { details: { grade: 99 } }), 400, 'invalid_input');
  await holds(0);

  const headers = {
    authorization: `Bearer ${sharer.token}`,
    'content-type': 'multipart/form-data; boundary=edge',
  };
  const cut = http.request(server.url + address, { method: 'post', headers });
  cut.on('error', () => {});
  cut.write('--edge\r\ncontent-disposition: form-data; name=proof; filename=a\r\n\r\nFirst bytes');
  await holds(1);
  cut.destroy();
  await holds(0);

  await server.restart(() => writeFileSync(path.join(folder, 'left'), 'By a crash'));
  assert.deepEqual(readdirSync(folder), []);
  assert.equal(statSync(folder).mode & 0o777, 0o700);
});

test('a large photo is shrunk, and a long screenshot keeps its width', async () => {
  const widthSeen = async (size) =>
    (await (await asOperatorSees(await sampleJpeg(size))).metadata()).width;
  assert.equal(await widthSeen({ width: 3000, height: 4000 }), 2598);
  assert.equal(await widthSeen({ width: 750, height: 9000 }), 750);
});

test('10 MB is taken, and a byte more is not', async () => {
  const jpeg = await sampleJpeg();
  const padded = (size) => Buffer.concat([jpeg], size);
  await succeeds(send(padded(PROOF_MAX_BYTES)));
  await refused(send(padded(PROOF_MAX_BYTES + 1)), 413, 'too_large');
  await refused(send(padded(2 * PROOF_MAX_BYTES)), 413, 'too_large');
});

test('other files are refused by their bytes, and the proof on file stays', async () => {
  const before = await succeeds(operator.get(address));
  const page = await samplePage();
  const others = [await page.clone().webp().toBuffer(), await page.clone().gif().toBuffer()];
  for (const bytes of [...others, '<svg xmlns="http://www.w3.org/2000/svg"/>', '%PDF-1.7', '']) {
    await refused(send(bytes), 415, 'unsupported_image');
  }
  for (const whole of [await sampleJpeg(), await page.png().toBuffer()]) {
    await refused(send(whole.subarray(0, whole.length / 2)), 415, 'damaged_image');
    await refused(send(whole.subarray(0, 12)), 415, 'damaged_image');
  }
  await refused(sharer.post(address, new FormData()), 400, 'invalid_input');
  await refused(sharer.post(address, { proof: 'text' }), 400, 'invalid_input');
  assert.deepEqual(await succeeds(operator.get(address)), before);
});

test('enormous dimensions are refused from the header alone', async () => {
  for (const [width, height] of [
    [20_000, 20_000],
    [10, 60_000],
  ]) {
    // The pixels that the header claims are not there, so decoding would say "damaged".
    const png = await (await samplePage()).png().toBuffer();
    png.writeUInt32BE(width, 16);
    png.writeUInt32BE(height, 20);
    png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
    await refused(send(png), 413, 'too_many_pixels');
  }
});

test('only an operator fetches a proof, and nothing caches it', async () => {
  await refused(restClient(server.url).get(address), 401, 'unauthenticated');
  await refused(sharer.get(address), 403, 'forbidden');
  await refused((await createPerson(server)).get(address), 403, 'forbidden');
  const { headers } = await operator.get(address);
  assert.deepEqual(
    [headers.get('content-type'), headers.get('cache-control')],
    ['image/jpeg', 'no-store'],
  );
});
