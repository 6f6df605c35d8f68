import ConnectionStrip from '../components/ConnectionStrip';
import NoticeBanner from '../Screens/Common/Notices/NoticeBanner';

// What every signed-in screen shares. Both are drawn inside the navigation container.

/** Floats above all screens: the notice banner. */
export function AboveScreens() {
  return <NoticeBanner />;
}

/** Sits under each screen's title: the connection strip. */
export function UnderTitle() {
  return <ConnectionStrip />;
}
