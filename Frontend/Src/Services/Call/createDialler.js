import { newClientId } from '../../../utils/state/clientId';
import { logEvent } from '../../../utils/state/deviceLog';
import { createPeer } from './createPeer';

/** In milliseconds. ICE itself takes 7 s to notice a dead relay. */
export const SILENCE = 2000;
const REDIAL_AFTER = 4000;
const TIME_TO_CONNECT = 10_000;

/**
 * Keeps a peer open to the other seat. The asker alone dials, so offers never cross, and a new
 * peer answers every mishap: a drop, a change of network, a reload, a restarted relay.
 *
 * The peer before it stays open until the new one carries packets. libwebrtc stops the audio device
 * with the last negotiated peer, and iOS does not let it start again behind a locked screen.
 */
export function createDialler({ dials, send, onPackets, ...peerOptions }) {
  let peer = null;
  let former = null;
  let arrivedAt = -Infinity;
  let playedAt = -Infinity;
  let wasHeardAt = 0;

  const openPeers = () => [peer, former].filter(Boolean);

  function closeFormer() {
    former?.close();
    former = null;
  }

  function retire() {
    if (!peer) return;
    if (former?.negotiated) {
      peer.close();
    } else {
      closeFormer();
      former = peer;
    }
    peer = null;
  }

  function open(lineId, seatId) {
    logEvent('call', peer ? 'peer replaced' : 'peer opened');
    retire();
    const made = createPeer({ ...peerOptions, send: (signal) => send({ lineId, signal }) });
    peer = { ...made, lineId, seatId, packets: 0, negotiated: false, openedAt: Date.now() };
    return peer;
  }

  function needsRedial() {
    const now = Date.now();
    if (peer.packets === 0) {
      return now - peer.openedAt > (peer.negotiated ? TIME_TO_CONNECT : REDIAL_AFTER);
    }
    const unheardFor = now - Math.max(wasHeardAt, peer.openedAt);
    return now - arrivedAt > REDIAL_AFTER || unheardFor > TIME_TO_CONNECT;
  }

  /** Resolves to how many packets the peer has played since it was last asked. */
  async function newlyPlayed(asked) {
    const count = (await asked.packetsReceived()) - asked.packets;
    if (count <= 0) return 0;
    asked.packets += count;
    arrivedAt = Date.now();
    return asked.player.isPaused() ? 0 : count;
  }

  return {
    hangUp() {
      peer?.close();
      peer = null;
      closeFormer();
    },

    resumePlaying: () => openPeers().forEach(({ player }) => player.resume()),

    /** Packets that arrive are `hearing`, or `paused` while the browser does not play them. */
    async listen() {
      // Two peers carry the same talk, so their packets do not add up.
      const played = Math.max(0, ...(await Promise.all(openPeers().map(newlyPlayed))));
      if (played > 0) {
        onPackets(played);
        playedAt = Date.now();
      }
      if (peer?.packets > 0) closeFormer();
      const isRecent = (at) => peer !== null && Date.now() - at < SILENCE;
      const hearing = isRecent(playedAt);
      return { hearing, paused: !hearing && isRecent(arrivedAt) };
    },

    /** Takes what the server knows of the other seat. */
    follow(other) {
      if (!other) {
        retire();
        // The screen says that they have left, so nothing more may reach them.
        return former?.stopSending();
      }
      if (other.hearing || !other.present) wasHeardAt = Date.now();
      if (dials && other.present && (peer?.seatId !== other.seatId || needsRedial())) {
        open(newClientId(), other.seatId).offer();
      }
    },

    receive({ lineId, signal }) {
      if (!dials && signal.type === 'offer') open(lineId);
      if (peer?.lineId !== lineId) return;
      peer.negotiated = true;
      peer.receive(signal);
    },
  };
}
