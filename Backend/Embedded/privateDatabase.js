import { chmod, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { findFreePort } from '../utils/startup/ports.js';
import { secretFile, storedSecret } from '../utils/startup/secrets.js';
import { StartupError } from '../utils/startup/StartupError.js';
import { findMongod } from './mongodBinary.js';
import { runMongod } from './mongodProcess.js';
import { prepareReplicaSet, privateUri } from './replicaSet.js';

const PORT_TAKEN = 48;
const LAUNCH_PATIENCE_MS = 30_000;
const LONGEST_RESTART_DELAY_MS = 10_000;

export const databaseFolder = (dataDir) => path.join(dataDir, 'database');
const portFile = (dataDir) => path.join(dataDir, 'database.port');
const passwordOf = (dataDir) => storedSecret(dataDir, 'database-password');

/** The address of the private database that another process runs on this folder, or null. */
export async function runningDatabaseUri(dataDir) {
  const port = await readFile(portFile(dataDir), 'utf8').catch(() => null);
  return port ? privateUri({ port, password: passwordOf(dataDir) }) : null;
}

async function launch(program, files) {
  const deadline = Date.now() + LAUNCH_PATIENCE_MS;
  for (;;) {
    const port = await findFreePort();
    const mongod = runMongod(program, { ...files, port });
    if (await mongod.listening) return { mongod, port };

    // After a `kill -9` of the server, its mongod holds the files until it has shut down.
    const { code, fault = `exit code ${code}` } = await mongod.ended;
    const passing = code === PORT_TAKEN || fault.includes('DBPathInUse');
    if (!passing || Date.now() > deadline)
      throw new StartupError(`MongoDB did not start: ${fault}`);
    await sleep(200);
  }
}

/**
 * Starts a single-node replica set on loopback, with its files in `dataDir`. If mongod dies it is
 * started again on the same port, so `uri` stays good while `pid` changes.
 */
export async function startPrivateDatabase({ dataDir, onProgress = () => {} }) {
  const program = await findMongod({ onProgress });
  onProgress('Starting the database');
  const password = passwordOf(dataDir);
  const files = { dbPath: databaseFolder(dataDir), keyFile: secretFile(dataDir, 'database-key') };
  await mkdir(files.dbPath, { recursive: true, mode: 0o700 });
  // mongod refuses a key that others can read, and copying a backup may have made it so.
  await chmod(files.keyFile, 0o600);
  await rm(portFile(dataDir), { force: true });

  const launched = await launch(program, files);
  const { port } = launched;
  let { mongod } = launched;
  try {
    await prepareReplicaSet({ port, password });
    await writeFile(portFile(dataDir), String(port));
  } catch (error) {
    await mongod.stop();
    throw new StartupError(`Could not open the database in ${dataDir}: ${error.message}`);
  }

  const stopping = new AbortController();
  async function keepRunning() {
    for (let delay = 100; ; delay = Math.min(delay * 2, LONGEST_RESTART_DELAY_MS)) {
      const startedAt = Date.now();
      const { code, fault = `exit code ${code}` } = await mongod.ended;
      if (stopping.signal.aborted) return;
      onProgress(`The database stopped (${fault}). Starting it again`);
      if (Date.now() - startedAt > LONGEST_RESTART_DELAY_MS) delay = 100;
      await sleep(delay, null, { signal: stopping.signal }).catch(() => {});
      if (stopping.signal.aborted) return;
      mongod = runMongod(program, { ...files, port });
    }
  }
  keepRunning();

  return {
    uri: privateUri({ port, password }),
    get pid() {
      return mongod.pid;
    },
    async stop() {
      stopping.abort();
      await mongod.stop();
      await rm(portFile(dataDir), { force: true });
    },
  };
}
