import { bookingActionProblem, holdsTime, talkOpensAt } from '@advice/shared/bookingLifecycle.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCall, useStartCall } from '../Src/Hooks/useCall';
import { useConnection } from '../Src/Hooks/useConnection';
import { useFormat } from '../Src/Hooks/useFormat';
import { useServerNow } from '../Src/Hooks/useServerNow';
import { useMe } from '../Src/Hooks/useSession';
import { useShownError } from '../Src/Hooks/useShownError';
import { openAppSettings } from '../utils/device/systemSettings';
import AppText from './AppText';
import Button from './Button';
import { confirm } from './Dialog';
import { ErrorNote } from './Form';
import { Column } from './layout';
import Note from './Note';

function MicrophoneProblem({ problem }) {
  const { t } = useTranslation();
  const words = (key) => t(`call.microphone.${key}`, { returnObjects: true });
  const showSteps = () => confirm({ ...words('browserSteps'), cancel: null });
  return (
    <Column gap={0}>
      <Note tone="error" icon="mic-off" {...words(problem)} />
      {problem === 'denied' && (
        <Button
          kind="text"
          role="link"
          icon="settings-outline"
          title={words(openAppSettings ? 'openSettings' : 'browserSettings')}
          onPress={() => (openAppSettings ?? showSteps)()}
        />
      )}
    </Column>
  );
}

/** The way into a booking's call, with the reason whenever it is shut. */
export default function StartTalk({ booking }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const now = useServerNow();
  const me = useMe();
  const offline = useConnection() === 'offline';
  const inCall = Boolean(useCall(booking.id).phase);
  const openCall = () => navigation.navigate('Call', { bookingId: booking.id }, { pop: true });
  const { run, busy, error } = useStartCall(booking.id);
  useShownError((error?.microphone || offline) && error);
  if (!holdsTime(booking)) return null;
  if (inCall) return <Button icon="call" title={t('call.return')} onPress={openCall} />;

  const shut = Boolean(bookingActionProblem(booking, 'start', now));
  const opensAt = talkOpensAt(booking);
  const rejoining = booking.connectedAt && booking.joined.includes(me.id);
  return (
    <Column>
      {offline && <Note tone="warn" icon="cloud-offline" text={t('call.needsConnection')} />}
      {error?.microphone && <MicrophoneProblem problem={error.microphone} />}
      {!error?.microphone && !offline && <ErrorNote error={error} />}
      <Button
        icon="call"
        title={t(rejoining ? 'call.rejoin' : 'call.start')}
        disabled={shut || offline}
        busy={busy}
        onPress={() => run(null, openCall)}
      />
      {shut && (
        <AppText center variant="small" color="secondary">
          {now < opensAt ? t('call.opensAt', { time: format.dayTime(opensAt) }) : t('call.shut')}
        </AppText>
      )}
    </Column>
  );
}
