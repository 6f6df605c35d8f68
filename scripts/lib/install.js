// Everything here runs before any library is installed, and so imports none.
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { isCheckout, projectRoot } from '../../Backend/utils/startup/paths.js';
import { StartupError } from '../../Backend/utils/startup/StartupError.js';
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

export async function installLibraries(flags, { onProgress = console.log, signal } = {}) {
  onProgress('Installing libraries (a minute or two the first time)');
  const { ok, output } = await runCommand(['npm', 'ci', '--loglevel=error', ...flags], {
    // These would be inherited from an `npm install -g` or `npm pack --dry-run` that led here.
    env: { npm_config_global: 'false', npm_config_location: 'user', npm_config_dry_run: 'false' },
    // On Windows npm is a batch file, which only a shell can run.
    shell: process.platform === 'win32',
    signal,
  });
  if (!ok) throw new StartupError(`${output}\nThe libraries did not install.`);
}

export async function installMissingLibraries(options) {
  if (librariesAreMissing()) await installLibraries(['--include=dev'], options);
}
