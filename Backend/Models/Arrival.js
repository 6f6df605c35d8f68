import { defineModel, required } from './defineModel.js';

/** A sharer who is new at a school, while some of those who saved it are still to be told. */
export default defineModel(
  'Arrival',
  {
    sharerId: required(String),
    schoolId: required(String),
    // People are told in order of id, and this was the last.
    reachedId: required(String),
    // For a sharer who has come back: only those who saved the school after this are told.
    savedAfter: Date,
    createdAt: required(Date),
  },
  [[{ createdAt: 1 }], [{ sharerId: 1 }]],
);
