import { dropSignals } from './dropSignals.js';
import { reshapeCalls } from './reshapeCalls.js';

export default [dropSignals, reshapeCalls];
