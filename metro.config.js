const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

config.transformer.babelTransformerPath = require.resolve(
  'react-native-svg-transformer/expo',
);
// SVG files become components; the browser's SQLite is a wasm asset.
config.resolver.assetExts = [
  ...config.resolver.assetExts.filter(extension => extension !== 'svg'),
  'wasm',
];
config.resolver.sourceExts.push('svg');

module.exports = config;
