import { announce } from '../../utils/signals.js';

/** Call it, in the same transaction, after any change to what search knows of a sharer. */
export async function sharerChanged(_context, sharerId) {
  await announce('sharer', { sharerId });
}
