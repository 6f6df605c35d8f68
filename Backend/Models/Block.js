import { Schema } from 'mongoose';
import { defineModel, required } from './defineModel.js';

const CHILD = {
  _id: String,
  schoolId: String,
  grade: Number,
  cramSchool: String,
  examClass: String,
};

/** A block outlives the account that made it, and a later one on that address inherits it. */
export const isInherited = (block) => !block.lastSeen;
export const NOT_INHERITED = { lastSeen: { $exists: true } };

export default defineModel(
  'Block',
  {
    // Lasting ids, so that a block holds between the two people's later accounts.
    blockerId: required(String),
    blockedId: required(String),
    // The account that the blocker chose, if it is not `blockedId`. Their list shows no other.
    chosenId: String,
    // What the blocked side goes on seeing: see Services/Accounts/sight.js. Deletion unsets it.
    lastSeen: new Schema({ nickname: String, children: [CHILD] }, { _id: false }),
    createdAt: required(Date),
  },
  [
    [{ blockerId: 1, blockedId: 1 }, { unique: true }],
    [{ blockerId: 1, createdAt: 1, _id: 1 }],
    [{ blockedId: 1 }],
  ],
);
