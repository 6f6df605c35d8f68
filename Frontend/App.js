import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { KeyboardProvider } from './components/keyboard';
import AppRoot from './Navigation/AppRoot';
import { SessionProvider } from './Src/Hooks/useSession';
import { PaletteProvider } from './Src/Theme';

export default function App() {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <PaletteProvider>
            <SessionProvider>
              <AppRoot />
            </SessionProvider>
          </PaletteProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
