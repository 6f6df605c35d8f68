import { useEffect, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useStore } from '../Src/Hooks/useStore';
import { i18n } from '../Src/Locales';
import { radius, useStyles } from '../Src/Theme';
import { createStore } from '../utils/state/createStore';
import AppText from './AppText';
import Button from './Button';
import Overlay from './Overlay';

const dialogs = createStore({ question: null, hosts: [] });

function answer(agreed) {
  const { question } = dialogs.getSnapshot();
  dialogs.set({ question: null });
  question?.resolve(agreed);
}

/**
 * Asks `{ title, message, action, cancel, danger }` and resolves to whether the action was chosen.
 * `cancel: null` leaves one button. (`Alert.alert` does nothing on the web.)
 */
export function confirm(options) {
  answer(false);
  return new Promise((resolve) => dialogs.set({ question: { ...options, resolve } }));
}

/** Resolves to whether unsaved typing may be thrown away. */
export const confirmDiscard = () =>
  confirm({ ...i18n.t('common.discardDialog', { returnObjects: true }), danger: true });

export const useIsAsking = () => useStore(dialogs).question !== null;

/** Takes back a question that no longer applies. */
export const dismissDialog = () => answer(false);

/** iOS shows a modal only from the topmost one, so each sheet has a host and the newest draws. */
export function DialogHost() {
  const { t } = useTranslation();
  const styles = useStyles(build);
  const id = useId();
  const { question, hosts } = useStore(dialogs);
  useEffect(() => {
    dialogs.set({ hosts: [...dialogs.getSnapshot().hosts, id] });
    return () => {
      const others = dialogs.getSnapshot().hosts.filter((host) => host !== id);
      dialogs.set({ hosts: others });
      if (others.length === 0) answer(false);
    };
  }, [id]);
  if (!question || hosts.at(-1) !== id) return null;

  const { title, message, action = t('common.ok'), cancel = t('common.cancel'), danger } = question;
  return (
    <Overlay centered label={title} onClose={() => answer(false)}>
      <View style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.words}>
          <AppText role="heading" variant="bar">
            {title}
          </AppText>
          {message ? <AppText color="secondary">{message}</AppText> : null}
        </ScrollView>
        {/* Cancel is first in reading order, so that it takes the focus, and drawn last. */}
        <View style={styles.buttons}>
          {cancel !== null && <Button kind="text" title={cancel} onPress={() => answer(false)} />}
          <Button
            kind={danger ? 'danger' : 'primary'}
            title={action}
            onPress={() => answer(true)}
          />
        </View>
      </View>
    </Overlay>
  );
}

const build = (palette) => ({
  dialog: {
    width: '88%',
    maxWidth: 380,
    maxHeight: '80%',
    gap: 20,
    padding: 20,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  words: { gap: 8 },
  buttons: { flexDirection: 'column-reverse', gap: 4 },
});
