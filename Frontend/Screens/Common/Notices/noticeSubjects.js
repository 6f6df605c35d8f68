import { useNavigation } from '@react-navigation/native';
import { useNoticeFeed } from '../../../Src/Hooks/useNotices';
import { useOpenTab } from '../../../Src/Hooks/useOpenTab';

/** Each kind of notice: its icon and tone, and the screen that it opens. */
export const SUBJECTS = {
  message: { icon: 'chatbubble', tone: 'blue', screen: 'Thread' },
  request_received: { icon: 'file-tray', tone: 'blue', screen: 'Thread' },
  request_accepted: { icon: 'checkmark-circle', tone: 'teal', screen: 'Thread' },
  request_declined: { icon: 'remove-circle', tone: 'amber', screen: 'Thread' },
  request_withdrawn: { icon: 'arrow-undo', tone: 'amber', screen: 'Thread' },
  request_expired: { icon: 'hourglass', tone: 'amber', screen: 'Thread' },
  booking_confirmed: { icon: 'calendar', tone: 'teal', screen: 'BookingDetail' },
  booking_moved: { icon: 'swap-horizontal', tone: 'teal', screen: 'BookingDetail' },
  booking_cancelled: { icon: 'close-circle', tone: 'red', screen: 'BookingDetail' },
  call_started: { icon: 'call', tone: 'teal', screen: 'BookingDetail' },
  sharer_joined: { icon: 'school', tone: 'blue', screen: 'Search' },
  child_approved: { icon: 'shield-checkmark', tone: 'teal', screen: 'Children' },
  child_rejected: { icon: 'alert-circle', tone: 'red', screen: 'Children' },
  proof_requested: { icon: 'document-text', tone: 'amber', screen: 'Children' },
};

/** Whether the screen in front shows what the notice would say. A thread has no card for a call. */
export function isShownBy(route, { kind, data }) {
  const { requestId, bookingId } = route?.params ?? {};
  if (route?.name === 'Call') return bookingId === data.bookingId;
  return route?.name === 'Thread' && requestId === data.requestId && kind !== 'call_started';
}

/** Gives `open(notice)`, which goes to the thing that it is about. */
export function useOpenNotice() {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const { read } = useNoticeFeed();
  return ({ id, kind, data: { requestId, bookingId, schoolId } }) => {
    const { screen } = SUBJECTS[kind];
    const params = { Thread: { requestId }, BookingDetail: { bookingId } }[screen];
    read(id);
    if (screen === 'Search') openTab(screen, { schoolId });
    else navigation.navigate(screen, params, { pop: true });
  };
}
