import { BOOKING_TRANSITIONS } from '@advice/shared/bookingLifecycle.js';
import { isOwnReport, reportActions } from '@advice/shared/reportLifecycle.js';
import { MINUTE } from '@advice/shared/time.js';
import { useTranslation } from 'react-i18next';
import { Button, confirm, ErrorNote, Note, Row, toast } from '../../../components';
import { useErrorText } from '../../../Src/Hooks/useErrorText';
import { useFormat } from '../../../Src/Hooks/useFormat';
import { useResolveReport } from '../../../Src/Hooks/useReports';
import { useServerNow } from '../../../Src/Hooks/useServerNow';
import { useMe } from '../../../Src/Hooks/useSession';

const SEVERE = ['suspend', 'annul'];

export default function ReportActions({ report, nameOf }) {
  const { t } = useTranslation();
  const format = useFormat();
  const errorText = useErrorText();
  const me = useMe();
  const now = useServerNow(MINUTE);
  const resolve = useResolveReport(report.id);
  if (isOwnReport(report, me.id)) return <Note text={errorText('own_record')} />;

  async function take(action) {
    const { booking } = report;
    const question = t(`safety.actions.${action}.dialog`, {
      returnObjects: true,
      name: nameOf(report.targetUserId),
      ...(booking && { sharer: nameOf(booking.sharerId), amount: format.yen(booking.price) }),
    });
    if (!(await confirm({ ...question, danger: SEVERE.includes(action) }))) return;
    const startAt = action in BOOKING_TRANSITIONS ? booking.startAt : undefined;
    resolve.run({ action, startAt }, () => toast(t(`safety.actions.${action}.done`)));
  }
  return (
    <>
      <Row wrap>
        {reportActions(report, me.id, now).map((action) => (
          <Button
            compact
            key={action}
            kind={SEVERE.includes(action) ? 'danger' : 'outline'}
            title={t(`safety.actions.${action}.title`)}
            busy={resolve.busy && resolve.input.action === action}
            onPress={() => take(action)}
            style={{ flexGrow: 1, flexBasis: '45%', paddingHorizontal: 8 }}
          />
        ))}
      </Row>
      <ErrorNote error={resolve.error} />
    </>
  );
}
