import { findMongod } from '../../Backend/Embedded/mongodBinary.js';
import { buildWebIfStale } from '../buildWeb.js';

/** The slow first-time steps, done before any test's time limit starts. */
export default async function prepareJourneys() {
  await Promise.all([buildWebIfStale(), findMongod({ onProgress: console.log })]);
}
