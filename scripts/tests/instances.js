import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { temporaryFolder } from '../../Backend/tests/support/processes.js';
import { projectRoot } from '../../Backend/utils/startup/paths.js';
import { findFreePort } from '../../Backend/utils/startup/ports.js';

const bin = path.join(projectRoot, 'bin/school-advice-call.js');
const DEVELOPERS_OWN = /^(HOST|MONGO_URI|REDIS_URL|TOKEN_SECRET|TURN_|RELAY_|NODE_TEST_)/;
const environment = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => !DEVELOPERS_OWN.test(name)),
);
// An empty working folder, so that no `.env` is found.
const cwd = temporaryFolder();

export const freshSettings = async () => ({
  PORT: await findFreePort(),
  DATA_DIR: temporaryFolder(),
});

/** Runs the real command. `ended` resolves to its exit code and everything that it printed. */
export function runBin(settings, ...args) {
  const child = spawn(process.execPath, [bin, ...args], {
    cwd,
    env: { ...environment, ...settings },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const ended = once(child, 'close').then(([code]) => ({ code, output }));
  return { child, ended, printed: () => output };
}

/** Resolves once the server prints its address. It is stopped at the end of test `t`. */
export async function startInstance(t, settings) {
  const { child, ended, printed } = runBin(settings);
  const stop = (signal = 'SIGINT') => {
    child.kill(signal);
    return ended;
  };
  t.after(() => stop());

  const url = await new Promise((resolve, reject) => {
    child.stdout.on('data', () => {
      const [, address] = /running at (\S+)[^]*Ctrl-C/.exec(printed()) ?? [];
      if (address) resolve(address);
    });
    ended.then(({ output }) => reject(new Error(`The server ended early:\n${output}`)));
  });

  async function call(route, { token, body } = {}) {
    const response = await fetch(url + route, {
      method: body ? 'POST' : 'GET',
      headers: {
        'content-type': 'application/json',
        ...(token && { authorization: `Bearer ${token}` }),
      },
      body: JSON.stringify(body),
    });
    return { ...(await response.json()), status: response.status };
  }
  const signIn = (email, password = 'a long first password') =>
    call('/auth/session', { body: { email, password } });

  return { url, stop, printed, call, signIn };
}

/** mongod empties this file as the last thing that it does, and only in a clean shutdown. */
export const mongodIsRunning = ({ DATA_DIR }) =>
  readFileSync(path.join(DATA_DIR, 'database/mongod.lock'), 'utf8') !== '';
