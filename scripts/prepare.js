// Puts the built web app into the package. It is `prepare`, not `prepack`, because that is the only
// script that npm runs when it installs from a git address.
import { projectRoot } from '../Backend/utils/startup/paths.js';
import { runToEnd } from './lib/entryPoint.js';
import { mendGlobalGitInstall } from './lib/globalGitInstall.js';
import { installMissingLibraries } from './lib/install.js';

// npm also runs it after installing this folder's own libraries, when no build is wanted yet.
const { npm_command: command, npm_config_local_prefix: installingInto } = process.env;
const isOwnInstall = installingInto === projectRoot && !['pack', 'publish'].includes(command);

if (!isOwnInstall) {
  await runToEnd(async () => {
    // `npm pack` prints the archive's name on standard output, and scripts read it from there.
    const onProgress = console.error;
    await installMissingLibraries({ onProgress });
    const { buildWebIfStale } = await import('./buildWeb.js');
    await buildWebIfStale({ onProgress });
    await mendGlobalGitInstall({ onProgress });
  });
}
