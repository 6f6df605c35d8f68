const SEEN_OF_CHILD = { schoolId: 1, grade: 1, cramSchool: 1, examClass: 1 };

/** Gives each block its `lastSeen`. Format 1 showed the blocked side the present, so it is that. */
export async function freezeBlockers(db) {
  const blocks = db.collection('blocks');
  for await (const { _id, blockerId, blockedId } of blocks.find({ lastSeen: null })) {
    const { nickname } = await db.collection('users').findOne({ _id: blockerId });
    const childIds = await db
      .collection('requests')
      .distinct('childId', { askerId: blockedId, sharerId: blockerId });
    const children = await db
      .collection('children')
      .find({ _id: { $in: childIds } }, { projection: SEEN_OF_CHILD })
      .toArray();
    await blocks.updateOne({ _id }, { $set: { lastSeen: { nickname, children } } });
  }
}
