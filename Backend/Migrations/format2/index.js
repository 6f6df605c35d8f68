import { dateDeclines } from './dateDeclines.js';
import { dropSignals } from './dropSignals.js';
import { freezeBlockers } from './freezeBlockers.js';
import { keepEvidence } from './keepEvidence.js';
import { planReminders } from './planReminders.js';
import { reshapeCalls } from './reshapeCalls.js';
import { weighRepeatReviews } from './weighRepeatReviews.js';

export default [
  dropSignals,
  reshapeCalls,
  weighRepeatReviews,
  freezeBlockers,
  keepEvidence,
  dateDeclines,
  planReminders,
];
