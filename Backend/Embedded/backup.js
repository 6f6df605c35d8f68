import { existsSync, readdirSync } from 'node:fs';
import { cp, mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { StartupError } from '../utils/startup/StartupError.js';
import { copyDatabase } from './copyDatabase.js';
import {
  databaseFolder,
  incompleteMark,
  inTurnToCopy,
  refuseIncompleteBackup,
} from './dataFolder.js';

/**
 * Copies the running private database, as of one instant, and its secrets. The copy is a data
 * folder in its own right, and restoring is starting on it.
 */
export async function backUp({ uri, dataDir, target }) {
  refuseIncompleteBackup(target);
  if (existsSync(target) && readdirSync(target).length > 0) {
    throw new StartupError(`${target} is not empty. Name a new folder for the backup.`);
  }
  try {
    await mkdir(target, { recursive: true, mode: 0o700 });
    const warning = 'This backup is under way, or was cut short. It cannot be restored.\n';
    await writeFile(incompleteMark(target), warning, { flag: 'wx', flush: true });
    const dbPath = databaseFolder(target);
    await inTurnToCopy(dataDir, () => copyDatabase({ uri, dataDir, dbPath }));
    await cp(path.join(dataDir, 'secrets'), path.join(target, 'secrets'), { recursive: true });
    await rm(incompleteMark(target));
  } catch (error) {
    throw new StartupError(`The backup to ${target} failed: ${error.message}`);
  }
}
