import { SLOT_LENGTH } from '@advice/shared/limits.js';
import { toMs } from '@advice/shared/time.js';
import { useTranslation } from 'react-i18next';
import { AppText, Column, Row } from '../../../components';
import { useFormat } from '../../../Src/Hooks/useFormat';

const SHOWN = 4;

/** Slots that follow one another, joined as `{ start, end }`. */
function stretchesOf(slots) {
  const stretches = [];
  for (const start of slots.map(toMs)) {
    const last = stretches.at(-1);
    if (last?.end === start && last.day === new Date(start).getDate()) last.end += SLOT_LENGTH;
    else stretches.push({ start, end: start + SLOT_LENGTH, day: new Date(start).getDate() });
  }
  return stretches;
}

export default function NextFreeTimes({ slots }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (slots.length === 0) {
    return <AppText color="secondary">{t('search.detail.noFreeTimes')}</AppText>;
  }
  return stretchesOf(slots)
    .slice(0, SHOWN)
    .map(({ start, end }) => (
      <Row key={start} between top>
        <AppText color="secondary">{format.day(start)}</AppText>
        <Column gap={0} style={{ alignItems: 'flex-end', flexShrink: 1 }}>
          <AppText variant="strong">{`${format.time(start)}–${format.time(end)}`}</AppText>
          {format.differsFromJapan(start) && (
            <AppText variant="caption" color="secondary">
              {format.japanNote(start)}
            </AppText>
          )}
        </Column>
      </Row>
    ));
}
