import { newClientId } from '../../../utils/state/clientId';
import { logEvent } from '../../../utils/state/deviceLog';
import { createPeer } from './createPeer';

/** In milliseconds. ICE itself takes 7 s to notice a dead relay. */
export const SILENCE = 2000;
const REDIAL_AFTER = 4000;
const TIME_TO_CONNECT = 10_000;

/**
 * Keeps one peer open to the other seat. The asker alone dials, so offers never cross, and a new
 * peer answers every mishap: a drop, a change of network, a reload, a restarted relay.
 */
export function createDialler({ dials, send, onPackets, ...peerOptions }) {
  let peer = null;
  let heardAt = -Infinity;
  let wasHeardAt = 0;

  function hangUp() {
    peer?.close();
    peer = null;
  }

  function open(lineId, seatId) {
    logEvent('call', peer ? 'peer replaced' : 'peer opened');
    hangUp();
    const made = createPeer({ ...peerOptions, send: (signal) => send({ lineId, signal }) });
    peer = { ...made, lineId, seatId, packets: 0, answered: false, openedAt: Date.now() };
    return peer;
  }

  function needsRedial() {
    const now = Date.now();
    if (peer.packets === 0) {
      return now - peer.openedAt > (peer.answered ? TIME_TO_CONNECT : REDIAL_AFTER);
    }
    const unheardFor = now - Math.max(wasHeardAt, peer.openedAt);
    return now - heardAt > REDIAL_AFTER || unheardFor > TIME_TO_CONNECT;
  }

  return {
    hangUp,

    /** Resolves to whether the other side's packets are arriving. */
    async listen() {
      const asked = peer;
      const packets = (await asked?.packetsReceived()) ?? 0;
      if (packets > asked?.packets) {
        onPackets(packets - asked.packets);
        asked.packets = packets;
        heardAt = Date.now();
      }
      return peer !== null && Date.now() - heardAt < SILENCE;
    },

    /** Takes what the server knows of the other seat. */
    follow(other) {
      if (!other) return hangUp();
      if (other.hearing || !other.present) wasHeardAt = Date.now();
      if (dials && other.present && (peer?.seatId !== other.seatId || needsRedial())) {
        open(newClientId(), other.seatId).offer();
      }
    },

    receive({ lineId, signal }) {
      if (!dials && signal.type === 'offer') open(lineId);
      if (peer?.lineId !== lineId) return;
      peer.answered = true;
      peer.receive(signal);
    },
  };
}
