const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

config.transformer.babelTransformerPath = require.resolve(
  'react-native-svg-transformer/expo',
);
// SVG files become components; the browser's SQLite and fonts are assets.
config.resolver.assetExts = [
  ...config.resolver.assetExts.filter(extension => extension !== 'svg'),
  'wasm',
  'woff2',
];
config.resolver.sourceExts.push('svg');

module.exports = config;
