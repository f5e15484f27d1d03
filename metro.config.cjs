const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('woff2');

// This package maps one file in both `exports` and `browser`, and Metro warns about it on every build.
config.resolver.resolveRequest = (context, name, platform) => {
  if (name !== '@exodus/bytes/utf16.js') return context.resolveRequest(context, name, platform);
  const folder = path.dirname(require.resolve('@exodus/bytes/encoding.js'));
  return {
    type: 'sourceFile',
    filePath: path.join(folder, `utf16.${platform === 'web' ? 'browser' : 'native'}.js`),
  };
};

module.exports = config;
