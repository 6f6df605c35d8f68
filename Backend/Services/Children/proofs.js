import { Refusal } from '#shared/errors.js';
import Child from '../../Models/Child.js';
import Proof from '../../Models/Proof.js';
import { asSharer } from '../Sharers/asSharer.js';
import { cleanImage } from './cleanImage.js';
import { changeableChild, discardProof, intoQueue, reviseChild } from './ownChildren.js';

/** Replaces the child's proof and puts the child in the verification queue. */
export async function submitProof(context, actor, childId, bytes) {
  // Decoding is slow, so it is done outside the transaction, and only for the child's parent.
  await changeableChild(actor, childId);
  const jpeg = await cleanImage(bytes);
  return asSharer(context, actor, async () => {
    const child = await changeableChild(actor, childId);
    await discardProof(child);
    const { id } = await Proof.add({ jpeg });
    return reviseChild(child, { ...intoQueue(child, context.clock.now()), proofImageRef: id });
  });
}

/** The JPEG, for an operator other than the child's parent. */
export async function readProof(operator, childId) {
  const child = await Child.findById(childId);
  if (child?.sharerId === operator.id) throw new Refusal('own_record');
  const proof = child?.proofImageRef && (await Proof.findById(child.proofImageRef));
  if (!proof) throw new Refusal('not_found');
  return Buffer.from(proof.jpeg.buffer);
}
