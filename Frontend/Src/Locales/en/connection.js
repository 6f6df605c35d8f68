export default {
  offline: 'Offline. Messages send when you reconnect.',
  reconnecting: 'Reconnecting…',
  connected: 'Connected',
};
