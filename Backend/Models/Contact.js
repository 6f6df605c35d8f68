import { defineModel, required } from './defineModel.js';

/** At most one record, with the id "operator": how to reach them, as set on the desk. */
export default defineModel('Contact', { contact: required(String) });
