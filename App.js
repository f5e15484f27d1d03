import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Navigator } from './src/navigation/Navigator';
import { Startup } from './src/navigation/Startup';

export function App() {
  return (
    <SafeAreaProvider>
      <Startup>
        <Navigator />
      </Startup>
    </SafeAreaProvider>
  );
}
