import { existsSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const projectRoot = path.resolve(fileURLToPath(import.meta.url), '../../../..');
export const frontendDir = path.join(projectRoot, 'Frontend');
export const webDir = path.join(frontendDir, 'dist');

/** An installed package carries the built web app, and neither its sources nor the tools. */
export const isCheckout = existsSync(path.join(frontendDir, 'package.json'));

// An update or uninstall replaces an installed package's folder, so its data lives elsewhere.
export const defaultDataDir = isCheckout
  ? path.join(projectRoot, 'data')
  : path.join(os.homedir(), '.school-advice-call');
