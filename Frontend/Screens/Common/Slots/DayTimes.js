import { useTranslation } from 'react-i18next';
import { AppText, Note, Spinner } from '../../../components';
import { useFormat } from '../../../Src/Hooks/useFormat';
import { Choice, ChoiceGrid } from './ChoiceGrid';
import { useSlotWords } from './useSlotWords';

/** One day's times. A taken one says only that it is not free, never whose booking it is. */
export default function DayTimes({ query, slots, chosen, onToggle }) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useSlotWords();
  if (slots.length > 0) {
    return (
      <ChoiceGrid role="group" aria-label={t('slots.freeForBoth')} columns={3}>
        {slots.map(({ slotAt, state }) => (
          <Choice
            key={slotAt}
            role="checkbox"
            title={format.time(slotAt)}
            detail={state === 'free' ? words.inJapan(slotAt) : t(`slots.states.${state}`)}
            selected={chosen.includes(slotAt)}
            disabled={state !== 'free'}
            onPress={() => onToggle(slotAt)}
          />
        ))}
      </ChoiceGrid>
    );
  }
  if (query.data) return <AppText color="secondary">{t('slots.noneThatDay')}</AppText>;
  if (query.isFetching) return <Spinner />;
  return <Note tone="warn" text={t('slots.notLoaded')} onAction={query.refetch} />;
}
