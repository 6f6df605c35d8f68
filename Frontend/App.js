import { SafeAreaProvider } from 'react-native-safe-area-context';
import GestureRoot from './components/GestureRoot';
import { KeyboardProvider } from './components/keyboard';
import AppRoot from './Navigation/AppRoot';
import { SessionProvider } from './Src/Hooks/useSession';
import { PaletteProvider } from './Src/Theme';

export default function App() {
  return (
    <GestureRoot>
      <SafeAreaProvider>
        <KeyboardProvider>
          <PaletteProvider>
            <SessionProvider>
              <AppRoot />
            </SessionProvider>
          </PaletteProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
