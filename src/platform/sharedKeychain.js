/** Only iOS has a keychain that reaches the user's other devices. */
export const sharedKeychain = null;
