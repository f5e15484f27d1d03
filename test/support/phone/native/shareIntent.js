import { DeviceEventEmitter, Linking } from 'react-native';
import { launchLink, shareIntentModule } from '../shareMenu';

globalThis.expo.modules.ExpoShareIntentModule = shareIntentModule;
globalThis.expo.modules.ExpoLinking = { getLinkingURL: launchLink };
Linking.getInitialURL = async () => launchLink();
Linking.addEventListener = (event, listener) => DeviceEventEmitter.addListener(event, listener);
