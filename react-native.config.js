// Only iOS uses these, and the first would ask Android for biometric permissions.
const iosOnly = { platforms: { android: null } };

export default {
  dependencies: { 'react-native-keychain': iosOnly, '@react-native-documents/picker': iosOnly },
};
