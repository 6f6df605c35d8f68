import Rating from '../Screens/Asker/Rating/Rating';
import RequestForm from '../Screens/Asker/RequestForm/RequestForm';
import SavedSchools from '../Screens/Asker/SavedSchools/SavedSchools';
import SearchScreen from '../Screens/Asker/Search/SearchScreen';
import SharerDetail from '../Screens/Asker/SharerDetail/SharerDetail';
import BookingDetail from '../Screens/Common/Bookings/BookingDetail';
import Bookings from '../Screens/Common/Bookings/Bookings';
import Call from '../Screens/Common/Call/Call';
import Chats from '../Screens/Common/Chats/Chats';
import Thread from '../Screens/Common/Chats/Thread';
import Notices from '../Screens/Common/Notices/Notices';
import BlockedPeople from '../Screens/Common/Profile/BlockedPeople';
import ChangePassword from '../Screens/Common/Profile/ChangePassword';
import DeleteAccount from '../Screens/Common/Profile/DeleteAccount';
import DeviceLog from '../Screens/Common/Profile/DeviceLog';
import NotificationSettings from '../Screens/Common/Profile/NotificationSettings';
import Profile from '../Screens/Common/Profile/Profile';
import OwnReports from '../Screens/Common/Safety/OwnReports';
import Report from '../Screens/Common/Safety/Report';
import Payouts from '../Screens/Operator/Payouts/Payouts';
import Reports from '../Screens/Operator/Reports/Reports';
import ChildVerification from '../Screens/Operator/Verification/ChildVerification';
import VerificationQueue from '../Screens/Operator/Verification/VerificationQueue';
import ChildRegistration from '../Screens/Sharer/Children/ChildRegistration';
import Children from '../Screens/Sharer/Children/Children';
import Earnings from '../Screens/Sharer/Earnings/Earnings';
import Requests from '../Screens/Sharer/Requests/Requests';
import Schedule from '../Screens/Sharer/Schedule/Schedule';
import SharerSetup from '../Screens/Sharer/Setup/SharerSetup';

/**
 * `path` follows /app/ in the web address. Other params go in its query string. `getComponent` is a
 * function so that on the web a screen's code first runs when it is opened.
 */
export const TABS = {
  Search: { getComponent: () => SearchScreen, path: 'search', icon: 'search' },
  Requests: { getComponent: () => Requests, path: 'requests', icon: 'file-tray' },
  Chats: { getComponent: () => Chats, path: 'chats', icon: 'chatbubbles' },
  Bookings: { getComponent: () => Bookings, path: 'bookings', icon: 'calendar' },
  Earnings: { getComponent: () => Earnings, path: 'earnings', icon: 'wallet' },
  VerificationQueue: {
    getComponent: () => VerificationQueue,
    path: 'operator/review',
    icon: 'shield-checkmark',
  },
  Reports: { getComponent: () => Reports, path: 'operator/reports', icon: 'flag' },
  Payouts: { getComponent: () => Payouts, path: 'operator/payouts', icon: 'cash' },
  Profile: { getComponent: () => Profile, path: 'profile', icon: 'person' },
};

export const ROLE_TABS = {
  asker: ['Search', 'Chats', 'Bookings', 'Profile'],
  sharer: ['Requests', 'Chats', 'Bookings', 'Earnings', 'Profile'],
  operator: ['VerificationQueue', 'Reports', 'Payouts', 'Profile'],
};

/** Screens above the tabs. `tab` is where Back leads after a reload or a link. */
export const STACK = {
  SavedSchools: { getComponent: () => SavedSchools, path: 'saved-schools' },
  SharerDetail: { getComponent: () => SharerDetail, path: 'sharers/:sharerId' },
  RequestForm: { getComponent: () => RequestForm, path: 'sharers/:sharerId/request' },
  Rating: { getComponent: () => Rating, path: 'bookings/:bookingId/rating', tab: 'Bookings' },
  SharerSetup: { getComponent: () => SharerSetup, path: 'profile/sharer', tab: 'Profile' },
  Schedule: { getComponent: () => Schedule, path: 'profile/schedule', tab: 'Profile' },
  Children: { getComponent: () => Children, path: 'profile/children', tab: 'Profile' },
  ChildRegistration: {
    getComponent: () => ChildRegistration,
    path: 'profile/child/:childId?',
    tab: 'Profile',
  },
  ChildVerification: {
    getComponent: () => ChildVerification,
    path: 'operator/review/:childId',
    tab: 'VerificationQueue',
    role: 'operator',
  },
  Thread: { getComponent: () => Thread, path: 'chats/:requestId', tab: 'Chats' },
  BookingDetail: {
    getComponent: () => BookingDetail,
    path: 'bookings/:bookingId',
    tab: 'Bookings',
  },
  Call: {
    getComponent: () => Call,
    path: 'bookings/:bookingId/call',
    tab: 'Bookings',
    options: { gestureEnabled: false },
  },
  NotificationSettings: {
    getComponent: () => NotificationSettings,
    path: 'profile/notifications',
    tab: 'Profile',
  },
  ChangePassword: { getComponent: () => ChangePassword, path: 'profile/password', tab: 'Profile' },
  BlockedPeople: { getComponent: () => BlockedPeople, path: 'profile/blocked', tab: 'Profile' },
  OwnReports: { getComponent: () => OwnReports, path: 'profile/reports', tab: 'Profile' },
  DeleteAccount: { getComponent: () => DeleteAccount, path: 'profile/delete', tab: 'Profile' },
  DeviceLog: { getComponent: () => DeviceLog, path: 'profile/log', tab: 'Profile' },
  Report: { getComponent: () => Report, path: 'report' },
  Notices: { getComponent: () => Notices, path: 'notices' },
};
