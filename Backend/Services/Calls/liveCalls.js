/**
 * The live bookings as this process last read them. While the database is away they keep the
 * built-in relay's rooms open and the pings going, and hold the check-ins that cannot be stored.
 */
export function createLiveCalls(relay) {
  let calls = new Map();

  const entryFor = ({ id, askerId, sharerId, callRoomName, call }) => ({
    id,
    callRoomName,
    seated: [call?.asker && askerId, call?.sharer && sharerId].filter(Boolean),
    checkIns: calls.get(id)?.checkIns ?? new Map(),
  });
  const all = () => [...calls.values()];
  const tellRelay = () => relay?.passOnly(all().map(({ callRoomName }) => callRoomName));

  return {
    all,
    get: (bookingId) => calls.get(bookingId),
    add(booking) {
      calls.set(booking.id, entryFor(booking));
      return tellRelay();
    },
    replace(bookings) {
      calls = new Map(bookings.map((booking) => [booking.id, entryFor(booking)]));
      return tellRelay();
    },
  };
}
