import { existsSync, readdirSync } from 'node:fs';
import { cp, mkdir } from 'node:fs/promises';
import path from 'node:path';
import { StartupError } from '../utils/startup/StartupError.js';
import { databaseFolder } from './privateDatabase.js';
import { withAdmin } from './replicaSet.js';

/**
 * Copies the running private database and its secrets. Writes wait meanwhile, so the copy is of one
 * instant. It is a data folder in its own right, and restoring is starting on it.
 */
export async function backUp({ uri, dataDir, target }) {
  if (existsSync(target) && readdirSync(target).length > 0) {
    throw new StartupError(`${target} is not empty. Name a new folder for the backup.`);
  }
  await mkdir(target, { recursive: true, mode: 0o700 });
  await withAdmin(uri, async (admin) => {
    await admin.command({ fsync: 1, lock: true });
    try {
      await cp(databaseFolder(dataDir), databaseFolder(target), { recursive: true });
    } finally {
      await admin.command({ fsyncUnlock: 1 });
    }
  });
  // Copied last: a backup cut short has no password, and is refused instead of half restored.
  await cp(path.join(dataDir, 'secrets'), path.join(target, 'secrets'), { recursive: true });
}
