import serif from '@expo-google-fonts/dm-serif-display/400Regular/DMSerifDisplay_400Regular.ttf';
import Ionicons from '@expo/vector-icons/Ionicons';
import { SERIF } from './tokens';

// Imported by path: each package's index would bundle every face that it has.
export const fonts = { [SERIF]: serif, ...Ionicons.font };
