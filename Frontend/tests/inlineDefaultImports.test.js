import { transformSync } from '@babel/core';

const plugins = [require.resolve('../plugins/inlineDefaultImports.cjs')];
const linesOf = (code) => transformSync(code, { configFile: false, plugins }).code.split('\n');

test('only a default import of the app’s own code is put off', () => {
  expect(linesOf('import Thread, { useRow } from "../Chats/Thread";')).toEqual([
    'const Thread = require("../Chats/Thread").default;',
    'import { useRow } from "../Chats/Thread";',
  ]);
  for (const source of ['axios', './schools.json', '../assets/icon.png']) {
    const line = `import thing from "${source}";`;
    expect(linesOf(line)).toEqual([line]);
  }
});
