// The server's main path in memory, for screen tests. e2e/standIns.test.js holds it to the real one,
// so these files name their extensions and use nothing of Jest or React Native.
import { createAccounts } from './accounts.js';
import { createArranging } from './arranging.js';
import { createRoutes } from './routes.js';
import { createSharers } from './sharers.js';
import { createSockets } from './sockets.js';

/** `answer` is a handler for `answerWith`, and `io` takes the place of socket.io-client's. */
export function createStandIn({ now = Date.now, user } = {}) {
  let lastId = 0;
  const world = {
    now,
    newId: () => (++lastId).toString(16).padStart(24, '0'),
    /** As if it had crossed the network, so that no test holds a stored record. */
    wire: (value) => value && JSON.parse(JSON.stringify(value)),
    users: [],
    profiles: [],
    children: [],
    requests: [],
    messages: [],
    bookings: [],
  };
  world.accounts = createAccounts(world, user);
  world.sockets = createSockets(world);
  world.sharers = createSharers(world);
  world.arranging = createArranging(world);
  return {
    records: world,
    answer: createRoutes(world),
    io: world.sockets.io,
    addPerson: world.accounts.add,
    addSharer: world.sharers.add,
  };
}
