/** Format 1 kept cache invalidations in `signals`. They mean nothing to a process that is starting. */
export const dropSignals = (db) => db.dropCollection('signals');
