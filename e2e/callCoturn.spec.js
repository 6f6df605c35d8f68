import { skipWithoutCoturn, startCoturn } from '../Backend/tests/support/externalServices.js';
import { inCall } from './support/calling.js';
import { expect } from './support/fixtures.js';
import { talkFor, test as base } from './support/voice.js';

const test = base.extend({
  async serverSettings({ browserName: _name }, use) {
    const coturn = await startCoturn();
    await use({ TURN_URLS: coturn.url, TURN_SECRET: coturn.secret });
    await coturn.stop();
  },
});

test.skip(Boolean(skipWithoutCoturn), String(skipWithoutCoturn));

test('a call goes through coturn, set up as documented', async ({ server, openCaller }) => {
  expect(server.context.config.relayPort, 'the built-in relay is off').toBeNull();
  // coturn judges credentials by the real time.
  server.clock.set(Date.now());
  const { booking, read } = await inCall(server, openCaller);
  await talkFor(server, booking.id, 1);
  expect((await read()).actualSeconds).toBeGreaterThanOrEqual(60);
});
