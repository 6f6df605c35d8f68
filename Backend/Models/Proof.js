import { defineModel, required } from './defineModel.js';

/** A child's document as a JPEG. Its id is the child's `proofImageRef`. */
export default defineModel('Proof', { jpeg: required(Buffer) });
