/**
 * Gives `insert(record)`. Records that arrive while a write is on its way go together in the next
 * one, so that they share one wait for the journal. Each succeeds or fails alone.
 */
export function createGroupedInserts(model) {
  let waiting = [];
  let writing = false;

  async function write(group) {
    try {
      const records = group.map(({ record }) => record);
      await model.collection.insertMany(records, { ordered: false });
    } catch (error) {
      const alone = error.writeErrors?.length > 0 && !error.result.getWriteConcernError();
      if (alone) for (const failure of error.writeErrors) group[failure.index].reject(failure);
      else for (const { reject } of group) reject(error);
    }
    for (const { resolve } of group) resolve();
  }

  async function drain() {
    writing = true;
    while (waiting.length > 0) {
      const group = waiting;
      waiting = [];
      await write(group);
    }
    writing = false;
  }

  return (record) =>
    new Promise((resolve, reject) => {
      waiting.push({ record, resolve, reject });
      if (!writing) drain();
    });
}
