import { createDialler } from '../Src/Services/Call/createDialler';
import { keepMicrophone } from '../Src/Services/Call/keepMicrophone';
import { openMicrophone } from '../utils/call/microphone';
import { audio, resetAudio } from './support/browserAudio';

jest.mock('../utils/call/webrtc', () => jest.requireActual('./support/browserAudio').webTwin());

beforeEach(() => {
  jest.useFakeTimers();
  resetAudio();
});
afterEach(() => jest.useRealTimers());

const wait = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const stillOpen = () => audio.peers.flatMap(({ closed }, index) => (closed ? [] : [index]));
const THEIRS = { seatId: 'theirs', present: true, hearing: true };

/** One side of a call whose first peer has carried packets. */
async function talking({ dials = true } = {}) {
  const onLost = jest.fn();
  const onPackets = jest.fn();
  const microphone = keepMicrophone(await openMicrophone(), onLost);
  const dialler = createDialler({
    dials,
    onPackets,
    microphone: microphone.source,
    send: async ({ lineId, signal }) =>
      signal.type === 'offer' && dialler.receive({ lineId, signal: { type: 'answer' } }),
  });
  /** What brings a new peer: for the asker a long silence, and for the sharer an offer. */
  async function dial(other = THEIRS) {
    await wait(11_000);
    if (dials) dialler.follow(other);
    else dialler.receive({ lineId: `line-${audio.peers.length}`, signal: { type: 'offer' } });
    await wait();
  }
  function arrive(...indexes) {
    for (const index of indexes) audio.peers[index].packets += 25;
    return dialler.listen();
  }
  await dial();
  await arrive(0);
  return { dialler, microphone, dial, arrive, onLost, onPackets };
}

describe.each([
  ['asker', true],
  ['sharer', false],
])('the %s’s peer', (_role, dials) => {
  test('stays open through failed redials, until a new one carries packets', async () => {
    const { dial, arrive } = await talking({ dials });
    await dial();
    expect(stillOpen()).toEqual([0, 1]);
    await dial();
    await dial({ ...THEIRS, seatId: 'after a reload' });
    expect(stillOpen()).toEqual([0, 3]);
    expect(await arrive()).toMatchObject({ hearing: false });
    expect(await arrive(3)).toMatchObject({ hearing: true });
    expect(stillOpen()).toEqual([3]);
  });

  test('outlasts the other side’s leaving, but sends nothing more', async () => {
    const { dialler, dial, arrive } = await talking({ dials });
    dialler.follow(null);
    audio.tracks[0].unplug();
    await wait();
    expect(stillOpen()).toEqual([0]);
    expect(audio.peers[0].sender.track).toBeNull();
    expect(await arrive(0)).toMatchObject({ hearing: false });

    await dial();
    expect(audio.peers[1].sender.track).toBe(audio.tracks[1]);
    dialler.hangUp();
    expect(stillOpen()).toEqual([]);
  });
});

test('an old peer that recovers is heard, and two peers’ packets count once', async () => {
  const { dial, arrive, onPackets } = await talking();
  await dial();
  expect(await arrive(0)).toMatchObject({ hearing: true });
  await arrive(0, 1);
  expect(onPackets.mock.calls).toEqual([[25], [25], [25]]);
});

test('packets that the browser refuses to play are not heard, until a tap', async () => {
  audio.mayPlay = false;
  const { dialler, arrive, onPackets } = await talking();
  expect(await arrive(0)).toEqual({ hearing: false, paused: true });
  expect(onPackets).not.toHaveBeenCalled();

  audio.mayPlay = true;
  dialler.resumePlaying();
  expect(await arrive(0)).toEqual({ hearing: true, paused: false });
  expect(onPackets.mock.calls).toEqual([[25]]);
});

describe('an unplugged microphone', () => {
  test.each([false, true])('is replaced on the same peer (muted: %s)', async (muted) => {
    const { microphone, onLost } = await talking();
    microphone.setMuted(muted);
    audio.refusal = 'NotFoundError';
    audio.tracks[0].unplug();
    await wait(500);
    audio.refusal = null;
    await wait(500);
    expect(audio.peers.map(({ sender }) => sender.track)).toEqual([audio.tracks[1]]);
    expect(audio.tracks[1].enabled).toBe(!muted);
    microphone.setMuted(!muted);
    expect(audio.tracks[1].enabled).toBe(muted);
    expect(onLost).not.toHaveBeenCalled();
  });

  test.each([
    ['NotFoundError', 2000],
    ['NotAllowedError', 0],
  ])('is given up after %s', async (refusal, ms) => {
    const { onLost } = await talking();
    audio.refusal = refusal;
    audio.tracks[0].unplug();
    await wait(ms);
    expect(onLost).toHaveBeenCalledTimes(1);
  });

  test('leaves none open if the call ends meanwhile', async () => {
    const { microphone, onLost } = await talking();
    audio.tracks[0].unplug();
    microphone.close();
    await wait();
    expect(audio.tracks.map(({ readyState }) => readyState)).toEqual(['ended', 'ended']);
    expect(onLost).not.toHaveBeenCalled();
  });
});
