import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import test from 'node:test';
import { ESLint } from 'eslint';
import { subset } from 'semver';
import { projectRoot } from '../../Backend/utils/startup/paths.js';

const readJson = (name) => JSON.parse(readFileSync(path.join(projectRoot, name), 'utf8'));

test('every library installs on every Node that the package admits', () => {
  const admitted = readJson('package.json').engines.node;
  const narrower = Object.entries(readJson('package-lock.json').packages)
    .filter(([, { engines, optional }]) => engines?.node && !optional)
    .filter(([, { engines }]) => !subset(admitted, engines.node));
  assert.deepEqual(
    narrower.map(([name]) => name),
    [],
  );
});

test('ESLint refuses what Hermes lacks, in the code that phones run', async () => {
  const eslint = new ESLint({ cwd: projectRoot });
  async function refused(filePath, lines) {
    const [{ messages }] = await eslint.lintText(lines.join(';\n'), { filePath });
    return messages
      .filter(({ ruleId }) => ruleId === 'hermes/built-ins')
      .map((m) => lines[m.line - 1]);
  }
  const missing = [
    'list.toSorted()',
    'Object.groupBy(list, key)',
    'Promise.withResolvers()',
    'set.union(other)',
    'map.values().map(key)',
    'text.matchAll(pattern).toArray()',
    '/a/v.test(text)',
    "new RegExp(source, 'gv')",
    'new Intl.Segmenter()',
  ];
  const present = ['Object.values(record).map(key)', '[...map.keys()].map(key)', 'z.union(list)'];
  const lines = [...missing, ...present];
  assert.deepEqual(await refused('Shared/sample.js', lines), missing);
  assert.deepEqual(await refused('Frontend/utils/sample.js', lines), missing);
  assert.deepEqual(await refused('Backend/sample.js', lines), []);
});
