import { EVENTS } from '#shared/events.js';
import { callCheckInSchema, callSignalSchema } from '#shared/schemas/calls.js';
import { takeCheckIn } from '../Services/Calls/checkIns.js';
import { passSignal } from '../Services/Calls/signalling.js';

export default [
  {
    name: EVENTS.callCheckIn,
    schema: callCheckInSchema,
    duringOutage: true,
    handle: ({ context, actor, payload }) => takeCheckIn(context, actor, payload),
  },
  {
    name: EVENTS.callSignal,
    schema: callSignalSchema,
    handle: ({ context, actor, payload }) => passSignal(context, actor, payload),
  },
];
