import { pingDatabase } from '../utils/database.js';

export async function checkHealth() {
  await pingDatabase();
  return { status: 'ok' };
}
