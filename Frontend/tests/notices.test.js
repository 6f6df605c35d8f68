import { EVENTS } from '@advice/shared/events.js';
import { NOTICE_KINDS } from '@advice/shared/notices.js';
import { HOUR, toIso } from '@advice/shared/time.js';
import { isShownBy, SUBJECTS } from '../Screens/Common/Notices/noticeSubjects';
import { sentences } from '../Src/Locales';
import { createNoticeFeed } from '../Src/Services/Notices/createNoticeFeed';

const NOW = Date.UTC(2027, 1, 1);

const notice = (id, kind, data) => ({
  id: `n${id}`,
  kind,
  data: { ...data },
  createdAt: toIso(NOW + id),
});
const call = (id, startAt) =>
  notice(id, 'call_started', { bookingId: 'b', requestId: 'r', startAt });

function startFeed() {
  const world = { unseen: [], marked: [], inFront: true, route: { name: 'Profile' } };
  const listeners = {};
  const feed = createNoticeFeed({
    connection: {
      on: (event, listener) => (listeners[event] = listener),
      onConnected: (listener) => (listeners.connected = listener),
    },
    fetchUnseen: async () => [...world.unseen],
    markSeen: async (ids) => world.marked.push(...ids),
    onArrival() {},
    isInFront: () => world.inFront,
    now: () => NOW,
  });
  feed.start();
  feed.attach((one) => isShownBy(world.route, one));
  const shown = () => {
    const { banner } = feed.store.getSnapshot();
    return banner && [banner.notice.id, banner.others];
  };
  return { world, feed, shown, push: listeners[EVENTS.noticeNew], connect: listeners.connected };
}

test('every kind of notice has a screen and a sentence', () => {
  const kinds = Object.keys(NOTICE_KINDS).sort();
  expect(Object.keys(SUBJECTS).sort()).toEqual(kinds);
  expect(Object.keys(sentences.en.notices.kinds).sort()).toEqual(kinds);
});

test('missed notices make one banner, and no second one if the server still lists them', async () => {
  const { world, feed, shown, connect } = startFeed();
  world.unseen = [notice(2, 'child_approved'), notice(1, 'request_accepted')];
  await connect();
  expect(shown()).toEqual(['n2', 1]);

  feed.dismiss();
  world.marked = [];
  await connect();
  expect(shown()).toBeNull();
  expect(world.marked.sort()).toEqual(['n1', 'n2']);
});

test('in the background a notice waits, and is not marked seen', () => {
  const { world, feed, shown, push } = startFeed();
  world.inFront = false;
  push(notice(1, 'request_received'));
  expect([shown(), world.marked]).toEqual([null, []]);

  world.inFront = true;
  feed.present();
  expect([shown(), world.marked]).toEqual([['n1', 0], ['n1']]);
});

test('a call that can still be joined comes first, and nothing replaces it', async () => {
  const { world, feed, shown, push, connect } = startFeed();
  world.unseen = [notice(3, 'sharer_joined'), call(2, NOW - HOUR), call(1, NOW)];
  await connect();
  push(notice(4, 'message'));
  expect(shown()).toEqual(['n1', 2]);

  feed.dismiss();
  expect(shown()).toEqual(['n4', 0]);
});

test('the thread on screen raises a banner only for its call, and the call on screen none', () => {
  const { world, feed, shown, push } = startFeed();
  world.route = { name: 'Thread', params: { requestId: 'r' } };
  push(notice(1, 'message', { requestId: 'r' }));
  push(notice(2, 'booking_confirmed', { requestId: 'r', bookingId: 'b' }));
  expect([shown(), world.marked]).toEqual([null, ['n2']]);
  push(call(3, NOW));
  expect(shown()).toEqual(['n3', 0]);

  feed.dismiss();
  world.route = { name: 'Call', params: { bookingId: 'b' } };
  push(call(4, NOW));
  expect(shown()).toBeNull();
});
