import { useWindowDimensions } from 'react-native';
import { size } from '../Theme/tokens';

export const useIsWide = () => useWindowDimensions().width >= size.sidebarFrom;
