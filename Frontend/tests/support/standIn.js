import { io } from 'socket.io-client';
import { createStandIn } from '../standIns';
import { answerWith } from './network';
import { NOW, setServerTime } from './threads';

/**
 * Puts a new stand-in behind the app's REST client and its socket. `sent` lists the app's requests,
 * and `post(person, path, body)` and `send(person, message)` act as someone on another device.
 */
export function serveStandIn(options) {
  const standIn = createStandIn({ now: () => NOW, ...options });
  setServerTime(NOW);
  io.mockImplementation(standIn.io);
  return {
    ...standIn,
    sent: answerWith(standIn.answer),
    async post({ token }, path, body) {
      const reply = await standIn.answer({ method: 'POST', path, body, token });
      if (reply.status >= 400) throw new Error(`${path} answered ${reply.body.error.code}`);
      return reply.body;
    },
    send: (person, message) =>
      standIn.records.arranging.send(person, { clientId: standIn.records.newId(), ...message }),
  };
}
