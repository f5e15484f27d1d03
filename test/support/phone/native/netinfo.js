import { NativeModules } from 'react-native';
import { currentConnection } from '../network';

Object.assign(NativeModules.RNCNetInfo, {
  configure() {},
  addListener() {},
  removeListeners() {},
  getCurrentState: async () => currentConnection(),
});
