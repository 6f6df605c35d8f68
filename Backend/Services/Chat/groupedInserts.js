import { WRITE_PATIENCE_MS } from '../../Models/defineModel.js';
import { ranOutOfTime, WRITE_CONCERN } from '../../utils/database/database.js';

/** While one group waits for the journal, the next is already being indexed. */
const WRITES_AT_ONCE = 2;
/** So many of the longest messages still fit in MongoDB's 16 MB for a command. */
const LARGEST_GROUP = 128;
/** A record can be held up by an open transaction on its thread. Its group waits only this long. */
const GROUP_PATIENCE_MS = 500;

/**
 * Gives `insert(record)`. Records that arrive together, or while writes are on their way, go in one
 * write and share its wait for the journal. Each succeeds or fails alone. A duplicate may be the
 * record itself, stored by a group that then ran out of time.
 */
export function createGroupedInserts(model, { waitFor }) {
  const waiting = [];
  let writing = 0;
  let scheduled = false;

  const writeAside = ({ record, resolve, reject }) =>
    model.collection.insertOne(record, { maxTimeMS: WRITE_PATIENCE_MS }).then(resolve, reject);

  async function write(group) {
    try {
      // The bare command, since `insertMany` sizes each record first and has the database log the
      // write for a retry. Senders retry by themselves.
      const inserting = model.db.db.command({
        insert: model.collection.name,
        documents: group.map(({ record }) => record),
        ordered: false,
        maxTimeMS: GROUP_PATIENCE_MS,
        writeConcern: WRITE_CONCERN,
      });
      const { writeErrors = [] } = await waitFor(inserting);
      if (writeErrors.some(ranOutOfTime)) return group.forEach(writeAside);
      for (const { index, code } of writeErrors) {
        group[index].reject(Object.assign(new Error('The insert failed.'), { code }));
      }
      for (const { resolve } of group) resolve();
    } catch (error) {
      if (ranOutOfTime(error)) group.forEach(writeAside);
      else for (const { reject } of group) reject(error);
    }
  }

  async function writeNext() {
    scheduled = false;
    writing += 1;
    const written = write(waiting.splice(0, LARGEST_GROUP));
    schedule();
    await written;
    writing -= 1;
    schedule();
  }

  /** After all that the event loop has just read from the sockets. */
  function schedule() {
    if (scheduled || waiting.length === 0 || writing === WRITES_AT_ONCE) return;
    scheduled = true;
    setImmediate(writeNext);
  }

  return (record) =>
    new Promise((resolve, reject) => {
      waiting.push({ record, resolve, reject });
      schedule();
    });
}
