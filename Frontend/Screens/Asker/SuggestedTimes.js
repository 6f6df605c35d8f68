import { useTranslation } from 'react-i18next';
import { AppText, Column } from '../../components';
import { useFormat } from '../../Src/Hooks/useFormat';
import { useUsualHours } from '../../Src/Hooks/useUsualHours';
import { Choice, ChoiceGrid } from '../Common/Slots/ChoiceGrid';
import { useSlotWords } from '../Common/Slots/useSlotWords';
import { useHoursText } from './Search/filterWords';

/** A `useSuggestedSlots` to press. `propsFor(slotAt)` gives each choice its role, state and press. */
export default function SuggestedTimes({ suggested: { slots, usual }, propsFor }) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useSlotWords();
  const hours = useHoursText()(useUsualHours());
  if (slots.length === 0) return null;
  return (
    <Column gap={6}>
      {hours ? (
        <AppText variant="caption" color={usual ? 'teal' : 'amber'}>
          {t(usual ? 'search.times.inHours' : 'search.times.noneInHours', { hours })}
        </AppText>
      ) : null}
      <ChoiceGrid role="group" aria-label={t('search.times.label')} columns={3}>
        {slots.map((slotAt) => (
          <Choice
            key={slotAt}
            aria-label={words.full(slotAt)}
            title={format.time(slotAt)}
            detail={[format.day(slotAt), words.inJapan(slotAt)].filter(Boolean).join('\n')}
            {...propsFor(slotAt)}
          />
        ))}
      </ChoiceGrid>
    </Column>
  );
}
