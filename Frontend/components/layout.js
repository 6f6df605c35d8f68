import { View } from 'react-native';
import { usePalette } from '../Src/Theme';

export function Row({ gap = 8, wrap, between, top, grow, style, ...rest }) {
  const layout = {
    flexDirection: 'row',
    alignItems: top ? 'flex-start' : 'center',
    justifyContent: between ? 'space-between' : 'flex-start',
    flexWrap: wrap ? 'wrap' : 'nowrap',
    gap,
  };
  return <View style={[layout, grow && { flex: 1 }, style]} {...rest} />;
}

export function Column({ gap = 8, grow, style, ...rest }) {
  return <View style={[{ gap }, grow && { flex: 1 }, style]} {...rest} />;
}

export function Rule({ style }) {
  return <View style={[{ height: 1, backgroundColor: usePalette().border }, style]} />;
}
