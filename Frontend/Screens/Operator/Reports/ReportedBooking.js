import { SECOND } from '@advice/shared/time.js';
import { useTranslation } from 'react-i18next';
import { AppText, Column, Row, StatusTag } from '../../../components';
import { useFormat } from '../../../Src/Hooks/useFormat';
import { radius, useStyles } from '../../../Src/Theme';

/** What the server knows of the call, to set beside what the reporter says. */
export default function ReportedBooking({ booking, nameOf }) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles(build);
  const facts = {
    sharer: nameOf(booking.sharerId),
    price: format.yen(booking.price),
    joined: booking.joined.map(nameOf).join(' · ') || t('safety.booking.nobody'),
    connected: format.clock((booking.actualSeconds ?? 0) * SECOND),
    ...(booking.cancelledBy && { cancelledBy: nameOf(booking.cancelledBy) }),
  };
  return (
    <Column gap={6} style={styles.frame}>
      <Row between wrap>
        <AppText variant="strong">{format.dayRange(booking.startAt)}</AppText>
        <StatusTag kind="booking" status={booking.status} />
      </Row>
      {Object.entries(facts).map(([name, value]) => (
        <Row key={name} top gap={12}>
          <AppText variant="small" color="secondary">
            {t(`safety.booking.${name}`)}
          </AppText>
          <AppText variant="small" style={styles.value}>
            {value}
          </AppText>
        </Row>
      ))}
    </Column>
  );
}

const build = (palette) => ({
  frame: { padding: 12, borderRadius: radius.control, backgroundColor: palette.page },
  value: { flex: 1, textAlign: 'right' },
});
