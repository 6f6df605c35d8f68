import { EVENTS } from '#shared/events.js';
import { postMessage } from '../Services/Chat/postMessage.js';

export default [
  {
    name: EVENTS.messageSend,
    limit: 'messagesByAccount',
    handle: async ({ context, actor, payload }) => ({
      message: await postMessage(context, actor, payload),
    }),
    onRefusal({ code, details }, { requestId, clientId }, reply) {
      if (code !== 'contact_details') return;
      reply(EVENTS.messageBlocked, { requestId, clientId, found: details.found });
    },
  },
  {
    // Lets the app notice a connection that has gone silent, and keep the server's time.
    name: EVENTS.heartbeat,
    duringOutage: true,
    handle: ({ context }) => ({ now: context.clock.now() }),
  },
];
