import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import test from 'node:test';
import sharp from 'sharp';
import { frontendDir, projectRoot } from '../../Backend/utils/startup/paths.js';
import { toolCommand } from '../lib/commands.js';

// What a native build would be given, with every config plugin applied.
const [node, ...args] = toolCommand('expo', 'config', '--type', 'introspect', '--json');
const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
const config = JSON.parse(execFileSync(node, args, { cwd: frontendDir, env }));
const { infoPlist } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;

const permissions = (removed) =>
  manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === removed)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

test('iOS says why it asks for each permission, in English and Japanese', () => {
  assert.deepEqual(infoPlist.CFBundleLocalizations, ['en', 'ja']);
  for (const [thing, english, japanese] of [
    ['Microphone', /not recorded/, /録音されません/],
    ['Camera', /proof of enrollment/, /書類/],
    ['PhotoLibrary', /proof of enrollment/, /書類/],
  ]) {
    assert.match(infoPlist[`NS${thing}UsageDescription`], english);
    assert.match(config.locales.ja.ios[`NS${thing}UsageDescription`], japanese);
  }
  assert.equal(infoPlist.NSFaceIDUsageDescription, undefined);
});

test('a call may go on behind a locked screen', () => {
  assert.deepEqual(infoPlist.UIBackgroundModes, ['audio']);
  const { $: service } = manifest.application[0].service.find(
    ({ $ }) => $['android:foregroundServiceType'] === 'microphone',
  );
  const source = `node_modules/react-native-background-actions/android/src/main/java/${service['android:name'].replaceAll('.', '/')}.java`;
  assert.match(readFileSync(path.join(projectRoot, source), 'utf8'), /startForeground\(/);
});

test('Android has what a call needs, and cannot draw over other apps', () => {
  const needed = [
    'RECORD_AUDIO',
    'MODIFY_AUDIO_SETTINGS',
    'BLUETOOTH_CONNECT',
    'WAKE_LOCK',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MICROPHONE',
  ];
  assert.deepEqual(
    needed.filter((name) => !permissions(false).includes(name)),
    [],
  );
  assert.deepEqual(permissions(true), ['SYSTEM_ALERT_WINDOW']);
  assert.ok(!permissions(false).includes('SYSTEM_ALERT_WINDOW'));
});

test('the icon is what the App Store takes, and the call’s notification has its own', async () => {
  const { width, height, hasAlpha } = await sharp(path.join(frontendDir, config.icon)).metadata();
  assert.deepEqual([width, height, hasAlpha], [1024, 1024, false]);
  assert.match(
    JSON.stringify(manifest.application[0]['meta-data']),
    /@drawable\/notification_icon/,
  );
});
