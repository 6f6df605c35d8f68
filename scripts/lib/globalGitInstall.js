import { existsSync, realpathSync } from 'node:fs';
import { cp, unlink } from 'node:fs/promises';
import path from 'node:path';
import { projectRoot } from '../../Backend/utils/startup/paths.js';
import { installLibraries } from './install.js';

/**
 * `npm install -g GIT_URL` hands its `-g` on to the install that prepares its temporary clone. That
 * replaces the package's new folder, libraries and all, with a link to the clone, which npm then
 * deletes. This puts a real folder back, with the libraries, for npm to unpack the package into.
 */
export async function mendGlobalGitInstall({ onProgress }) {
  const { npm_config_global_prefix: prefix, npm_package_name: name } = process.env;
  const isNpmsClone = /_cacache[\\/]tmp[\\/]git-clone/.test(projectRoot);
  if (!isNpmsClone || !prefix) return;
  const folder = path.join(prefix, process.platform === 'win32' ? '' : 'lib', 'node_modules', name);
  if (!existsSync(folder) || realpathSync(folder) !== projectRoot) return;

  await installLibraries(['--omit=dev', '--workspaces=false', '--ignore-scripts'], { onProgress });
  await unlink(folder);
  await cp(path.join(projectRoot, 'node_modules'), path.join(folder, 'node_modules'), {
    recursive: true,
    verbatimSymlinks: true,
  });
}
