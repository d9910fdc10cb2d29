// Usage: node .ci/checkProductionBundles.js <directory written by `expo export --source-maps`>
// Fails when the iOS or Android bundle contains a module from dev/, or is larger with its assets than the limit.
const assert = require('node:assert/strict');
const { readdirSync, readFileSync, statSync } = require('node:fs');
const path = require('node:path');

const MAX_BYTE_COUNT = 7_000_000;

/** An index map holds its sources in nested maps. */
function listSources(sourceMap) {
  return sourceMap.sources ?? sourceMap.sections.flatMap((section) => listSources(section.map));
}

/** Returns the bundled modules as paths from the repository root, such as `/src/App.tsx`. */
function listBundledModules(bundleDirectory) {
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName), 'utf8')))
    .flatMap(listSources);
}

function getExportByteCount(exportDirectory, platform) {
  const metadata = JSON.parse(readFileSync(path.join(exportDirectory, 'metadata.json'), 'utf8'));
  const { bundle, assets } = metadata.fileMetadata[platform];
  const filePaths = [bundle, ...assets.map((asset) => asset.path)];
  return filePaths.reduce((sum, filePath) => sum + statSync(path.join(exportDirectory, filePath)).size, 0);
}

const [exportDirectory] = process.argv.slice(2);

for (const platform of ['ios', 'android']) {
  const modulePaths = listBundledModules(path.join(exportDirectory, '_expo/static/js', platform));
  // Without this assertion, a missing map or a new path format would pass the next one unnoticed.
  assert.ok(modulePaths.includes('/src/App.tsx'), `The ${platform} source map does not list /src/App.tsx`);

  const devModulePaths = modulePaths.filter((modulePath) => modulePath.startsWith('/dev/'));
  assert.ok(devModulePaths.length === 0, `The ${platform} bundle contains ${devModulePaths.join(', ')}`);

  const byteCount = getExportByteCount(exportDirectory, platform);
  assert.ok(
    byteCount <= MAX_BYTE_COUNT,
    `The ${platform} export has ${byteCount} bytes, more than ${MAX_BYTE_COUNT}`,
  );
  console.log(`${platform}: ${byteCount} bytes, ${modulePaths.length} modules, none from dev/`);
}
