import { createHash } from 'node:crypto';
import { readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

const PARTS = 4;
const BUNDLE_TAG = /<script src="(\/_expo\/[^"]+)" defer><\/script>/;
/** Metro starts each module's definition on a new line. */
const MODULE_START = /^(?=__d\()/m;

function cut(code) {
  const parts = Array(PARTS).fill('');
  let offset = 0;
  for (const module of code.split(MODULE_START)) {
    parts[Math.floor((offset / code.length) * PARTS)] += module;
    offset += module.length;
  }
  return parts;
}

/**
 * Cuts a web build's one script into several that run in turn. A browser parses a script, or loads
 * its compiled code, on one core, and can do so for several at once.
 */
export async function splitBundle(folder) {
  const pageFile = path.join(folder, 'index.html');
  const page = await readFile(pageFile, 'utf8');
  const [tag, address] = page.match(BUNDLE_TAG);
  const tags = [];
  for (const part of cut(await readFile(path.join(folder, address), 'utf8'))) {
    const hash = createHash('sha256').update(part).digest('hex').slice(0, 32);
    const partAddress = address.replace(/[0-9a-f]{32}/, hash);
    await writeFile(path.join(folder, partAddress), part);
    tags.push(tag.replace(address, partAddress));
  }
  await rm(path.join(folder, address));
  await writeFile(pageFile, page.replace(tag, tags.join('\n')));
}
