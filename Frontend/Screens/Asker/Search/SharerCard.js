import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Column,
  Icon,
  InitialCircle,
  Panel,
  Row,
  Rule,
  SchoolTag,
  Tag,
  TopicPills,
} from '../../../components';
import { useFormat } from '../../../Src/Hooks/useFormat';
import Reasons from './Reasons';

/** "★ 4.8 (32) · 41 calls". Someone unrated is new, never 0. */
export function TrackRecord({ sharer: { ratingAvg, ratingCount, callCount } }) {
  const { t } = useTranslation();
  const calls = t('search.card.calls', { count: callCount });
  const average = ratingAvg?.toFixed(1);
  return (
    <Row gap={average ? 2 : 6}>
      {average ? (
        <Icon name="star" size={14} color="amber" />
      ) : (
        <Tag title={t('search.card.new')} style={styles.newcomer} />
      )}
      <AppText variant="caption" color="secondary">
        {average ? t('search.card.rating', { average, number: ratingCount, calls }) : calls}
      </AppText>
    </Row>
  );
}

/** The school and grade. Only an approved child has the badge, as a preview may show another. */
export function SchoolLine({ child }) {
  const format = useFormat();
  const name = format.school(child.schoolId);
  return (
    <Row wrap>
      {child.verified ? <SchoolTag name={name} /> : <Tag tone="neutral" title={name} />}
      <AppText variant="small" color="secondary">
        {format.grade(child.grade)}
      </AppText>
    </Row>
  );
}

/** One sharer at one school. `topics` are the asker's, and are ticked where the sharer has them. */
export default function SharerCard({ sharer, topics = [], ...rest }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Panel gap={10} {...rest}>
      <Row gap={10}>
        <InitialCircle name={sharer.nickname} />
        <Column grow gap={0}>
          <Row between top>
            <AppText variant="heading" numberOfLines={2} style={styles.name}>
              {sharer.nickname}
            </AppText>
            <AppText variant="figure" style={styles.price}>
              {format.yen(sharer.pricePer30)}
            </AppText>
          </Row>
          <Row between wrap gap={0} style={styles.facts}>
            <TrackRecord sharer={sharer} />
            <AppText variant="caption" color="secondary">
              {t('common.operatorPays')}
            </AppText>
          </Row>
        </Column>
      </Row>
      {sharer.child && <SchoolLine child={sharer.child} />}
      <TopicPills topics={sharer.tags} matched={topics.length > 0 ? topics : undefined} />
      {sharer.reasons.length > 0 && (
        <>
          <Rule />
          <Reasons sharer={sharer} />
        </>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  name: { paddingTop: 2 },
  price: { flexShrink: 0 },
  facts: { columnGap: 8 },
  newcomer: { paddingVertical: 1 },
});
