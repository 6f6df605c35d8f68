import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Animated, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, IconButton, Tap } from '../../../components';
import { useNoticeFeed } from '../../../Src/Hooks/useNotices';
import { useReducedMotion } from '../../../Src/Hooks/useReducedMotion';
import { radius, size, useStyles } from '../../../Src/Theme';
import NoticeLine, { useNoticeWords } from './NoticeLine';
import { isShownBy, useOpenNotice } from './noticeSubjects';

const SHOWN_MS = 5000;
const useNativeDriver = Platform.OS !== 'web';

/** Floats under every screen's title bar, clear of its controls. `navigation` is the container's. */
export default function NoticeBanner() {
  const styles = useStyles(build);
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const still = useReducedMotion();
  const { banner, attach, dismiss } = useNoticeFeed();
  useEffect(
    () => attach((notice) => isShownBy(navigation.getCurrentRoute(), notice)),
    [attach, navigation],
  );
  return (
    <View aria-live="polite" style={[styles.place, { top: top + size.bar + 8 }]}>
      {banner && <Banner key={banner.notice.id} {...banner} still={still} onGone={dismiss} />}
    </View>
  );
}

function useSpringIn(still, onGone) {
  const [shown] = useState(() => new Animated.Value(still ? 1 : 0));
  useEffect(() => {
    Animated.spring(shown, { toValue: 1, speed: 14, bounciness: 6, useNativeDriver }).start();
    const duration = still ? 0 : 200;
    const leave = Animated.timing(shown, { toValue: 0, duration, useNativeDriver });
    const timers = [
      setTimeout(() => leave.start(), SHOWN_MS),
      setTimeout(onGone, SHOWN_MS + duration),
    ];
    return () => timers.forEach(clearTimeout);
  }, [shown, still, onGone]);
  const translateY = shown.interpolate({ inputRange: [0, 1], outputRange: [-8, 0] });
  return { opacity: shown, transform: [{ translateY }] };
}

function Banner({ notice, others, still, onGone }) {
  const { t } = useTranslation();
  const styles = useStyles(build);
  const navigation = useNavigation();
  const openNotice = useOpenNotice();
  const motion = useSpringIn(still, onGone);
  const { title } = useNoticeWords(notice);
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  const open = () => {
    // A caller is waiting, so the way to them never leads through the list.
    if (others === 0 || notice.kind === 'call_started') openNotice(notice);
    else navigation.navigate('Notices');
    onGone();
  };
  return (
    <Animated.View role="region" aria-label={t('notices.banner')} style={[styles.banner, motion]}>
      <Tap onPress={open} style={styles.words}>
        <NoticeLine notice={notice}>
          {others > 0 && (
            <AppText variant="label" color="link">
              {t('notices.others', { count: others })}
            </AppText>
          )}
        </NoticeLine>
      </Tap>
      <IconButton icon="close" color="secondary" label={t('notices.dismiss')} onPress={onGone} />
    </Animated.View>
  );
}

const build = (palette) => ({
  place: {
    position: 'absolute',
    left: 12,
    right: 12,
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  banner: {
    width: '100%',
    maxWidth: 420,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 4,
    borderRadius: radius.panel,
    borderWidth: 1,
    borderColor: palette.link,
    backgroundColor: palette.card,
    boxShadow: `0 8px 24px -8px ${palette.scrim}`,
  },
  words: { flex: 1, flexDirection: 'row', padding: 12, paddingRight: 0 },
});
