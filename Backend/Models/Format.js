import { defineModel, required } from './defineModel.js';

/** One record, with the id "database": the version of the format that the data is stored in. */
export default defineModel('Format', {
  version: required(Number),
  // The process that is migrating it, and the end of its lease.
  holder: String,
  heldUntil: Date,
});
