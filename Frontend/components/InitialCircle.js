import { View } from 'react-native';
import { usePalette } from '../Src/Theme';
import AppText from './AppText';
import Icon from './Icon';

/** A person's first letter. Without a name, as for a deleted account, a silhouette. */
export default function InitialCircle({ name, size = 44 }) {
  const [initial] = name?.trim() ?? '';
  const circle = {
    width: size,
    height: size,
    borderRadius: size / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: usePalette().selected,
  };
  const letter = { fontSize: Math.max(12, size * 0.36), lineHeight: size * 0.6 };
  return (
    <View aria-hidden style={circle}>
      {initial ? (
        <AppText variant="strong" color="link" allowFontScaling={false} style={letter}>
          {initial.toUpperCase()}
        </AppText>
      ) : (
        <Icon name="person" size={size * 0.45} color="link" />
      )}
    </View>
  );
}
