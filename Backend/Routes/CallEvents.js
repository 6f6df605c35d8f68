import { EVENTS } from '#shared/events.js';
import { callReportSchema, callSignalSchema } from '#shared/schemas/calls.js';
import { takeReport } from '../Services/Calls/reports.js';
import { passSignal } from '../Services/Calls/signalling.js';

export default [
  {
    name: EVENTS.callReport,
    schema: callReportSchema,
    handle: ({ context, actor, payload }) => takeReport(context, actor, payload),
  },
  {
    name: EVENTS.callSignal,
    schema: callSignalSchema,
    handle: ({ context, actor, payload }) => passSignal(context, actor, payload),
  },
];
