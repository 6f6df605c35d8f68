import { useIsFocused } from '@react-navigation/native';
import { Component, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { EmptyView, Screen } from '../components';
import { ScreenPlace } from '../components/Screen';
import { useIsWide } from '../Src/Hooks/useIsWide';
import { UnderTitle } from './accountChrome';

/** Wraps each screen: tells it where it sits, and keeps its crash from blanking the app. */
export default function ScreenSlot({ isTab = false, children }) {
  const wide = useIsWide();
  // On the web a tab that is left stays in the page, within the keyboard's reach.
  const hidden = !useIsFocused() && isTab && Platform.OS === 'web';
  const place = useMemo(
    () => ({ isTab, hasTabBar: isTab && !wide, strip: <UnderTitle /> }),
    [isTab, wide],
  );
  return (
    <ScreenPlace value={place}>
      <View role="main" style={{ flex: 1, display: hidden ? 'none' : 'flex' }}>
        <CrashGuard>{children}</CrashGuard>
      </View>
    </ScreenPlace>
  );
}

class CrashGuard extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  componentDidCatch(error) {
    // A browser then treats it as uncaught, so that tests and error consoles still see it.
    globalThis.reportError?.(error);
  }

  render() {
    if (!this.state.crashed) return this.props.children;
    return <Crashed onRetry={() => this.setState({ crashed: false })} />;
  }
}

function Crashed({ onRetry }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')}>
      <EmptyView
        icon="alert-circle-outline"
        title={t('common.crashTitle')}
        text={t('common.crashText')}
        action={t('common.retry')}
        onAction={onRetry}
      />
    </Screen>
  );
}
