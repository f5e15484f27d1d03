// One English voice that says nothing, with Android's limit on the length of an utterance.
jest.mock('expo-speech', () => ({
  maxSpeechInputLength: 4000,
  VoiceQuality: { Default: 'Default', Enhanced: 'Enhanced' },
  getAvailableVoicesAsync: async () => [
    { identifier: 'sample', name: 'Sample voice', language: 'en-GB', quality: 'Default' },
  ],
  speak: jest.fn((text) => {
    if (text.length > 4000) throw new Error('Speech input text is too long');
  }),
  stop: jest.fn(async () => {}),
}));

// A player that plays nothing. `report(status)` stands for the native side's status event.
jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(async () => {}),
  createAudioPlayer: jest.fn(() => {
    const methods =
      'play pause replace seekTo setPlaybackRate setActiveForLockScreen updateLockScreenMetadata clearLockScreenControls remove';
    const player = Object.fromEntries(methods.split(' ').map((name) => [name, jest.fn()]));
    player.addListener = (_, listener) => {
      player.report = listener;
      return { remove: () => (player.report = () => {}) };
    };
    return player;
  }),
}));
