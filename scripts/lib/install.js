// Everything here runs before any library is installed, and so imports none.
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { isCheckout, projectRoot } from '../../Backend/utils/paths.js';
import { StartupError } from '../../Backend/utils/StartupError.js';
import { runCommand } from './commands.js';

function packagesIn(lockFile) {
  const file = path.join(projectRoot, lockFile);
  return existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')).packages : {};
}

/** Compares the lock file with the record that npm writes at the end of a finished install. */
export function librariesAreMissing() {
  if (!isCheckout) return false;
  const installed = packagesIn('node_modules/.package-lock.json');
  return Object.entries(packagesIn('package-lock.json')).some(
    ([name, { version, optional, devOptional }]) =>
      name.includes('node_modules/') &&
      !(optional || devOptional) &&
      (!installed[name] || installed[name].version !== version),
  );
}

export async function installMissingLibraries({ onProgress = console.log, signal } = {}) {
  if (!librariesAreMissing()) return;
  onProgress('Installing libraries (a minute or two the first time)');
  // On Windows npm is a batch file, which only a shell can run.
  const { ok, output } = await runCommand(['npm', 'ci', '--include=dev', '--loglevel=error'], {
    shell: process.platform === 'win32',
    signal,
  });
  if (!ok) throw new StartupError(`${output}\nThe libraries did not install.`);
}
