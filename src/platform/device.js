import { reloadAppAsync } from 'expo';
import { Image } from 'expo-image';
import { Platform } from 'react-native';
import { forgetDocuments } from './documents';

const appleName = () => (Platform.isPad ? 'iPad' : 'iPhone');

/** How the user's other devices list this one. */
export const deviceName = Platform.OS === 'ios' ? appleName() : (Platform.constants.Model ?? 'Android');

export const restartApp = () => reloadAppAsync('Everything was erased');

export const clearCaches = () => Promise.all([forgetDocuments(), Image.clearDiskCache()]);
