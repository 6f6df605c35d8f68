import { View } from 'react-native';

// A browser keeps the focused field above its keyboard by itself.

export const KeyboardProvider = ({ children }) => children;

export const KeyboardAvoidingView = ({ style, children }) => <View style={style}>{children}</View>;
