import Review from '../../Models/Review.js';
import SavedSchool from '../../Models/SavedSchool.js';

/** For account deletion: saved schools go, and the person's reviews stay without their author. */
export async function forgetAsker(userId) {
  await SavedSchool.deleteMany({ userId });
  await Review.updateMany({ askerId: userId }, { askerId: null });
}
