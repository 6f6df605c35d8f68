export const socketCredentials = (token) => ({
  extraHeaders: { Authorization: `Bearer ${token}` },
});

/** A phone runs one copy of the app, so nothing else writes to its storage. */
export const onStoredElsewhere = () => () => {};
