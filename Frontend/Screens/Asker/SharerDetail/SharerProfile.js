import { useTranslation } from 'react-i18next';
import {
  AppText,
  Column,
  Icon,
  InitialCircle,
  Panel,
  Row,
  Rule,
  TopicPills,
} from '../../../components';
import { useExamText } from '../Search/Reasons';
import { SchoolLine, TrackRecord } from '../Search/SharerCard';
import NextFreeTimes from './NextFreeTimes';
import Reviews from './Reviews';

function Section({ title, children }) {
  return (
    <Panel gap={10}>
      <AppText role="heading" aria-level={2} variant="heading">
        {title}
      </AppText>
      {children}
    </Panel>
  );
}

export default function SharerProfile({ sharer, topics }) {
  const { t } = useTranslation();
  const examText = useExamText();
  const { nickname, child, intro } = sharer;
  return (
    <>
      <Panel>
        <Row gap={12}>
          <InitialCircle name={nickname} size={60} />
          <Column grow gap={2}>
            <AppText role="heading" aria-level={2} variant="title">
              {nickname}
            </AppText>
            <TrackRecord sharer={sharer} />
          </Column>
        </Row>
        {child && (
          <Column>
            <SchoolLine child={child} />
            <Row gap={6}>
              <Icon name="school" size={15} color="teal" />
              <AppText variant="small">{examText(child)}</AppText>
            </Row>
          </Column>
        )}
        {intro ? (
          <>
            <Rule />
            <AppText style={{ lineHeight: 22 }}>{intro}</AppText>
          </>
        ) : null}
      </Panel>
      <Section title={t('search.detail.topics')}>
        <TopicPills topics={sharer.tags} matched={topics.length > 0 ? topics : undefined} />
      </Section>
      <Section title={t('search.detail.freeTimes')}>
        <NextFreeTimes slots={sharer.freeTimes} />
      </Section>
      <Section title={t('search.detail.reviews')}>
        <Reviews sharer={sharer} />
      </Section>
    </>
  );
}
