import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { checkSettings, loadConfiguration } from '../utils/startup/configuration.js';
import { temporaryFolder } from './support/processes.js';

test('with no settings, the server is on loopback and trusts no proxy or other origin', () => {
  const { port, host, trustProxy, corsOrigins, mongoUri } = checkSettings({ MONGO_URI: ' ' });
  assert.deepEqual(
    { port, host, trustProxy, corsOrigins, mongoUri },
    { port: 4000, host: '127.0.0.1', trustProxy: 0, corsOrigins: [], mongoUri: null },
  );
});

test('settings are read as people type them', () => {
  const config = checkSettings({
    PORT: ' ８０８０ ',
    DATA_DIR: '~/advice',
    CORS_ORIGINS: 'https://App.example.com/, http://localhost:8081',
    TURN_URLS: 'turn:a.example.com:3478 , turns:a.example.com:443?transport=tcp',
    TURN_SECRET: 'sixteen-or-longer',
  });
  assert.equal(config.port, 8080);
  assert.equal(config.dataDir, path.join(os.homedir(), 'advice'));
  assert.deepEqual(config.corsOrigins, ['https://app.example.com', 'http://localhost:8081']);
  assert.equal(config.turnUrls[1], 'turns:a.example.com:443?transport=tcp');
});

test('a bad setting gets one line that names it and does not repeat its value', () => {
  const redis = { REDIS_URL: 'redis://127.0.0.1' };
  for (const [name, settings] of [
    ['PORT', { PORT: '70000' }],
    ['PORT', { PORT: 'hunter2' }],
    ['HOST', { HOST: 'http://hunter2' }],
    ['MONGO_URI', { MONGO_URI: 'postgres://me:hunter2@db' }],
    ['TOKEN_SECRET', { TOKEN_SECRET: 'hunter2' }],
    ['TERMS_URL', { TERMS_URL: 'hunter2.example.com/terms' }],
    ['PRIVACY_URL', { PRIVACY_URL: 'file:///hunter2' }],
    ['TRUST_PROXY', { TRUST_PROXY: 'true' }],
    ['CORS_ORIGINS', { CORS_ORIGINS: '*' }],
    ['TURN_URLS', { TURN_URLS: 'stun:a.example.com' }],
    ['TURN_SECRET', { TURN_URLS: 'turn:a.example.com' }],
    ['MONGO_URI', redis],
    ['TOKEN_SECRET', { ...redis, MONGO_URI: 'mongodb://127.0.0.1/advice' }],
  ]) {
    const message = new RegExp(`^The setting ${name} must (?!.*hunter2).+$`);
    assert.throws(() => checkSettings(settings), { name: 'StartupError', message });
  }
});

test('secrets are made once for each data folder, and only their owner can read them', () => {
  const DATA_DIR = path.join(temporaryFolder(), 'new');
  const first = loadConfiguration({ DATA_DIR });
  const other = loadConfiguration({ DATA_DIR: temporaryFolder() });
  assert.deepEqual(loadConfiguration({ DATA_DIR }), first);
  assert.equal(new Set([first.tokenSecret, first.turnSecret, other.tokenSecret]).size, 3);

  const file = path.join(DATA_DIR, 'secrets', 'token');
  assert.equal(readFileSync(file, 'utf8'), first.tokenSecret);
  if (process.platform !== 'win32') assert.equal(statSync(file).mode & 0o777, 0o600);

  const TOKEN_SECRET = 'x'.repeat(32);
  assert.equal(loadConfiguration({ DATA_DIR, TOKEN_SECRET }).tokenSecret, TOKEN_SECRET);
});
