import { getStateFromPath } from '@react-navigation/native';
import { linkOptions } from '../utils/device/host';
import { STACK, TABS } from './screens';

/** Params that are lists. In an address they are joined with commas. */
const LIST_PARAMS = ['topics', 'schoolIds'];

const forLists = (convert) => Object.fromEntries(LIST_PARAMS.map((name) => [name, convert]));
const parse = forLists((text) => text.split(',').filter(Boolean));
const stringify = forLists((list) => list?.join(',') ?? '');

const addresses = (table) =>
  Object.fromEntries(
    Object.entries(table).map(([name, { path }]) => [name, { path, parse, stringify }]),
  );

/** Puts a linked screen's own tab beneath it, so that Back leads somewhere related. */
function stateFromPath(path, config) {
  const state = getStateFromPath(path, config);
  const top = state?.routes.at(-1);
  const tab = STACK[top?.name]?.tab;
  if (!tab) return state;
  return { index: 1, routes: [{ name: 'Tabs', state: { routes: [{ name: tab }] } }, top] };
}

// The REST routes own the root, so every address of the app is under /app/.
export const linking = {
  prefixes: ['schooladvicecall://'],
  config: {
    path: 'app',
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: addresses(TABS) }, ...addresses(STACK) },
  },
  getStateFromPath: stateFromPath,
  ...linkOptions,
};
