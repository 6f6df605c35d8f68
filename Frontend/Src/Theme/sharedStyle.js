import { StyleSheet } from 'react-native';

/**
 * Makes `build` run once for each set of arguments, which must be few and plain. For the parts that
 * are drawn by the hundred: on the web an inline style is compiled again at every render.
 */
export function sharedStyle(build) {
  const built = new Map();
  return (...values) => {
    const key = values.join();
    if (!built.has(key)) built.set(key, StyleSheet.create({ style: build(...values) }).style);
    return built.get(key);
  };
}
