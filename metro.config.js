const { execFileSync } = require('node:child_process');

// Xcode and Gradle start Metro themselves, with no npm script around it, so the engine is bundled here.
execFileSync(process.execPath, ['--import', 'tsx', 'scripts/build-engine.ts'], {
  cwd: __dirname,
  stdio: 'inherit',
});

module.exports = require('./scripts/metro-config')(__dirname);
