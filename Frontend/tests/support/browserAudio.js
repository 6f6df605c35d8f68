// As much of a browser's WebRTC and audio as `utils/call/webrtc.web` and the call use.
import { EventEmitter } from 'node:events';

/** What the app has opened. `refusal` names getUserMedia's error, and `mayPlay` answers `play`. */
export const audio = {};

export const resetAudio = () =>
  Object.assign(audio, { peers: [], tracks: [], players: [], refusal: null, mayPlay: true });

class Target extends EventEmitter {
  addEventListener = this.on;
}

class Track extends Target {
  enabled = true;
  readyState = 'live';
  stop() {
    this.readyState = 'ended';
  }
  unplug() {
    this.stop();
    this.emit('ended');
  }
}

/** A test raises `packets` to say that audio has arrived. */
class Peer extends Target {
  packets = 0;
  closed = false;
  constructor() {
    super();
    audio.peers.push(this);
  }
  addTrack(track) {
    this.sender = { track, replaceTrack: async (next) => void (this.sender.track = next) };
    return this.sender;
  }
  createOffer = async () => ({ type: 'offer', sdp: '' });
  createAnswer = async () => ({ type: 'answer', sdp: '' });
  setLocalDescription = async () => {};
  setRemoteDescription = async () => void this.emit('track', { track: new Track() });
  getStats = async () => new Map([['in', { type: 'inbound-rtp', packetsReceived: this.packets }]]);
  close() {
    this.closed = true;
  }
}

/** Like Safari's, it ignores `autoplay`. */
class Player {
  paused = true;
  constructor() {
    audio.players.push(this);
  }
  async play() {
    if (!audio.mayPlay) throw Object.assign(new Error('Refused'), { name: 'NotAllowedError' });
    this.paused = false;
  }
}

async function getUserMedia() {
  if (audio.refusal) throw Object.assign(new Error('Refused'), { name: audio.refusal });
  const track = new Track();
  audio.tracks.push(track);
  return { getTracks: () => [track] };
}

/** The body for `jest.mock('../utils/call/webrtc', …)`: the web twin, over these. */
export function webTwin() {
  Object.assign(globalThis, { RTCPeerConnection: Peer, Audio: Player, MediaStream: class {} });
  globalThis.navigator = { ...globalThis.navigator, mediaDevices: { getUserMedia } };
  return jest.requireActual('../../utils/call/webrtc.web');
}
