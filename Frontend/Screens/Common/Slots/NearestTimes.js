import { useTranslation } from 'react-i18next';
import { AppText, Column } from '../../../components';
import SlotChoices from './SlotChoices';

/**
 * The free times closest to one that cannot be had. One press takes a time, and a time
 * in `marks` keeps its place, so that no other slides under the finger.
 */
export default function NearestTimes({ slots, title, marks = {}, onPick }) {
  const { t } = useTranslation();
  if (!slots?.length) return null;
  return (
    <Column gap={6}>
      <AppText variant="label" color="secondary">
        {title}
      </AppText>
      <SlotChoices
        slots={slots}
        label={t('slots.nearest')}
        propsFor={(slotAt) => ({ disabled: slotAt in marks, onPress: () => onPick(slotAt) })}
      />
    </Column>
  );
}
