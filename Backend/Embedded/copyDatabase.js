import { mkdir } from 'node:fs/promises';
import { secretFile } from '../utils/startup/secrets.js';
import { copyRecords } from './copyRecords.js';
import { findMongod } from './mongodBinary.js';
import { launchMongod } from './mongodProcess.js';
import { passwordOf } from './privateDatabase.js';
import { createUser, privateUri, withClient } from './replicaSet.js';

/**
 * Writes the private database at `uri` into new files in `dbPath`, which open with the secrets of
 * `dataDir`. They hold its live records alone, whereas its own files also keep what was erased: in
 * the oplog, the journal and every freed block. Other options are those of `copyRecords`.
 */
export async function copyDatabase({ uri, dataDir, dbPath, ...options }) {
  const password = passwordOf(dataDir);
  await mkdir(dbPath, { recursive: true, mode: 0o700 });
  // Outside a replica set it keeps no oplog. The first start on these files makes them one.
  const files = { dbPath, keyFile: secretFile(dataDir, 'database-key'), standalone: true };
  const { mongod, port } = await launchMongod(await findMongod(), files);
  try {
    await createUser({ port, password });
    await withClient(privateUri({ port, password }), async (target) => {
      await withClient(uri, (source) => copyRecords(source.db(), target.db(), options));
      await target.db('admin').command({ fsync: 1 });
    });
  } finally {
    await mongod.stop();
  }
}
