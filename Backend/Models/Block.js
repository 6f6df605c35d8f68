import { defineModel, required } from './defineModel.js';

export default defineModel(
  'Block',
  { blockerId: required(String), blockedId: required(String), createdAt: required(Date) },
  [
    [{ blockerId: 1, blockedId: 1 }, { unique: true }],
    [{ blockerId: 1, createdAt: 1, _id: 1 }],
    [{ blockedId: 1 }],
  ],
);
