import { dropSignals } from './dropSignals.js';

export default [dropSignals];
