const withArgument = (name) => (argument) => (argument === undefined ? [name] : [name, argument]);

/** Every key is a function. Called without its argument, it matches all keys of its kind. */
export const queryKeys = {
  me: withArgument('me'),
  profile: withArgument('profile'),
  children: withArgument('children'),
  sharers: withArgument('sharers'),
  sharer: withArgument('sharer'),
  sharerCounts: withArgument('sharerCounts'),
  reviews: withArgument('reviews'),
  savedSchools: withArgument('savedSchools'),
  threads: withArgument('threads'),
  thread: withArgument('thread'),
  requests: withArgument('requests'),
  freeTimes: withArgument('freeTimes'),
  bookings: withArgument('bookings'),
  booking: withArgument('booking'),
  earnings: withArgument('earnings'),
  notices: withArgument('notices'),
  blocks: withArgument('blocks'),
  ownReports: withArgument('ownReports'),
  contact: withArgument('contact'),
  operator: withArgument('operator'),
};
