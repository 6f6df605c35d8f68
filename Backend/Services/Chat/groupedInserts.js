import { WRITE_PATIENCE_MS } from '../../Models/defineModel.js';
import { ranOutOfTime } from '../../utils/database/database.js';

/** While one group waits for the journal, the next is already being indexed. */
const WRITES_AT_ONCE = 2;

/** A record can be held up by an open transaction on its thread. Its group waits only this long. */
const IN_GROUP = { ordered: false, maxTimeMS: 500 };

/**
 * Gives `insert(record)`. Records that arrive while writes are on their way go together in the next
 * one, so that they share one wait for the journal. Each succeeds or fails alone. A duplicate may be
 * the record itself, stored by a group that then ran out of time.
 */
export function createGroupedInserts(model) {
  let waiting = [];
  let writing = 0;

  const writeAside = ({ record, resolve, reject }) =>
    model.collection.insertOne(record, { maxTimeMS: WRITE_PATIENCE_MS }).then(resolve, reject);

  async function write(group) {
    try {
      const records = group.map(({ record }) => record);
      // The driver's bulk machinery costs a lone message more than it saves.
      if (records.length === 1) await model.collection.insertOne(records[0], IN_GROUP);
      else await model.collection.insertMany(records, IN_GROUP);
    } catch (error) {
      if (ranOutOfTime(error)) return group.forEach(writeAside);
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
