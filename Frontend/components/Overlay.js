import { useState } from 'react';
import { Modal, Platform, Pressable, StyleSheet } from 'react-native';
import { useReducedMotion } from '../Src/Hooks/useReducedMotion';
import { useStyles } from '../Src/Theme';
import { KeyboardAvoidingView } from './keyboard';

/** The dimmed layer under a sheet or dialog. Escape, Android's Back and a tap outside close it. */
export default function Overlay({ label, onClose, centered, covered, children }) {
  const styles = useStyles(build);
  // A browser's modal whose fade is taken away midway never counts as open, and ignores Escape.
  const [still] = useState(useReducedMotion());
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      aria-hidden={covered && Platform.OS === 'web'}
      animationType={still ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, centered && styles.centered]}>
        {children}
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.outside} />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const build = (palette) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: palette.scrim,
  },
  centered: { justifyContent: 'center' },
  outside: { ...StyleSheet.flatten(StyleSheet.absoluteFill), zIndex: -1 },
});
