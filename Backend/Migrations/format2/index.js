import { dropSignals } from './dropSignals.js';
import { reshapeCalls } from './reshapeCalls.js';
import { weighRepeatReviews } from './weighRepeatReviews.js';

export default [dropSignals, reshapeCalls, weighRepeatReviews];
