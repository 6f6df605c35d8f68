import { defineModel, required } from './defineModel.js';

/** Who did what to which record, and when. */
export default defineModel(
  'OperatorAction',
  {
    operatorId: required(String),
    action: required(String),
    subjectId: required(String),
    createdAt: required(Date),
  },
  [[{ subjectId: 1, createdAt: 1 }]],
);
