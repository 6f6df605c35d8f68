import { pingDatabase } from '../utils/database/database.js';

export async function checkHealth() {
  await pingDatabase();
  return { status: 'ok' };
}
