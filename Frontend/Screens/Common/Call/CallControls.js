import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Row, Tap, toast } from '../../../components';
import { usePalette } from '../../../Src/Theme';
import { canChooseSpeaker } from '../../../utils/call/audioRoute';

const LOOKS = {
  off: { ink: 'link', fill: 'card', edge: 'border' },
  on: { ink: 'onPrimary', fill: 'primary', edge: 'primary' },
  end: { ink: 'page', fill: 'red', edge: 'red' },
};

/** A switch if it has `on`, and else the End button. */
function Control({ icon, title, on, ...rest }) {
  const palette = usePalette();
  const isSwitch = on !== undefined;
  const { ink, fill, edge } = isSwitch ? LOOKS[on ? 'on' : 'off'] : LOOKS.end;
  return (
    <Tap
      haptic
      role={isSwitch ? 'switch' : 'button'}
      aria-checked={on}
      aria-label={title}
      style={[styles.control, rest.disabled && styles.disabled]}
      {...rest}
    >
      <View style={[styles.disc, { backgroundColor: palette[fill], borderColor: palette[edge] }]}>
        <Icon name={icon} size={28} color={ink} style={!isSwitch && styles.hungUp} />
      </View>
      <AppText center variant="label" color="secondary">
        {title}
      </AppText>
    </Tap>
  );
}

export default function CallControls({ call, onEnd }) {
  const { t } = useTranslation();
  const { muted, speaker, setMuted, setSpeaker } = call;
  const disabled = call.phase === 'ending';
  return (
    <Row top style={styles.row}>
      <Control
        icon={muted ? 'mic-off' : 'mic'}
        title={t('call.mute')}
        on={muted}
        disabled={disabled}
        onPress={() => setMuted(!muted)}
      />
      <Control
        icon="volume-high"
        title={t('call.speaker')}
        on={speaker}
        disabled={disabled}
        onPress={() => (canChooseSpeaker ? setSpeaker(!speaker) : toast(t('call.browserOutput')))}
      />
      <Control icon="call" title={t('call.end')} disabled={disabled} onPress={onEnd} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', paddingBottom: 12 },
  control: { flex: 1, maxWidth: 112, alignItems: 'center', gap: 8 },
  disabled: { opacity: 0.4 },
  disc: {
    width: 68,
    height: 68,
    borderRadius: 34,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  hungUp: { transform: [{ rotate: '135deg' }] },
});
