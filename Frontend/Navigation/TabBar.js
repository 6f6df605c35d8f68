import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Column, Icon, InitialCircle, Row, Tap } from '../components';
import Wordmark from '../components/Wordmark';
import { useIsWide } from '../Src/Hooks/useIsWide';
import { useSession } from '../Src/Hooks/useSession';
import { useTabBadges } from '../Src/Hooks/useTabBadges';
import { radius, size, useStyles } from '../Src/Theme';
import { ROLE_TABS, TABS } from './screens';

/** The active role's tabs: a bar along the bottom, or a sidebar on a wide screen. */
export default function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  const styles = useStyles(build);
  const { user, role } = useSession();
  const badges = useTabBadges();
  const wide = useIsWide();
  const current = state.routes[state.index];

  const open = (name) => {
    const target = state.routes.find((route) => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (name !== current.name) navigation.navigate(name);
  };
  const tabs = (
    <View role="tablist" style={wide ? styles.sideTabs : styles.bottomTabs}>
      {ROLE_TABS[role].map((name) => (
        <Tab
          key={name}
          {...{ name, wide }}
          count={badges[name]}
          selected={name === current.name}
          onPress={() => open(name)}
        />
      ))}
    </View>
  );

  if (!wide) {
    return (
      <View role="navigation" style={[styles.bottom, { paddingBottom: insets.bottom }]}>
        {tabs}
      </View>
    );
  }
  const clearance = { paddingTop: insets.top + 20, paddingBottom: insets.bottom + 20 };
  return (
    <View role="navigation" style={[styles.side, clearance]}>
      <Wordmark size={32} />
      {tabs}
      <Row gap={10}>
        <InitialCircle name={user.nickname} size={36} />
        <Column grow gap={0}>
          <AppText variant="strong" numberOfLines={1}>
            {user.nickname}
          </AppText>
          <AppText variant="caption" color="secondary">
            {t(`common.roles.${role}`)}
          </AppText>
        </Column>
      </Row>
    </View>
  );
}

function Tab({ name, count, selected, wide, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles(build);
  const title = t(`common.tabs.${name}`);
  const ink = selected ? 'link' : 'secondary';
  return (
    <Tap
      role="tab"
      aria-selected={selected}
      aria-label={count ? t('common.tabWithCount', { tab: title, number: count }) : title}
      onPress={onPress}
      style={wide ? [styles.sideTab, selected && styles.selected] : styles.bottomTab}
    >
      <Icon name={TABS[name].icon + (selected ? '' : '-outline')} size={22} color={ink} />
      <AppText
        variant={wide ? 'strong' : selected ? 'tag' : 'caption'}
        color={ink}
        numberOfLines={1}
        maxFontSizeMultiplier={wide ? 2 : 1.1}
      >
        {title}
      </AppText>
      {count > 0 && (
        <View style={[styles.count, wide ? styles.countAtEnd : styles.countOnIcon]}>
          <AppText variant="tag" color="onPrimary" allowFontScaling={false}>
            {count > 99 ? '99+' : count}
          </AppText>
        </View>
      )}
    </Tap>
  );
}

const build = (palette) => ({
  bottom: { borderTopWidth: 1, borderColor: palette.border, backgroundColor: palette.bar },
  bottomTabs: { flexDirection: 'row', paddingHorizontal: 4 },
  // A long Japanese label takes the room that the short ones leave.
  bottomTab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 60,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
  },
  side: {
    width: 240,
    gap: 24,
    paddingHorizontal: 16,
    borderRightWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.bar,
  },
  sideTabs: { flex: 1, gap: 4 },
  sideTab: {
    minHeight: size.target + 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    borderRadius: radius.control,
  },
  selected: { backgroundColor: palette.scheme === 'dark' ? palette.selected : palette.card },
  count: {
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: 5,
    borderRadius: 9,
    backgroundColor: palette.primary,
  },
  countOnIcon: { position: 'absolute', top: 4, left: '50%', marginLeft: 6 },
  countAtEnd: { marginLeft: 'auto' },
});
