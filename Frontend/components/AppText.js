import { Platform, Text } from 'react-native';
import { sharedStyle, typeScale, usePalette } from '../Src/Theme';

// Japanese has no spaces, so a centred line would otherwise break in the middle of a word.
const CENTRED = { textAlign: 'center', ...Platform.select({ web: { wordBreak: 'auto-phrase' } }) };

const look = sharedStyle((variant, color, center) => ({
  ...typeScale[variant],
  color,
  flexShrink: 1,
  // Without it, a browser lets one long word push its row off the screen.
  minWidth: 0,
  ...(center && CENTRED),
}));

/** `variant` is a key of the type scale and `color` a key of the palette. */
export default function AppText({ variant = 'body', color = 'text', center, style, ...rest }) {
  const palette = usePalette();
  const level = rest.role === 'heading' ? (['title', 'bar'].includes(variant) ? 1 : 2) : undefined;
  return (
    <Text
      aria-level={level}
      maxFontSizeMultiplier={2}
      style={[look(variant, palette[color], center), style]}
      {...rest}
    />
  );
}
