import { TOPICS } from '@advice/shared/topics.js';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useIsWide } from '../Src/Hooks/useIsWide';
import { size, useStyles } from '../Src/Theme';
import { Row } from './layout';
import Pill from './Pill';
import { Tag } from './Tag';

/** Topics to read. Given `matched`, those come first with a tick and the rest recede. */
export function TopicPills({ topics, matched }) {
  const { t } = useTranslation();
  const styles = useStyles(build);
  const isMatch = (topic) => Boolean(matched?.includes(topic));
  const ordered = TOPICS.filter((topic) => topics.includes(topic)).sort(
    (a, b) => isMatch(b) - isMatch(a),
  );
  return (
    <Row wrap gap={6}>
      {ordered.map((topic) => {
        const recedes = Boolean(matched) && !isMatch(topic);
        return (
          <Tag
            key={topic}
            title={t(`common.topics.${topic}`)}
            icon={isMatch(topic) ? 'checkmark' : undefined}
            tone={recedes ? 'neutral' : 'blue'}
            style={[styles.topic, recedes && styles.receding]}
          />
        );
      })}
    </Row>
  );
}

/** Topics to choose. `scroll` keeps them on one line that runs to the screen's edges. */
export function TopicChooser({ value, onChange, topics = TOPICS, scroll, label }) {
  const { t } = useTranslation();
  const styles = useStyles(build);
  const wide = useIsWide();
  const strip = scroll && !wide;
  const toggle = (topic) =>
    onChange(TOPICS.filter((each) => value.includes(each) !== (each === topic)));
  const pills = (
    <View
      role="group"
      aria-label={label ?? t('common.topicsLabel')}
      style={[styles.choices, !strip && styles.wrapped]}
    >
      {topics.map((topic) => (
        <Pill
          key={topic}
          title={t(`common.topics.${topic}`)}
          selected={value.includes(topic)}
          onPress={() => toggle(topic)}
        />
      ))}
    </View>
  );
  return strip ? <PillStrip>{pills}</PillStrip> : pills;
}

/** Pills on one line that scrolls to the screen's edges. A wide screen has a mouse, so they wrap. */
export function PillStrip({ children }) {
  const styles = useStyles(build);
  if (useIsWide()) return <View style={[styles.choices, styles.wrapped]}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {children}
    </ScrollView>
  );
}

const build = (palette) => ({
  topic: { paddingVertical: 4, borderRadius: 7, borderWidth: 1, borderColor: palette.clear },
  receding: { backgroundColor: palette.clear, borderColor: palette.border },
  choices: { flexDirection: 'row', columnGap: 6 },
  wrapped: { flexWrap: 'wrap' },
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -size.gutter },
  stripContent: { gap: 6, paddingHorizontal: size.gutter },
});
