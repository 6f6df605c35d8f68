import mongoose from 'mongoose';
import { connect, restClient, succeeds } from './clients.js';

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

/** Signs in with the address of a deleted account, which makes a new one. */
export async function signUpAgain(server, { email, password }, nickname = 'Come back') {
  const { token, user } = await succeeds(
    restClient(server.url).post('/auth/session', { email, password }),
  );
  const person = { id: user.id, email, password, token, ...restClient(server.url, token) };
  await succeeds(person.patch('/me', { nickname, role: 'asker' }));
  return person;
}

/** Deletes the account, and gives a new one on its address. */
export async function returnAs(server, person, nickname) {
  await succeeds(person.delete('/me'));
  return signUpAgain(server, person, nickname);
}
