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
    proofImageRef: { type: String, default: null },
    verification: { type: String, enum: ['pending', 'approved', 'rejected'], default: 'pending' },
    rejectReason: { type: String, default: null },
    reviewedAt: { type: Date, default: null },
    archived: { type: Boolean, default: false },
    createdAt: required(Date),
  },
  [[{ sharerId: 1 }]],
);
