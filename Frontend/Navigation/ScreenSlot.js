import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { Platform, View } from 'react-native';
import ConnectionStrip from '../components/ConnectionStrip';
import Screen, { ScreenPlace } from '../components/Screen';
import { useIsWide } from '../Src/Hooks/useIsWide';
import CrashGuard from './CrashGuard';

const inScreen = (title, message) => <Screen title={title}>{message}</Screen>;

/** Wraps each screen: tells it where it sits, and keeps its crash from blanking the app. */
export default function ScreenSlot({ isTab = false, children }) {
  const wide = useIsWide();
  // On the web a tab that is left stays in the page, within the keyboard's reach.
  const hidden = !useIsFocused() && isTab && Platform.OS === 'web';
  const place = useMemo(
    () => ({ isTab, hasTabBar: isTab && !wide, strip: <ConnectionStrip /> }),
    [isTab, wide],
  );
  return (
    <ScreenPlace value={place}>
      <View role="main" style={{ flex: 1, display: hidden ? 'none' : 'flex' }}>
        <CrashGuard frame={inScreen}>{children}</CrashGuard>
      </View>
    </ScreenPlace>
  );
}
