const { getDefaultConfig } = require('expo/metro-config');
const { readFileSync } = require('node:fs');
const path = require('node:path');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('woff2');
// Metro's cache does not notice a change to a Babel plugin of our own. It also keeps the reader's DOM component
// by its absolute path, so two checkouts cannot share it.
config.cacheVersion =
  __dirname + readFileSync(path.join(__dirname, 'src/platform/nodeShims/babelPlugin.cjs'), 'utf8');

const WANTS_ONE_PART = /(expo-image.src.ExpoImage\.web\.tsx|stack.lib.module.views.InteractionManager\.js)$/;

function replacementFor(name, importer, platform) {
  // This package maps one file in both `exports` and `browser`, and Metro warns about it on every build.
  if (name === '@exodus/bytes/utf16.js') {
    const folder = path.dirname(require.resolve('@exodus/bytes/encoding.js'));
    return path.join(folder, platform === 'web' ? 'utf16.browser.js' : 'utf16.native.js');
  }
  if (
    platform === 'web' &&
    /^react-native(-web)?($|\/dist\/index)/.test(name) &&
    WANTS_ONE_PART.test(importer)
  ) {
    return path.join(__dirname, 'src/platform/reactNativeParts.web.js');
  }
}

config.resolver.resolveRequest = (context, name, platform) => {
  const filePath = replacementFor(name, context.originModulePath, platform);
  return filePath ? { type: 'sourceFile', filePath } : context.resolveRequest(context, name, platform);
};

module.exports = config;
