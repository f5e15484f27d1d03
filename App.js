import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Navigator } from './src/navigation/Navigator';
import { Startup } from './src/navigation/Startup';
import { ThemeProvider } from './src/theme';

export function App() {
  return (
    <SafeAreaProvider>
      <ThemeProvider>
        <Startup>
          <Navigator />
        </Startup>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}
