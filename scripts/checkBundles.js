// Exports the Android and iOS release bundles into build/bundles and checks their content and size.
const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const {test} = require('node:test');

const {runExpoTool} = require('./runExpoTool');

const PROJECT_ROOT = path.join(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'build/bundles');
const PLATFORMS = ['android', 'ios'];
const BYTES_PER_MB = 1_000_000;
const MAX_BYTECODE_MB = 6;
const MAX_ASSETS_MB = 3;
const TOOLING_PATH_PATTERN = /^\/(dev|test|e2e|bench|scripts)\//;

const platformArguments = PLATFORMS.flatMap(platform => ['--platform', platform]);
runExpoTool(
  'cli',
  ['export', ...platformArguments, '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
  PROJECT_ROOT,
);

function readJson(relativePath) {
  return JSON.parse(fs.readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

function getTotalSizeMb(relativePaths) {
  const sizes = [...new Set(relativePaths)].map(
    relativePath => fs.statSync(path.join(OUTPUT_DIRECTORY, relativePath)).size,
  );
  return sizes.reduce((total, size) => total + size, 0) / BYTES_PER_MB;
}

for (const platform of PLATFORMS) {
  const {bundle: bundlePath, assets} = readJson('metadata.json').fileMetadata[platform];
  const modulePaths = readJson(`${bundlePath}.map`).sources;
  const bytecodeMb = getTotalSizeMb([bundlePath]);
  const assetsMb = getTotalSizeMb(assets.map(asset => asset.path));

  // The next two checks rely on source map paths that start at the project root.
  test(`${platform}: the source map lists the phone entry as /index.js`, () => {
    assert.ok(modulePaths.includes('/index.js'));
  });

  test(`${platform}: the bundle contains no development or test module`, () => {
    const toolingPaths = modulePaths.filter(modulePath => TOOLING_PATH_PATTERN.test(modulePath));
    assert.deepEqual(toolingPaths, []);
  });

  // three.cjs calls process.emitWarning, which React Native lacks, and crashes the app at launch.
  test(`${platform}: the bundle contains no three.cjs`, () => {
    const commonJsPaths = modulePaths.filter(modulePath => modulePath.endsWith('/three.cjs'));
    assert.deepEqual(commonJsPaths, []);
  });

  test(`${platform}: bytecode is ${bytecodeMb.toFixed(2)} MB, at most ${MAX_BYTECODE_MB} MB`, () => {
    assert.equal(path.extname(bundlePath), '.hbc');
    assert.ok(bytecodeMb <= MAX_BYTECODE_MB);
  });

  test(`${platform}: assets are ${assetsMb.toFixed(2)} MB, at most ${MAX_ASSETS_MB} MB`, () => {
    assert.ok(assetsMb <= MAX_ASSETS_MB);
  });
}
