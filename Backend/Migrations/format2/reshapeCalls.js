const seatOf = (seat, other, createdAt) =>
  seat && {
    id: seat.id,
    // Format 1 kept too few stretches to tell what was counted before the latest check-in.
    vouchesFrom: seat.reportedAt ?? other?.reportedAt ?? +createdAt,
    checkedInAt: seat.reportedAt,
    hearing: seat.hearing,
  };

/** Format 1 kept what each side had heard in its seat. A call that has ended is never read again. */
export async function reshapeCalls(db) {
  const bookings = db.collection('bookings');
  const unshaped = { status: 'live', call: { $ne: null }, 'call.heard': { $exists: false } };
  for await (const { _id, call, createdAt } of bookings.find(unshaped)) {
    const { asker, sharer } = call;
    const reshaped = {
      ...call,
      asker: seatOf(asker, sharer, createdAt),
      sharer: seatOf(sharer, asker, createdAt),
      heard: { asker: asker?.heard ?? [], sharer: sharer?.heard ?? [] },
    };
    await bookings.updateOne({ _id }, { $set: { call: reshaped } });
  }
}
