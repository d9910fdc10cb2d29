// Expo's development server calls Promise.withResolvers on each rebuild, and Node.js 20 does not have it.
require('core-js/es/promise/with-resolvers');

const { cpSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const tesseractAssets = require('./browser/tesseractAssets.json');

const REPOSITORY_ROOT = path.resolve(__dirname, '..');

// tesseract.js loads these files by URL. Expo serves public/ in development and includes it in an export.
for (const assetPath of Object.values(tesseractAssets)) {
  cpSync(path.join(REPOSITORY_ROOT, assetPath), path.join(__dirname, 'public', assetPath), {
    recursive: true,
  });
}

const config = getDefaultConfig(__dirname);
config.watchFolders = [REPOSITORY_ROOT];
config.resolver.assetExts.push('wasm');

module.exports = config;
