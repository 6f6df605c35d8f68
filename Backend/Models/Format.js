import { defineModel, required } from './defineModel.js';

/** One record, with the id "database": the version of the format that the data is stored in. */
export default defineModel('Format', { version: required(Number) });
