import { MAX_REQUEST_SLOTS, SLOT_MINUTES } from '@advice/shared/limits.js';
import { isInAvailability, slotProblem } from '@advice/shared/slots.js';
import { SECOND } from '@advice/shared/time.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Button, ErrorNote, Note, Row, Rule, Sheet } from '../../../components';
import { useAction } from '../../../Src/Hooks/useAction';
import { useErrorText } from '../../../Src/Hooks/useErrorText';
import { useFormat } from '../../../Src/Hooks/useFormat';
import { useFreeTimes } from '../../../Src/Hooks/useRequests';
import { useServerNow } from '../../../Src/Hooks/useServerNow';
import ChosenSlots from './ChosenSlots';
import DayStrip from './DayStrip';
import DayTimes from './DayTimes';
import OtherTime from './OtherTime';
import { dayOf, hasFreeTime, pickerDays, slotOn } from './pickerDays';
import { useSlotWords } from './useSlotWords';

/**
 * A sheet for choosing up to three times, drawn while it is mounted.
 * @param source `{ requestId }`, or `{ sharerId }` before there is a request.
 * @param around A time on whose day to open.
 * @param marks Slots that cannot be chosen again: `{ [slotAt]: 'proposed' | 'booked' }`.
 * @param actionTitle Takes the number of chosen times.
 */
export default function SlotPicker(props) {
  const { source, title, note, initial = [], around, marks, actionTitle, onPick, onClose } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const words = useSlotWords();
  const errorText = useErrorText();
  const now = useServerNow(10 * SECOND);
  const query = useFreeTimes(source);
  const availability = query.data?.availability;
  const [picked, setPicked] = useState(initial);
  const [wantedDay, setWantedDay] = useState(around && dayOf(around));
  const [other, setOther] = useState(null);
  const [overfull, setOverfull] = useState(false);
  const submit = useAction((slots) => onPick(slots));

  const days = pickerDays(query.data, { extra: picked, marks, now });
  const stateOf = (slotAt) =>
    days.flatMap(({ slots }) => slots).find((slot) => slot.slotAt === slotAt)?.state;
  // A time can lapse or be taken while the sheet is open.
  const chosen = picked.filter((slotAt) => stateOf(slotAt) === 'free');
  const shown = days.find(({ day }) => day === wantedDay) ?? days.find(hasFreeTime) ?? days[0];
  const isFull = chosen.length >= MAX_REQUEST_SLOTS;

  function toggle(slotAt) {
    const dropping = chosen.includes(slotAt);
    submit.clear();
    setWantedDay(shown.day);
    setOverfull(!dropping && isFull);
    if (dropping) setPicked(chosen.filter((each) => each !== slotAt));
    else if (!isFull) setPicked([...chosen, slotAt].sort());
  }

  function otherTimeFooter() {
    const slotAt = other.hour === null ? null : slotOn(shown.day, other.hour, other.minute);
    const problem = slotAt && slotProblem(slotAt, now);
    const state = (slotAt && stateOf(slotAt)) ?? 'free';
    const obstacle = problem ? errorText(problem) : state !== 'free' && t(`slots.states.${state}`);
    const unusual = slotAt && availability && !isInAvailability(availability, slotAt);
    const add = () => {
      if (!chosen.includes(slotAt)) toggle(slotAt);
      setOther(null);
    };
    return (
      <>
        {slotAt && (
          <Note
            tone={obstacle ? 'error' : unusual ? 'warn' : 'info'}
            icon="time"
            title={words.full(slotAt)}
            text={obstacle || (unusual && t('slots.outsideHours'))}
          />
        )}
        <Row gap={10}>
          <Button kind="outline" title={t('common.back')} onPress={() => setOther(null)} />
          <Button
            title={t('slots.addTime')}
            disabled={!slotAt || Boolean(obstacle)}
            onPress={add}
            style={styles.fill}
          />
        </Row>
      </>
    );
  }

  const footer = other ? (
    otherTimeFooter()
  ) : (
    <>
      {overfull && <Note tone="warn" text={t('slots.atMost', { max: MAX_REQUEST_SLOTS })} />}
      <ErrorNote error={submit.error} />
      <Button
        title={chosen.length > 0 ? actionTitle(chosen.length) : t('slots.chooseFirst')}
        disabled={chosen.length === 0}
        busy={submit.busy}
        onPress={() => submit.run(chosen, () => onClose())}
      />
    </>
  );
  const subtitle = `${t('common.minutes', { count: SLOT_MINUTES })} · ${words.zone(shown.at)}`;
  return (
    <Sheet visible tall {...{ title, subtitle, footer, onClose }}>
      {note && !other ? <Note text={note} /> : null}
      <DayStrip days={days} value={shown.day} chosen={chosen} onChange={setWantedDay} />
      <Row between>
        <AppText role="heading" aria-level={2} variant="strong">
          {t(other ? 'slots.hour' : 'slots.freeForBoth')}
        </AppText>
        <AppText variant="small" color="secondary">
          {format.day(shown.at)}
        </AppText>
      </Row>
      {other ? (
        <OtherTime day={shown.day} value={other} now={now} onChange={setOther} />
      ) : (
        <DayTimes query={query} slots={shown.slots} chosen={chosen} onToggle={toggle} />
      )}
      {!other && (
        <Button
          kind="text"
          title={t('slots.pickOther')}
          onPress={() => setOther({ hour: null, minute: 0 })}
          style={styles.switch}
        />
      )}
      {!other && chosen.length > 0 && (
        <>
          <Rule />
          <ChosenSlots slots={chosen} availability={availability} onRemove={toggle} />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  switch: { alignSelf: 'flex-start', marginVertical: -6 },
});
