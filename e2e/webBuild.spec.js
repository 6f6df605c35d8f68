import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { webDir } from '../Backend/utils/startup/paths.js';
import { expect, test } from './support/fixtures.js';

const SCRIPT_BUDGET = 900_000;

async function builtFiles(pattern) {
  const names = await readdir(webDir, { recursive: true });
  return names.filter((name) => pattern.test(name)).map((name) => name.replaceAll(path.sep, '/'));
}

test('the web app has at most 900 KB of gzipped JavaScript, and two fonts', async () => {
  let gzipped = 0;
  for (const name of await builtFiles(/\.js$/)) {
    gzipped += gzipSync(await readFile(path.join(webDir, name))).length;
  }
  expect(gzipped).toBeGreaterThan(0);
  expect(gzipped).toBeLessThanOrEqual(SCRIPT_BUDGET);

  const fonts = await builtFiles(/\.(ttf|otf|woff2?)$/);
  expect(fonts.map((name) => path.basename(name).split('.')[0]).sort()).toEqual([
    'DMSerifDisplay_400Regular',
    'Ionicons',
  ]);
});

test('code and fonts come compressed and are kept, while the page is always checked', async ({
  server,
}) => {
  async function headersOf(name, encoding) {
    const headers = { 'accept-encoding': encoding };
    const response = await fetch(`${server.url}/${name}`, { method: 'HEAD', headers });
    return ['content-encoding', 'cache-control'].map((header) => response.headers.get(header));
  }
  const kept = await builtFiles(/[0-9a-f]{32}\.(js|ttf)$/);
  expect(kept.length).toBeGreaterThanOrEqual(3);
  for (const encoding of ['br', 'gzip']) {
    for (const name of kept) {
      expect(await headersOf(name, encoding), name).toEqual([
        encoding,
        'max-age=31536000, immutable',
      ]);
    }
    for (const name of ['app/search', 'shellWorker.js']) {
      expect(await headersOf(name, encoding), name).toEqual([encoding, 'no-cache']);
    }
  }
});
