import { spawn } from 'node:child_process';
import { fileURLToPath } from 'node:url';

const guardScript = fileURLToPath(new URL('mongodGuard.js', import.meta.url));

export const REPLICA_SET = 'advice';

function mongodArguments({ dbPath, keyFile, port }) {
  const options = {
    dbpath: dbPath,
    bind_ip: '127.0.0.1',
    port,
    replSet: REPLICA_SET,
    keyFile,
    oplogSize: 256,
    wiredTigerCacheSizeGB: 1,
    // By default even an empty database reserves 300 MB for its journal.
    wiredTigerEngineConfigString: 'log=(file_max=20MB,prealloc=false)',
  };
  const parameters = [
    'diagnosticDataCollectionEnabled=false',
    // There is no other member to hand over to, so there is nothing to wait 15 s for.
    'shutdownTimeoutMillisForSignaledShutdown=0',
    // A killed process's open transaction keeps its locks this long. A live one gives up sooner.
    'transactionLifetimeLimitSeconds=15',
  ];
  return [
    ...Object.entries(options).flatMap(([name, value]) => [`--${name}`, String(value)]),
    ...parameters.flatMap((parameter) => ['--setParameter', parameter]),
    ...(process.platform === 'win32' ? [] : ['--nounixsocket']),
    '--quiet',
  ];
}

/**
 * One run of mongod under its guard. `listening` resolves to whether it got that far, and `ended`
 * to its exit code and the first fault that it logged.
 */
export function runMongod(program, settings) {
  // Detached, so that Ctrl-C reaches the server alone, which finishes its writes and then stops it.
  const guard = spawn(process.execPath, [guardScript, program, ...mongodArguments(settings)], {
    detached: true,
    windowsHide: true,
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
    env: { ...process.env, NODE_OPTIONS: '' },
  });
  let pid;
  let fault;

  const ended = new Promise((resolve) => {
    guard.on('error', (error) => resolve({ code: null, fault: error.message }));
    guard.on('close', (code, signal) => {
      if (signal && pid) killOrphan(pid);
      resolve({ code, fault });
    });
  });
  const listening = new Promise((resolve) => {
    guard.on('message', (news) => {
      pid ??= news.pid;
      fault ??= news.fault;
      if (news.listening) resolve(true);
    });
    ended.then(() => resolve(false));
  });

  return {
    get pid() {
      return pid;
    },
    listening,
    ended,
    async stop() {
      if (guard.connected) guard.send('stop', () => {});
      await ended;
    },
  };
}

function killOrphan(pid) {
  try {
    process.kill(pid, 'SIGKILL');
  } catch {
    // It ended with its guard.
  }
}
