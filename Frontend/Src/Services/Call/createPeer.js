import pLimit from 'p-limit';
import { createPlayer, RTCPeerConnection } from '../../../utils/call/webrtc';
import { logEvent, logFailure } from '../../../utils/state/deviceLog';

/**
 * One try at carrying the audio: a peer connection, used once. A step that fails is only logged,
 * since a peer that stays silent is replaced whatever the cause.
 */
export function createPeer({ rtcConfiguration, microphone, send }) {
  const rtc = new RTCPeerConnection(rtcConfiguration);
  const player = createPlayer();
  let closed = false;
  // Both ways in order, because a candidate means nothing before its description.
  const steps = pLimit(1);
  const inTurn = (name, step) => steps(() => closed || step()).catch(logFailure('call', name));

  async function describe(description) {
    await rtc.setLocalDescription(description);
    await send({ type: description.type, sdp: description.sdp });
    logEvent('call', 'sent', description.type);
  }

  async function take({ type, ...signal }) {
    if (type === 'candidate') return rtc.addIceCandidate(signal);
    await rtc.setRemoteDescription({ type, sdp: signal.sdp });
    if (type === 'offer') await describe(await rtc.createAnswer());
  }

  const first = microphone.getSnapshot();
  const sender = rtc.addTrack(first.track, first.stream);
  const sendTrack = (track) => sender.replaceTrack(track).catch(logFailure('call', 'change track'));
  const stopFollowing = microphone.subscribe(({ track }) => sendTrack(track));
  rtc.addEventListener('track', ({ track }) => player.play(track));
  rtc.addEventListener('icecandidate', ({ candidate: found }) => {
    if (!found?.candidate) return;
    const { candidate, sdpMid, sdpMLineIndex } = found;
    inTurn('send candidate', () => send({ type: 'candidate', candidate, sdpMid, sdpMLineIndex }));
  });
  rtc.addEventListener('icecandidateerror', ({ errorCode }) =>
    logEvent('call', 'ICE error', errorCode),
  );
  rtc.addEventListener('iceconnectionstatechange', () =>
    logEvent('call', 'ICE', rtc.iceConnectionState),
  );

  return {
    player,
    offer: () => inTurn('send offer', async () => describe(await rtc.createOffer())),
    receive: (signal) => inTurn(`take ${signal.type}`, () => take(signal)),
    /** Packets, not loudness: they go on arriving while the other side is muted. */
    async packetsReceived() {
      const stats = await rtc.getStats().catch(logFailure('call', 'read stats'));
      const inbound = stats && [...stats.values()].find(({ type }) => type === 'inbound-rtp');
      return inbound?.packetsReceived ?? 0;
    },
    stopSending() {
      stopFollowing();
      if (sender.track) sendTrack(null);
    },
    close() {
      closed = true;
      stopFollowing();
      player.stop();
      rtc.close();
    },
  };
}
