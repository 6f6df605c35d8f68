import Child from '../../Models/Child.js';
import Proof from '../../Models/Proof.js';
import SharerProfile from '../../Models/SharerProfile.js';
import { sharerChanged } from '../Listing/sharerChanged.js';

/** Erases the profile, children and proofs, in the open transaction. Payouts stay. */
export async function forgetSharer(context, userId) {
  const children = await Child.find({ sharerId: userId }, 'proofImageRef');
  await Proof.deleteMany({ _id: { $in: children.map(({ proofImageRef }) => proofImageRef) } });
  await Child.deleteMany({ sharerId: userId });
  await SharerProfile.deleteOne({ _id: userId });
  await sharerChanged(context, userId);
}
