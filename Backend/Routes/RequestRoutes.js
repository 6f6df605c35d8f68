import {
  acceptSchema,
  declineSchema,
  newRequestSchema,
  requestListQuery,
} from '#shared/schemas/arranging.js';
import { closeProposal } from '../Services/Bookings/proposals.js';
import {
  acceptRequest,
  declineRequest,
  withdrawRequest,
} from '../Services/Requests/answerRequest.js';
import { createRequest } from '../Services/Requests/createRequest.js';
import { listRequests } from '../Services/Requests/listRequests.js';
import { ownRequest } from '../Services/Threads/ownRequest.js';
import { threadView } from '../Services/Requests/threadViews.js';

/** A route that answers with the request that `act` gives, as the actor sees it. */
const threadRoute = (act) => ({
  access: 'member',
  handle: async (call) => threadView(call.context, call.actor.id, await act(call)),
});

export default [
  {
    method: 'get',
    path: '/requests',
    access: 'member',
    query: requestListQuery,
    handle: ({ context, actor, query }) => listRequests(context, actor, query),
  },
  {
    method: 'post',
    path: '/requests',
    limit: 'requestsByAccount',
    body: newRequestSchema,
    status: 201,
    ...threadRoute(({ context, actor, body }) => createRequest(context, actor, body)),
  },
  {
    method: 'get',
    path: '/requests/:id',
    ...threadRoute(({ actor, params }) => ownRequest(actor, params.id)),
  },
  {
    method: 'post',
    path: '/requests/:id/accept',
    body: acceptSchema,
    ...threadRoute(({ context, actor, params, body }) =>
      acceptRequest(context, actor, params.id, body),
    ),
  },
  {
    method: 'post',
    path: '/requests/:id/decline',
    body: declineSchema,
    ...threadRoute(({ context, actor, params, body }) =>
      declineRequest(context, actor, params.id, body),
    ),
  },
  {
    method: 'post',
    path: '/requests/:id/withdraw',
    ...threadRoute(({ context, actor, params }) => withdrawRequest(context, actor, params.id)),
  },
  ...['withdraw', 'decline'].map((action) => ({
    method: 'post',
    path: `/requests/:id/proposals/:proposalId/${action}`,
    ...threadRoute(({ context, actor, params }) =>
      closeProposal(context, actor, params.id, params.proposalId, action),
    ),
  })),
];
