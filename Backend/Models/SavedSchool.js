import { defineModel, required } from './defineModel.js';

export default defineModel(
  'SavedSchool',
  {
    userId: required(String),
    schoolId: required(String),
    // The sharers already announced to this person, so that pausing and resuming tells nobody twice.
    toldOf: [String],
    createdAt: required(Date),
  },
  [[{ userId: 1, schoolId: 1 }, { unique: true }], [{ schoolId: 1, userId: 1 }]],
);
