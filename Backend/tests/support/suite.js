import { after } from 'node:test';
import { startTestServer } from './testServer.js';

export * from './arranging.js';
export * from './clients.js';
export * from './people.js';

/** A server for the whole test file: `const server = await serverForTests()`. */
export async function serverForTests(options) {
  const server = await startTestServer(options);
  after(() => server.stop());
  return server;
}
