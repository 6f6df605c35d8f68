import { randomInt } from 'node:crypto';

/** Relayed addresses are only names. This one is reserved for examples, and routes nowhere. */
export const RELAY_ADDRESS = '192.0.2.1';

const MAX_ALLOCATIONS = 10_000;
/** A device makes one for each of its networks, and again at each ICE restart. */
export const MAX_ALLOCATIONS_PER_CALLER = 16;

const clientKey = ({ address, port }) => `${address} ${port}`;

/** The live allocations, by client and by relayed port. `elapsed()` gives steady milliseconds. */
export function createAllocations(elapsed) {
  const byClient = new Map();
  const byPort = new Map();
  const byCaller = new Map();

  function remove(allocation) {
    byClient.delete(clientKey(allocation.client));
    byPort.delete(allocation.port);
    const siblings = byCaller.get(allocation.caller);
    siblings.delete(allocation);
    if (siblings.size === 0) byCaller.delete(allocation.caller);
  }

  function unlessExpired(allocation) {
    if (!allocation || allocation.expiresAt > elapsed()) return allocation;
    remove(allocation);
    return undefined;
  }

  function unusedPort() {
    for (;;) {
      const port = randomInt(32_768, 65_536);
      if (!byPort.has(port)) return port;
    }
  }

  /** Gives null when the relay is full. */
  function add(fields) {
    const caller = `${fields.room}:${fields.userId}`;
    // The quietest gives way, so that allocations lost in tunnels never lock their owner out.
    const siblings = [...(byCaller.get(caller) ?? [])];
    if (siblings.length >= MAX_ALLOCATIONS_PER_CALLER) {
      remove(siblings.sort((a, b) => a.heardAt - b.heardAt)[0]);
    }
    if (byPort.size >= MAX_ALLOCATIONS) return null;

    const allocation = {
      ...fields,
      caller,
      port: unusedPort(),
      heardAt: elapsed(),
      permittedUntil: 0,
      peerPortByChannel: new Map(),
      channelByPeerPort: new Map(),
      meter: { second: 0, bytes: 0 },
    };
    byClient.set(clientKey(allocation.client), allocation);
    byPort.set(allocation.port, allocation);
    byCaller.set(caller, (byCaller.get(caller) ?? new Set()).add(allocation));
    return allocation;
  }

  return {
    add,
    remove,
    ofClient: (client) => unlessExpired(byClient.get(clientKey(client))),
    atPort: (port) => unlessExpired(byPort.get(port)),
    sweep: () => byPort.forEach(unlessExpired),
  };
}
