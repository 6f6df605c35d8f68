import { talkOpensAt } from '@advice/shared/bookingLifecycle.js';
import { wantsNotice } from '@advice/shared/notices.js';
import { InfiniteQueryObserver } from '@tanstack/react-query';
import { logFailure } from '../../utils/state/deviceLog';
import { deviceReminders } from '../../utils/device/deviceReminders';
import { serverClock, serverNow } from '../../utils/network/serverTime';
import { coalesced } from '../../utils/state/turns';
import { i18n } from '../Locales';
import { bookingsQuery } from './bookings';
import { itemsOf } from './pagedQuery';
import { session } from './session';

// iOS keeps at most 64 scheduled notifications.
const MOST_REMINDERS = 60;

function remindersFor(bookings) {
  const { offset } = serverClock.getSnapshot();
  return bookings
    .filter((booking) => booking.status === 'scheduled' && talkOpensAt(booking) > serverNow())
    .slice(0, MOST_REMINDERS)
    .map((booking) => ({
      id: booking.id,
      // The phone fires it by its own clock, which may be wrong.
      at: talkOpensAt(booking) - offset,
      title: i18n.t('bookings.reminder.title'),
      body: i18n.t('bookings.reminder.body', { name: booking.counterpart.nickname }),
      url: `schooladvicecall://app/bookings/${booking.id}`,
    }));
}

// One queue for the device, so that a sign-out's clearing cannot overtake the next account's.
let wanted = [];
let applied = null;
const apply = coalesced(async () => {
  const plan = JSON.stringify(wanted);
  if (plan === applied) return;
  applied = null;
  await deviceReminders.replaceAll(wanted, i18n.t('bookings.reminder.channel'));
  applied = plan;
});

function want(reminders) {
  wanted = reminders;
  // After a failure, the next change or refresh tries again.
  apply().catch(logFailure('device', 'set reminders'));
}

/** Keeps one reminder on the phone for each upcoming call, at the moment Start talk opens. */
export function startReminders({ queryClient }) {
  if (!deviceReminders) return undefined;
  const upcoming = new InfiniteQueryObserver(queryClient, bookingsQuery('upcoming'));

  function update() {
    const { user } = session.getSnapshot();
    const result = upcoming.getCurrentResult();
    if (!wantsNotice(user?.notifications, 'booking_confirmed')) want([]);
    else if (result.data) want(remindersFor(itemsOf(result)));
  }

  i18n.on('languageChanged', update);
  const stops = [
    upcoming.subscribe(update),
    session.subscribe(update),
    serverClock.subscribe(update),
    deviceReminders.listen(),
    () => i18n.off('languageChanged', update),
  ];
  update();
  return () => {
    stops.forEach((stop) => stop());
    want([]);
  };
}
