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
import NotificationSettings from '../Screens/Common/Profile/NotificationSettings';
import Profile from '../Screens/Common/Profile/Profile';
import Report from '../Screens/Common/Safety/Report';
import Payouts from '../Screens/Operator/Payouts/Payouts';
import Reports from '../Screens/Operator/Reports/Reports';
import ChildReview from '../Screens/Operator/Review/ChildReview';
import ReviewQueue from '../Screens/Operator/Review/ReviewQueue';
import ChildRegistration from '../Screens/Sharer/Children/ChildRegistration';
import Children from '../Screens/Sharer/Children/Children';
import Earnings from '../Screens/Sharer/Earnings/Earnings';
import Requests from '../Screens/Sharer/Requests/Requests';
import SharerSetup from '../Screens/Sharer/Setup/SharerSetup';

/** `path` follows /app/ in the web address. Other params go in its query string. */
export const TABS = {
  Search: { component: SearchScreen, path: 'search', icon: 'search' },
  Requests: { component: Requests, path: 'requests', icon: 'file-tray' },
  Chats: { component: Chats, path: 'chats', icon: 'chatbubbles' },
  Bookings: { component: Bookings, path: 'bookings', icon: 'calendar' },
  Earnings: { component: Earnings, path: 'earnings', icon: 'wallet' },
  ReviewQueue: { component: ReviewQueue, path: 'operator/review', icon: 'shield-checkmark' },
  Reports: { component: Reports, path: 'operator/reports', icon: 'flag' },
  Payouts: { component: Payouts, path: 'operator/payouts', icon: 'cash' },
  Profile: { component: Profile, path: 'profile', icon: 'person' },
};

export const ROLE_TABS = {
  asker: ['Search', 'Chats', 'Bookings', 'Profile'],
  sharer: ['Requests', 'Chats', 'Bookings', 'Earnings', 'Profile'],
  operator: ['ReviewQueue', 'Reports', 'Payouts', 'Profile'],
};

/** Screens above the tabs. `tab` is where Back leads after a reload or a link. */
export const STACK = {
  SavedSchools: { component: SavedSchools, path: 'saved-schools' },
  SharerDetail: { component: SharerDetail, path: 'sharers/:sharerId' },
  RequestForm: { component: RequestForm, path: 'sharers/:sharerId/request' },
  Rating: { component: Rating, path: 'bookings/:bookingId/rating', tab: 'Bookings' },
  SharerSetup: { component: SharerSetup, path: 'profile/sharer', tab: 'Profile' },
  Children: { component: Children, path: 'profile/children', tab: 'Profile' },
  ChildRegistration: {
    component: ChildRegistration,
    path: 'profile/child/:childId?',
    tab: 'Profile',
  },
  ChildReview: {
    component: ChildReview,
    path: 'operator/review/:childId',
    tab: 'ReviewQueue',
    role: 'operator',
  },
  Thread: { component: Thread, path: 'chats/:requestId', tab: 'Chats' },
  BookingDetail: { component: BookingDetail, path: 'bookings/:bookingId', tab: 'Bookings' },
  Call: {
    component: Call,
    path: 'bookings/:bookingId/call',
    tab: 'Bookings',
    options: { gestureEnabled: false },
  },
  NotificationSettings: {
    component: NotificationSettings,
    path: 'profile/notifications',
    tab: 'Profile',
  },
  ChangePassword: { component: ChangePassword, path: 'profile/password', tab: 'Profile' },
  BlockedPeople: { component: BlockedPeople, path: 'profile/blocked', tab: 'Profile' },
  DeleteAccount: { component: DeleteAccount, path: 'profile/delete', tab: 'Profile' },
  Report: { component: Report, path: 'report' },
  Notices: { component: Notices, path: 'notices' },
};
