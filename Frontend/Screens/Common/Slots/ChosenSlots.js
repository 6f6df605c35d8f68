import { isInAvailability } from '@advice/shared/slots.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Column, Icon, IconButton, Row } from '../../../components';
import { useFormat } from '../../../Src/Hooks/useFormat';

/** The chosen times of every day, each with a way to drop it. */
export default function ChosenSlots({ slots, availability, onRemove }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (slots.length === 0) return null;
  return (
    <Column gap={0} role="list" aria-label={t('slots.chosen')}>
      {slots.map((slotAt) => (
        <Row key={slotAt} role="listitem" gap={10}>
          <Icon name="checkmark-circle" size={18} color="link" />
          <Column grow gap={0} style={styles.words}>
            <AppText variant="strong">{format.dayRange(slotAt)}</AppText>
            {format.differsFromJapan(slotAt) && (
              <AppText variant="caption" color="secondary">
                {format.japanNote(slotAt)}
              </AppText>
            )}
            {availability && !isInAvailability(availability, slotAt) && (
              <AppText variant="caption" color="amber">
                {t('slots.outsideHours')}
              </AppText>
            )}
          </Column>
          <IconButton
            icon="close"
            color="secondary"
            label={t('slots.remove', { time: format.dayTime(slotAt) })}
            onPress={() => onRemove(slotAt)}
            style={styles.remove}
          />
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  words: { paddingVertical: 4 },
  remove: { marginRight: -8 },
});
