import AccountRoutes from './AccountRoutes.js';
import AuthRoutes from './AuthRoutes.js';
import BookingRoutes from './BookingRoutes.js';
import CallEvents from './CallEvents.js';
import CallRoutes from './CallRoutes.js';
import ChatEvents from './ChatEvents.js';
import ChatRoutes from './ChatRoutes.js';
import ChildRoutes from './ChildRoutes.js';
import ContactRoutes from './ContactRoutes.js';
import HealthRoutes from './HealthRoutes.js';
import NoticeRoutes from './NoticeRoutes.js';
import PayoutRoutes from './PayoutRoutes.js';
import RequestRoutes from './RequestRoutes.js';
import SafetyRoutes from './SafetyRoutes.js';
import SearchRoutes from './SearchRoutes.js';
import SharerProfileRoutes from './SharerProfileRoutes.js';

/** Every REST route. Middleware/mountRoute.js describes an entry. */
export const ROUTES = [
  // Express tries routes in order, and search is the busiest.
  ...SearchRoutes,
  ...HealthRoutes,
  ...AuthRoutes,
  ...AccountRoutes,
  ...ContactRoutes,
  ...NoticeRoutes,
  ...SafetyRoutes,
  ...SharerProfileRoutes,
  ...ChildRoutes,
  ...PayoutRoutes,
  ...RequestRoutes,
  ...ChatRoutes,
  ...BookingRoutes,
  ...CallRoutes,
];

/** Every event that the socket takes. socket.js describes an entry. */
export const SOCKET_EVENTS = [...ChatEvents, ...CallEvents];
