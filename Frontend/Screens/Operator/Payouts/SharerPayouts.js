import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  Column,
  confirm,
  ErrorNote,
  Note,
  Panel,
  Row,
  Rule,
  StatusTag,
  toast,
} from '../../../components';
import { useFormat } from '../../../Src/Hooks/useFormat';
import { useIsWide } from '../../../Src/Hooks/useIsWide';
import { useMarkPaid } from '../../../Src/Hooks/usePayouts';
import { useMe } from '../../../Src/Hooks/useSession';

/** One sharer's calls in a month. */
export default function SharerPayouts({ group: { sharer, total, payouts } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const wide = useIsWide();
  const isOwn = sharer.id === useMe().id;
  const name = sharer.nickname ?? t('common.deletedUser');
  const unpaid = payouts.filter(({ status }) => status === 'unpaid');
  const sumOf = (list) => format.yen(list.reduce((sum, { amount }) => sum + amount, 0));

  const marking = useMarkPaid();
  function marked({ alreadyPaid }) {
    if (alreadyPaid.length === 0) return toast(t('operator.payouts.marked'));
    confirm({ ...t('operator.payouts.alreadyPaid', { returnObjects: true }), cancel: null });
  }
  async function mark(list) {
    const agreed = await confirm({
      title: t('operator.payouts.confirmTitle', { amount: sumOf(list), name }),
      message: t('operator.payouts.confirmText'),
      action: t('operator.payouts.confirmAction'),
    });
    if (agreed)
      marking.run(
        list.map(({ id }) => id),
        marked,
      );
  }
  const canMark = !isOwn && unpaid.length > 0;

  return (
    <Panel role="group" aria-label={name}>
      <Row top between>
        <Column grow gap={2}>
          <AppText role="heading" aria-level={2} variant="heading">
            {name}
          </AppText>
          <AppText selectable variant="caption" color="secondary">
            {t('operator.payouts.sharerId', { id: sharer.id })}
          </AppText>
        </Column>
        <AppText variant="figure">{format.yen(total)}</AppText>
      </Row>
      <Rule />
      {payouts.map((payout) => (
        <PayoutLine
          key={payout.id}
          payout={payout}
          onMark={canMark && unpaid.length > 1 && unpaid.includes(payout) && (() => mark([payout]))}
        />
      ))}
      <ErrorNote error={marking.error} />
      {isOwn && unpaid.length > 0 && <Note tone="quiet" text={t('errors.codes.own_record')} />}
      {canMark && (
        <Button
          compact
          kind="outline"
          style={wide && { alignSelf: 'flex-end' }}
          title={t('operator.payouts.markAll', { amount: sumOf(unpaid) })}
          busy={marking.busy}
          onPress={() => mark(unpaid)}
        />
      )}
    </Panel>
  );
}

function PayoutLine({ payout: { asker, callAt, amount, status, paidAt, pairCalls }, onMark }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Row top wrap>
      <Column gap={2} style={{ flexGrow: 1, flexBasis: 140 }}>
        <AppText variant="strong">{asker.nickname ?? t('common.deletedUser')}</AppText>
        <AppText variant="caption" color="secondary">
          {t('common.japanTime', { time: format.japan.dayTime(callAt) })}
        </AppText>
        <AppText
          variant={pairCalls > 1 ? 'tag' : 'caption'}
          color={pairCalls > 1 ? 'amber' : 'secondary'}
        >
          {t('operator.payouts.pairCalls', { count: pairCalls })}
        </AppText>
      </Column>
      <Column gap={0} style={{ alignItems: 'flex-end', marginLeft: 'auto' }}>
        <Row>
          <StatusTag kind="payout" status={status} />
          <AppText variant="strong">{format.yen(amount)}</AppText>
        </Row>
        {paidAt && (
          <AppText variant="caption" color="secondary" style={{ marginTop: 4 }}>
            {t('sharer.earnings.paidOn', { date: format.japan.date(paidAt) })}
          </AppText>
        )}
        {onMark && <Button kind="text" title={t('operator.payouts.markOne')} onPress={onMark} />}
      </Column>
    </Row>
  );
}
