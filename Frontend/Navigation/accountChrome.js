import ConnectionStrip from '../components/ConnectionStrip';

// What every signed-in screen shares. Both are drawn inside the navigation container.

/** Floats above all screens: the place of the notice banner. */
export function AboveScreens() {
  return null;
}

/** Sits under each screen's title: the connection strip. */
export function UnderTitle() {
  return <ConnectionStrip />;
}
