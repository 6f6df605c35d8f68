// The program that `startServerProcess` runs: the real server, with a clock that its parent moves.
import { startServer } from '../../Server.js';
import { sweepDeadlines } from '../../Services/deadlines.js';
import { loadConfiguration } from '../../utils/startup/configuration.js';
import { createTestClock } from './testClock.js';

const { settings, clock: clockOptions } = JSON.parse(process.argv[2]);
const clock = createTestClock(clockOptions);
const log = { info: () => {}, error: console.error };
const server = await startServer({ config: loadConfiguration(settings), clock, log });

process.on('message', async ({ now, sweep, stop }) => {
  if (stop) return server.stop().then(() => process.disconnect());
  clock.set(now);
  if (sweep) await sweepDeadlines(server.context);
  process.send({});
});
process.on('disconnect', () => process.exit());
process.send({ url: server.url, port: server.port });
