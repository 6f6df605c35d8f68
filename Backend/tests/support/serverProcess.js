import { fork } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { restClient } from './clients.js';

/**
 * Another server on the test server's database, in a process of its own, with its clock set to the
 * test server's. To bring a killed one back, start another with `{ PORT: killed.port }`.
 * @param settings Named as in .env.example.
 */
export async function startServerProcess(server, settings) {
  const { mongoUri, tokenSecret, turnSecret, redisUrl, rateLimitScale } = server.context.config;
  const dataDir = await mkdtemp(path.join(os.tmpdir(), 'advice-test-'));
  const options = {
    clock: { start: server.clock.now(), running: server.clock.running },
    settings: {
      PORT: 0,
      DATA_DIR: dataDir,
      MONGO_URI: mongoUri,
      TOKEN_SECRET: tokenSecret,
      TURN_SECRET: turnSecret,
      REDIS_URL: redisUrl,
      RATE_LIMIT_SCALE: rateLimitScale,
      ...settings,
    },
  };
  const child = fork(new URL('serverChild.js', import.meta.url), [JSON.stringify(options)], {
    execArgv: [],
  });
  const exited = once(child, 'exit');
  const nextReply = () =>
    Promise.race([
      once(child, 'message').then(([reply]) => reply),
      exited.then(() => Promise.reject(new Error('The server process has ended.'))),
    ]);
  const { url, port } = await nextReply();

  return {
    url,
    port,
    pid: child.pid,
    /** The person, with their REST calls going to this server. */
    as: (person) => ({ ...person, ...restClient(url, person.token) }),
    /** Takes up the test server's time, and with `sweep` fires what falls due. */
    keepUp({ sweep = false } = {}) {
      child.send({ now: server.clock.now(), sweep });
      return nextReply();
    },
    /** Shuts down in the ordinary way, and gives the exit code. */
    async stop() {
      child.send({ stop: true });
      return (await exited)[0];
    },
    /** `kill -9` */
    async kill() {
      child.kill('SIGKILL');
      await exited;
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}
