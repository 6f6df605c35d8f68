import { seatSchema } from '#shared/schemas/calls.js';
import { joinCall, leaveCall } from '../Services/Calls/seats.js';

const onSeat = (path, act) => ({
  method: 'post',
  path,
  access: 'member',
  body: seatSchema,
  handle: ({ context, actor, params, body, hostname }) =>
    act(context, actor, { bookingId: params.id, seatId: body.seatId, hostname }),
});

export default [onSeat('/bookings/:id/join', joinCall), onSeat('/bookings/:id/leave', leaveCall)];
