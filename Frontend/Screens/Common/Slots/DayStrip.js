import dayjs from 'dayjs';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, View } from 'react-native';
import { AppText, Tap } from '../../../components';
import { useFormat } from '../../../Src/Hooks/useFormat';
import { size, useStyles } from '../../../Src/Theme';
import { dayOf, hasFreeTime } from './pickerDays';

const DAY_WIDTH = 56;

/** The days that can be booked. A dot marks free times, and turns blue once one is chosen. */
export default function DayStrip({ days, value, chosen, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles(build);
  const format = useFormat();
  const strip = useRef(null);
  const shown = useRef(false);
  const index = days.findIndex(({ day }) => day === value);
  useEffect(() => {
    strip.current?.scrollTo({ x: Math.max(0, index - 2) * DAY_WIDTH, animated: shown.current });
    shown.current = true;
  }, [index]);
  return (
    <ScrollView
      ref={strip}
      horizontal
      showsHorizontalScrollIndicator={Platform.OS === 'web'}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      <View role="radiogroup" aria-label={t('slots.day')} style={styles.days}>
        {days.map((entry) => {
          const { day, at } = entry;
          const open = hasFreeTime(entry);
          const picked = chosen.some((slotAt) => dayOf(slotAt) === day);
          return (
            <Tap
              key={day}
              role="radio"
              aria-checked={day === value}
              aria-label={open ? t('slots.dayWithTimes', { day: format.day(at) }) : format.day(at)}
              onPress={() => onChange(day)}
              style={[styles.day, day === value && styles.current]}
            >
              <AppText variant="caption" color="secondary" maxFontSizeMultiplier={1.4}>
                {format.weekday(at)}
              </AppText>
              <AppText
                variant="figure"
                color={open || day === value ? 'text' : 'muted'}
                maxFontSizeMultiplier={1.4}
              >
                {dayjs(at).date()}
              </AppText>
              <View style={[styles.dot, open && styles.open, picked && styles.picked]} />
            </Tap>
          );
        })}
      </View>
    </ScrollView>
  );
}

const build = (palette) => ({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -size.gutter },
  content: { paddingHorizontal: size.gutter },
  days: { flexDirection: 'row' },
  day: {
    width: DAY_WIDTH,
    alignItems: 'center',
    paddingTop: 4,
    paddingBottom: 8,
    borderBottomWidth: 3,
    borderBottomColor: palette.clear,
    outlineOffset: -2,
  },
  current: { borderBottomColor: palette.teal },
  dot: { width: 6, height: 6, marginTop: 2, borderRadius: 3 },
  open: { backgroundColor: palette.teal },
  picked: { width: 16, backgroundColor: palette.link },
});
