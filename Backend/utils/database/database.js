import mongoose from 'mongoose';
import { migrate } from '../../Migrations/migrate.js';

// Every query made inside `atomically` joins its transaction, with no session to pass or forget.
mongoose.set('transactionAsyncLocalStorage', true);
mongoose.set('bufferCommands', false);

/** Nothing is acknowledged to anyone before it is in the journal. */
export const WRITE_CONCERN = { w: 'majority', j: true };

export const openDatabase = (uri) =>
  mongoose.connect(uri, {
    writeConcern: WRITE_CONCERN,
    // Well inside the app's 15 seconds, so that people hear "unavailable" rather than nothing.
    serverSelectionTimeoutMS: 4000,
  });

/** Connects, and brings the format, collections and indexes up to date. */
export async function connectDatabase(uri) {
  await openDatabase(uri);
  await migrate();
  await Promise.all(
    Object.values(mongoose.models).map(async (model) => {
      await model.createCollection();
      await model.createIndexes();
    }),
  );
}

export const disconnectDatabase = () => mongoose.disconnect();

export const pingDatabase = () => mongoose.connection.db.command({ ping: 1 });

export const isDuplicate = (error) => error.code === 11000;

const OUT_OF_TIME = 50;
export const ranOutOfTime = (error) => error.code === OUT_OF_TIME;

const { mongo } = mongoose;
const OUTAGE_ERRORS = [mongo.MongoNetworkError, mongo.MongoServerSelectionError];
const OUTAGE_CODES = [
  // MongoDB ran out of time, is shutting down, or is not yet the primary again.
  ...[OUT_OF_TIME, 91, 189, 10107, 11600, 11602, 13435, 13436],
  // The driver lets these through when a connection closes under a write.
  ...['EPIPE', 'ECONNRESET', 'ERR_STREAM_DESTROYED'],
];

/** Whether the error means that the database is away, rather than that the code is wrong. */
export const isDatabaseAway = (error) =>
  OUTAGE_CODES.includes(error.code) ||
  // A bulk write wraps the driver's error as its `errorResponse`.
  OUTAGE_ERRORS.some((outage) => error instanceof outage || error.errorResponse instanceof outage);
