import { isDayOff, japanDate, joinDaysOff, toggleDayOff } from '@advice/shared/daysOff.js';
import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Note, Panel, Pill, Row } from '../../../components';
import { useBookings } from '../../../Src/Hooks/useBookings';
import { useFormat } from '../../../Src/Hooks/useFormat';
import { itemsOf } from '../../../Src/Hooks/usePagedQuery';
import MonthCalendar from './MonthCalendar';

/** A tap takes a day off or gives it back. After two, one more takes off all the days between. */
export default function DaysOff({ today, value, onChange }) {
  const { t } = useTranslation();
  const format = useFormat();
  const callDates = itemsOf(useBookings('upcoming'))
    .filter(({ role }) => role === 'sharer')
    .map(({ startAt }) => japanDate(startAt));
  const [lastTwo, setLastTwo] = useState([]);
  const isOff = (date) => isDayOff(value, date);

  function change(daysOff, tapped = []) {
    setLastTwo(tapped);
    onChange(daysOff);
  }
  const toggle = (date) =>
    change(toggleDayOff(value, date), isOff(date) ? [] : [...lastTwo.slice(-1), date]);

  function inWords({ from, to }, pattern) {
    const [first, last] = [from, to].map((date) => pattern(dayjs(date).valueOf()));
    return from === to ? first : t('schedule.range', { from: first, to: last });
  }

  const [from, to] = [...lastTwo].sort();
  const canFill = Boolean(to) && !value.some((range) => range.from <= from && to <= range.to);
  const clashes = callDates.filter(isOff).length;
  return (
    <>
      <Panel gap={6} style={styles.panel}>
        <MonthCalendar
          {...{ today, isOff }}
          hasCall={(date) => callDates.includes(date)}
          onPress={toggle}
        />
        {canFill && (
          <Button
            compact
            kind="outline"
            icon="calendar-outline"
            title={t('schedule.fill', { range: inWords({ from, to }, format.date) })}
            onPress={() => change(joinDaysOff([...value, { from, to }]))}
            style={styles.fill}
          />
        )}
      </Panel>
      {value.length > 0 && (
        <Row wrap style={styles.ranges}>
          {value.map((range) => (
            <Pill
              key={range.from}
              selected
              role="button"
              title={inWords(range, format.day)}
              aria-label={t('schedule.remove', { range: inWords(range, format.day) })}
              endIcon="close"
              onPress={() => change(value.filter((other) => other !== range))}
            />
          ))}
        </Row>
      )}
      {clashes > 0 && <Note tone="warn" text={t('schedule.booked', { count: clashes })} />}
    </>
  );
}

const styles = StyleSheet.create({
  panel: { padding: 6 },
  fill: { margin: 4 },
  ranges: { rowGap: 0 },
});
