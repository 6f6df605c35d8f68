import * as Haptics from 'expo-haptics';
import { useId } from 'react';
import { Platform, Pressable } from 'react-native';

const onWeb = Platform.OS === 'web';

let lastPressed = null;

/** The base of everything that can be pressed: a role, a pressed state and optional haptics. */
export default function Tap({ role = 'button', haptic, disabled, onPress, style, ...rest }) {
  const id = useId();
  const press = (event) => {
    // The second half of a double tap must not press what the first half brought under the finger.
    if (event?.detail > 1 && lastPressed !== id) return;
    lastPressed = id;
    if (haptic && !onWeb) Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(() => {});
    onPress?.(event);
  };
  // react-native-web answers the space bar on buttons only.
  const pressOnSpace = (event) => {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    press(event);
  };
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={press}
      onKeyDown={onWeb && role !== 'button' ? pressOnSpace : undefined}
      style={({ pressed }) => [style, pressed && { opacity: 0.65 }]}
      {...rest}
    />
  );
}
