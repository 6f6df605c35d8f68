import { Text } from 'react-native';
import { typeScale, usePalette } from '../Src/Theme';

/** `variant` is a key of the type scale and `color` a key of the palette. */
export default function AppText({ variant = 'body', color = 'text', center, style, ...rest }) {
  const palette = usePalette();
  const look = { color: palette[color], flexShrink: 1, textAlign: center ? 'center' : undefined };
  const level = rest.role === 'heading' ? (['title', 'bar'].includes(variant) ? 1 : 2) : undefined;
  return (
    <Text
      aria-level={level}
      maxFontSizeMultiplier={2}
      style={[typeScale[variant], look, style]}
      {...rest}
    />
  );
}
