import { defineModel, required } from './defineModel.js';

export default defineModel(
  'Child',
  {
    sharerId: required(String),
    schoolId: required(String),
    grade: required(Number),
    // The school year in which the child is in `grade`, so that a rollover happens once.
    gradeYear: required(Number),
    entryYear: required(Number),
    cramSchool: { type: String, default: '' },
    examClass: { type: String, default: '' },
    // Other schools whose exam the child sat, as the parent tells it. Nobody checks them.
    satSchoolIds: [String],
    // Kept out of search by the parent.
    hidden: { type: Boolean, default: false },
    proofImageRef: { type: String, default: null },
    verification: { type: String, enum: ['pending', 'approved', 'rejected'], default: 'pending' },
    rejectReason: { type: String, default: null },
    reviewedAt: { type: Date, default: null },
    archived: { type: Boolean, default: false },
    // Why the operator asked for new proof, until it arrives.
    proofRequest: { type: String, default: null },
    // When the child entered the verification queue; null while it is not there.
    submittedAt: { type: Date, default: null },
    // Rises with each change of details or proof, so that a decision names what it is about.
    revision: { type: Number, default: 0 },
    clientId: String,
    createdAt: required(Date),
  },
  [
    [{ sharerId: 1, createdAt: 1, _id: 1 }],
    [{ archived: 1, gradeYear: 1 }],
    [{ verification: 1, archived: 1, submittedAt: 1, _id: 1 }],
    [{ verification: 1, archived: 1, reviewedAt: 1, _id: 1 }],
  ],
);
