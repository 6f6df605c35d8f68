import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { frontendDir } from '../../Backend/utils/startup/paths.js';

const NAME = 'shellWorker.js';
const NEEDED_OFFLINE = /\.(html|js|css|ttf|otf|woff2)$/;

/** Adds the service worker to a web build, with the list of the files that it is to keep. */
export async function writeShellWorker(folder, version) {
  const files = (await readdir(folder, { recursive: true }))
    .filter((name) => NEEDED_OFFLINE.test(name))
    .map((name) => encodeURI(`/${name.split(path.sep).join('/')}`));
  const source = await readFile(path.join(frontendDir, 'utils', 'network', NAME), 'utf8');
  const shell = JSON.stringify({ version, files });
  await writeFile(path.join(folder, NAME), `const SHELL = ${shell};\n${source}`);
}
