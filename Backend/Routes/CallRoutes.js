import { leaveSchema, seatSchema } from '#shared/schemas/calls.js';
import { joinCall, leaveCall } from '../Services/Calls/seats.js';

const onSeat = (path, body, act) => ({
  method: 'post',
  path,
  access: 'member',
  body,
  handle: ({ context, actor, params, body: seat, hostname }) =>
    act(context, actor, { ...seat, bookingId: params.id, hostname }),
});

export default [
  onSeat('/bookings/:id/join', seatSchema, joinCall),
  onSeat('/bookings/:id/leave', leaveSchema, leaveCall),
];
