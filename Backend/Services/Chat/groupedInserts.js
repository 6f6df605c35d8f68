/** While one group waits for the journal, the next is already being indexed. */
const WRITES_AT_ONCE = 2;

/**
 * Gives `insert(record)`. Records that arrive while writes are on their way go together in the next
 * one, so that they share one wait for the journal. Each succeeds or fails alone.
 */
export function createGroupedInserts(model) {
  let waiting = [];
  let writing = 0;

  async function write(group) {
    try {
      const records = group.map(({ record }) => record);
      // The driver's bulk machinery costs a lone message more than it saves.
      if (records.length === 1) await model.collection.insertOne(records[0]);
      else await model.collection.insertMany(records, { ordered: false });
    } catch (error) {
      const alone = error.writeErrors?.length > 0 && !error.result.getWriteConcernError();
      if (alone) for (const failure of error.writeErrors) group[failure.index].reject(failure);
      else for (const { reject } of group) reject(error);
    }
    for (const { resolve } of group) resolve();
  }

  async function drain() {
    writing += 1;
    while (waiting.length > 0) {
      const group = waiting;
      waiting = [];
      await write(group);
    }
    writing -= 1;
  }

  return (record) =>
    new Promise((resolve, reject) => {
      waiting.push({ record, resolve, reject });
      if (writing < WRITES_AT_ONCE) drain();
    });
}
