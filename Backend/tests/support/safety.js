import mongoose from 'mongoose';
import { connect, succeeds } from './clients.js';

/** From here on, a query that no index serves fails. */
export const forbidCollectionScans = () =>
  mongoose.connection.db.admin().command({ setParameter: 1, notablescan: true });

/** The first page of a list. */
export const listed = async (person, route) => (await succeeds(person.get(route))).items;

/** The message that `person` has just sent in the thread. */
export async function said(server, person, requestId, body) {
  const socket = await connect(server, person);
  const { message } = await socket.say(requestId, body);
  socket.disconnect();
  return message;
}

/** The answer to `POST /reports`. */
export const reportPerson = (reporter, target, fields) =>
  reporter.post('/reports', { targetUserId: target.id, reason: 'They were rude.', ...fields });

export const signInAgain = (person, password = person.password) =>
  person.post('/auth/session', { email: person.email, password });
