export { BackupScreen } from './BackupScreen';
export { DataSettings } from './DataSettings';
export { PrivacyScreen } from './PrivacyScreen';
export { SyncScreen } from './SyncScreen';
