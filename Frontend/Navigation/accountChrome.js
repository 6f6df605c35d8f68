// What every signed-in screen shares. Both are drawn inside the navigation container.

/** Floats above all screens: the place of the notice banner. */
export function AboveScreens() {
  return null;
}

/** Sits under each screen's title: the place of the connection strip. */
export function UnderTitle() {
  return null;
}
