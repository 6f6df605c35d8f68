import * as stun from '../../Embedded/Relay/stun.js';
import { createSwitchboard } from '../../Embedded/Relay/switchboard.js';
import { relayCredentials } from '../../utils/network/relayCredentials.js';
import { createTurnClient, sendIndication } from './turnClient.js';

export const MINUTE = 60_000;
const SECRET = 'the-secret-of-this-test';

/** The relay with no network: datagrams land in inboxes, and the test moves the time. */
export function createRig() {
  const time = { now: Date.UTC(2027, 0, 6), elapsed: 0 };
  const inboxes = new Map();
  const inboxAt = (port) => inboxes.get(port) ?? inboxes.set(port, []).get(port);
  const switchboard = createSwitchboard({
    secret: SECRET,
    clock: { now: () => time.now },
    isLive: () => true,
    elapsed: () => time.elapsed,
    send: (bytes, { port }) => inboxAt(port).push(bytes),
  });
  let lastPort = 0;

  function device({ room, userId, secret = SECRET, minutes = 45, port = ++lastPort }) {
    const expiresAt = time.now + minutes * MINUTE;
    const transmit = (bytes) => switchboard.receive(bytes, { address: '127.0.0.1', port });
    const client = createTurnClient(
      relayCredentials({ secret, room, userId, expiresAt }),
      (bytes) => {
        transmit(bytes);
        return inboxAt(port).pop();
      },
    );
    return {
      ...client,
      port,
      transmit,
      say: (peer, text) => transmit(sendIndication(peer.relayed, text)),
      /** Takes the texts that have arrived, by channel or by indication. */
      heard: () =>
        inboxAt(port)
          .splice(0)
          .map(
            (bytes) =>
              stun.decodeChannelData(bytes)?.data ??
              stun.decodeMessage(bytes).attributes.get(stun.Attribute.data),
          )
          .filter(Boolean)
          .map(String),
    };
  }

  /** A device that has an allocation, and permission to hear from the relay's address. */
  async function caller(room, userId) {
    const joined = device({ room, userId });
    const { relayed } = await joined.allocate();
    await joined.permit(relayed);
    return { ...joined, relayed };
  }

  function wait(milliseconds) {
    time.now += milliseconds;
    time.elapsed += milliseconds;
  }

  return { time, switchboard, device, caller, wait };
}
