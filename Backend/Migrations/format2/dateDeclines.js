/** Format 1 had the time of a decline only on its card. */
export async function dateDeclines(db) {
  const requests = db.collection('requests');
  for await (const { _id } of requests.find({ status: 'declined', declinedAt: null })) {
    const card = { requestId: _id, 'card.type': 'request_declined' };
    const { sentAt } = await db.collection('chatmessages').findOne(card);
    await requests.updateOne({ _id }, { $set: { declinedAt: sentAt } });
  }
}
