// Builds the release JavaScript of both platforms and checks that it holds no dev or test module.
import { execSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build/bundles';
const DEV_MODULE_PATTERN = /^(dev|test|e2e|server)[\\/]/;

function buildBundle(platform) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.jsbundle`;
  const sourceMapPath = `${bundlePath}.map`;
  execSync(
    `react-native bundle --platform ${platform} --dev false --minify true --entry-file index.js ` +
      `--bundle-output ${bundlePath} --sourcemap-output ${sourceMapPath}`,
    { stdio: 'inherit' },
  );

  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const devModules = sources.filter(source => DEV_MODULE_PATTERN.test(path.relative('.', source)));
  if (devModules.length > 0) {
    throw new Error(`The ${platform} bundle holds dev modules: ${devModules.join(', ')}`);
  }
  console.log(
    `${platform}: ${(statSync(bundlePath).size / 1e6).toFixed(2)} MB, ${sources.length} modules`,
  );
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
buildBundle('android');
buildBundle('ios');
