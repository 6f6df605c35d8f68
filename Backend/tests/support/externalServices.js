import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import dgram from 'node:dgram';
import { once } from 'node:events';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import net from 'node:net';
import os from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { encodeMessage, Kind, Method } from '../../Embedded/Relay/stun.js';
import { projectRoot } from '../../utils/startup/paths.js';
import { findFreePort } from '../../utils/startup/ports.js';
import { findOnPath } from '../../utils/startup/programs.js';

/** Why a test cannot run here, or false. In CI nothing is skipped, so a missing program fails. */
const reasonToSkip = (program, debianPackage) =>
  process.env.CI !== 'true' &&
  !findOnPath(program) &&
  `${program} is not on PATH (Debian's package is ${debianPackage})`;

export const skipWithoutCoturn = reasonToSkip('turnserver', 'coturn');
export const skipWithoutRedis = reasonToSkip('redis-server', 'redis-server');

async function accepts(port) {
  const socket = net.connect(port, '127.0.0.1');
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

async function startService(program, argumentsFor, wantedPort) {
  if (!findOnPath(program)) throw new Error(`${program} is not on PATH. .ci/run installs it.`);
  const port = wantedPort ?? (await findFreePort());
  const folder = await mkdtemp(path.join(os.tmpdir(), 'advice-service-'));
  const child = spawn(program, await argumentsFor(port, folder), { cwd: folder, stdio: 'ignore' });
  const ended = once(child, 'exit');
  const kill = () => child.kill('SIGKILL');
  process.once('exit', kill);
  while (!(await accepts(port))) {
    if (child.exitCode !== null) throw new Error(`${program} ended with code ${child.exitCode}.`);
    await sleep(25);
  }
  async function stop() {
    process.off('exit', kill);
    kill();
    await ended;
    await rm(folder, { recursive: true, force: true });
  }
  return { port, stop };
}

/** Resolves to `{ url, port, stop() }`. To bring a stopped one back, give its port. */
export async function startRedis(samePort) {
  const { port, stop } = await startService(
    'redis-server',
    (chosen) => [...['--port', String(chosen), '--bind', '127.0.0.1'], ...['--save', '']],
    samePort,
  );
  return { url: `redis://127.0.0.1:${port}`, port, stop };
}

/** coturn accepts on TCP before its UDP port is open, and a datagram sent sooner is lost. */
async function untilUdpAnswers(port) {
  const socket = dgram.createSocket('udp4');
  const probe = encodeMessage({ method: Method.allocate, kind: Kind.request, id: randomBytes(12) });
  const probing = setInterval(() => socket.send(probe, port, '127.0.0.1'), 25);
  try {
    await once(socket, 'message', { signal: AbortSignal.timeout(20_000) });
  } finally {
    clearInterval(probing);
    socket.close();
  }
}

/** coturn as the docs configure it, moved to loopback. Resolves to `{ url, port, secret, stop() }`. */
export async function startCoturn() {
  const secret = randomBytes(16).toString('hex');
  const documented = await readFile(path.join(projectRoot, 'docs/turnserver.conf'), 'utf8');
  const { port, stop } = await startService('turnserver', async (chosen, folder) => {
    const local = documented
      .replaceAll('203.0.113.10', '127.0.0.1')
      .replace('listening-port=3478', `listening-port=${chosen}`)
      .replace('REPLACE_WITH_TURN_SECRET', secret);
    await writeFile(path.join(folder, 'turnserver.conf'), local);
    return [
      ...['-c', path.join(folder, 'turnserver.conf'), '--allow-loopback-peers'],
      ...['--no-tls', '--no-dtls', '--no-rfc5780', '--relay-threads=1', '--log-file=stdout'],
      ...[`--pidfile=${folder}/pid`, `--db=${folder}/users`],
    ];
  });
  await untilUdpAnswers(port);
  return { url: `turn:127.0.0.1:${port}?transport=udp`, port, secret, stop };
}
