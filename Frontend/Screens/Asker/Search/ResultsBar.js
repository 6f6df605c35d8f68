import { ORDERS } from '@advice/shared/matching.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, CheckRow, ErrorNote, Icon, Row, Sheet, Tap } from '../../../components';
import { useFormat } from '../../../Src/Hooks/useFormat';
import { useLastSearch } from '../../../Src/Hooks/useLastSearch';
import { size } from '../../../Src/Theme';
import { SaveToggle, useSchoolSaving } from '../SavedSchools/schoolSaving';

/** The count, a bookmark when one school is chosen, and the order. */
export default function ResultsBar({ total }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [{ order, schoolIds }, change] = useLastSearch();
  const saving = useSchoolSaving();
  const [choosing, setChoosing] = useState(false);
  const orderName = (name) => t(`search.orders.${name}`);
  const choose = (name) => {
    setChoosing(false);
    change({ order: name });
  };
  return (
    <>
      <Row gap={0}>
        <AppText role="status" variant="small" color="secondary" style={styles.count}>
          {t('search.people', { count: total, number: format.number(total) })}
        </AppText>
        {schoolIds.length === 1 && <SaveToggle saving={saving} schoolId={schoolIds[0]} />}
        <Tap
          aria-label={t('search.orderLabel', { order: orderName(order) })}
          onPress={() => setChoosing(true)}
          style={styles.order}
        >
          <AppText variant="label" color="link">
            {orderName(order)}
          </AppText>
          <Icon name="chevron-down" size={14} color="link" />
        </Tap>
      </Row>
      {saving.error && (
        <View style={styles.failure}>
          <ErrorNote error={saving.error} onRetry={saving.retry} />
        </View>
      )}
      <Sheet visible={choosing} onClose={() => setChoosing(false)} title={t('search.orderTitle')}>
        <View role="radiogroup" aria-label={t('search.orderTitle')}>
          {ORDERS.map((name) => (
            <CheckRow
              key={name}
              radio
              title={orderName(name)}
              value={name === order}
              onChange={() => choose(name)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  count: { flex: 1 },
  order: { minHeight: size.target, flexDirection: 'row', alignItems: 'center', gap: 4 },
  failure: { paddingBottom: 10 },
});
