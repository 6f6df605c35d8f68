// Jest and the browser tests run on V8, so only this rule finds what would throw on a phone.
// The list is for Hermes 250829098, which React Native 0.86 ships.

const STATICS = {
  Array: 'fromAsync',
  Error: 'isError',
  Map: 'groupBy',
  Math: 'sumPrecise',
  Object: 'groupBy',
  Promise: 'withResolvers|try',
  RegExp: 'escape',
};
const METHODS = 'toSorted|isWellFormed|toWellFormed|getOrInsert|getOrInsertComputed';
const SET_METHODS =
  'union|intersection|difference|symmetricDifference|isSubsetOf|isSupersetOf|isDisjointFrom';
const ITERATOR_HELPERS = 'map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find';

const member = (names) => `MemberExpression[property.name=/^(${names})$/]`;

const MISSING = {
  'this built-in': [
    ...Object.entries(STATICS).map(([owner, names]) => `${member(names)}[object.name=${owner}]`),
    `CallExpression > ${member(METHODS)}.callee`,
    'NewExpression[callee.name=FinalizationRegistry]',
    'NewExpression[callee.object.name=Intl][callee.property.name=Segmenter]',
  ],
  'Set operations': [`CallExpression > ${member(SET_METHODS)}.callee[object.name!=z]`],
  'iterator helpers: spread the iterator into an array': [
    'MemberExpression[object.name=Iterator]',
    // `Object.keys(record)` and its like take an argument, and give an array.
    `${member(ITERATOR_HELPERS)}[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0]`,
    `${member(ITERATOR_HELPERS)}[object.callee.property.name=matchAll]`,
  ],
  'the v flag': [
    'Literal[regex.flags=/v/]',
    ':matches(NewExpression, CallExpression)[callee.name=RegExp][arguments.1.value=/v/]',
  ],
};

const create = (context) =>
  Object.fromEntries(
    Object.entries(MISSING).flatMap(([what, selectors]) =>
      selectors.map((selector) => [
        selector,
        (node) => context.report({ node, message: `Hermes, the phones' engine, lacks ${what}.` }),
      ]),
    ),
  );

/** An entry for eslint.config.js. */
export const hermesLint = {
  files: ['Shared/**/*.js', 'Frontend/**/*.js'],
  ignores: ['**/tests/**'],
  plugins: { hermes: { rules: { 'built-ins': { create } } } },
  rules: { 'hermes/built-ins': 'error' },
};
