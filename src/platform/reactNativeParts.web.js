// Two libraries import all of react-native-web for one part each. metro.config.cjs hands them this instead.
export { InteractionManager, View } from 'react-native';
