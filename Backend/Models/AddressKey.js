import { defineModel, required } from './defineModel.js';

/**
 * One record, with the id "addresses": the key of `User.addressHash`. It lives beside the hashes, so
 * that every process and every backup has it, and no change of a setting can lose it.
 */
export default defineModel('AddressKey', { secret: required(String) });
