import { DeviceEventEmitter, Linking } from 'react-native';
import { launchLink, shareIntentModule } from '../shareMenu';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  getLinkingURL: () => require('../shareMenu').launchLink(),
}));

globalThis.expo.modules.ExpoShareIntentModule = shareIntentModule;
Linking.getInitialURL = async () => launchLink();
Linking.addEventListener = (event, listener) => DeviceEventEmitter.addListener(event, listener);
