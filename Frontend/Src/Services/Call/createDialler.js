import { newClientId } from '../../../utils/clientId';
import { createLine } from './createLine';

/** In milliseconds. ICE itself takes 7 s to notice a dead relay. */
const SILENCE = 2000;
const REDIAL_AFTER = 4000;
const TIME_TO_CONNECT = 10_000;

/**
 * Keeps one line open to the other seat. The asker alone dials, so offers never cross, and a new
 * line answers every mishap: a drop, a change of network, a reload, a restarted relay.
 */
export function createDialler({ dials, send, ...lineOptions }) {
  let line = null;
  let heardAt = -Infinity;
  let wasHeardAt = 0;

  function hangUp() {
    line?.close();
    line = null;
  }

  function open(lineId, seatId) {
    hangUp();
    const made = createLine({ ...lineOptions, send: (signal) => send({ lineId, signal }) });
    line = { ...made, lineId, seatId, packets: 0, answered: false, openedAt: Date.now() };
    return line;
  }

  function isSpent() {
    const now = Date.now();
    if (line.packets === 0) {
      return now - line.openedAt > (line.answered ? TIME_TO_CONNECT : REDIAL_AFTER);
    }
    const unheardFor = now - Math.max(wasHeardAt, line.openedAt);
    return now - heardAt > REDIAL_AFTER || unheardFor > TIME_TO_CONNECT;
  }

  return {
    hangUp,

    /** Resolves to whether the other side's packets are arriving. */
    async listen() {
      const asked = line;
      const packets = (await asked?.packetsReceived()) ?? 0;
      if (packets > asked?.packets) {
        asked.packets = packets;
        heardAt = Date.now();
      }
      return line !== null && Date.now() - heardAt < SILENCE;
    },

    /** Takes what the server knows of the other seat. */
    follow(other) {
      if (!other) return hangUp();
      if (other.hearing || !other.present) wasHeardAt = Date.now();
      if (dials && other.present && (line?.seatId !== other.seatId || isSpent())) {
        open(newClientId(), other.seatId).offer();
      }
    },

    receive({ lineId, signal }) {
      if (!dials && signal.type === 'offer') open(lineId);
      if (line?.lineId !== lineId) return;
      line.answered = true;
      line.receive(signal);
    },
  };
}
