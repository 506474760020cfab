// Usage: node .ci/checkBundle.js android|ios
// Builds the release bundle, checks its module list and compiles it to Hermes bytecode.
const assert = require('node:assert/strict');
const {execFileSync} = require('node:child_process');
const {mkdirSync, readFileSync, statSync} = require('node:fs');
const path = require('node:path');

const licenses = require('../src/assets/licenses.json');

const PACKAGE_NAME_PATTERN = /.*node_modules\/((?:@[^/]+\/)?[^/]+)/;
const DEVELOPMENT_PREFIXES = ['dev/', 'test/', 'e2e/', 'bench/'];
const FORBIDDEN_PREFIXES = {
  android: [
    ...DEVELOPMENT_PREFIXES,
    'src/native/specs/NativeVisionTextDetector',
  ],
  ios: [
    ...DEVELOPMENT_PREFIXES,
    'node_modules/react-native-vision-camera-ocr-plus/',
  ],
};
const HERMESC_PATH = require.resolve(
  `hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`,
);

const platform = process.argv[2];
assert(
  platform in FORBIDDEN_PREFIXES,
  `platform must be android or ios, received ${platform}`,
);

const outputDirectory = `build/${platform}`;
const bundlePath = `${outputDirectory}/index.bundle`;
const sourceMapPath = `${bundlePath}.map`;
const bytecodePath = `${bundlePath}.hbc`;

function buildBundle() {
  mkdirSync(outputDirectory, {recursive: true});
  const options = [
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false', // As in a Hermes release build.
    '--max-workers=2',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ];
  execFileSync('npx', ['react-native', 'bundle', ...options], {
    stdio: 'inherit',
  });
}

function checkModules() {
  const {sources} = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const modulePaths = sources.map(source => path.relative('.', source));
  assert(
    modulePaths.includes('src/App.tsx'),
    `${sourceMapPath} must list src/App.tsx`,
  );
  const forbiddenPaths = modulePaths.filter(modulePath =>
    FORBIDDEN_PREFIXES[platform].some(prefix => modulePath.startsWith(prefix)),
  );
  assert(
    forbiddenPaths.length === 0,
    `${bundlePath} must not contain ${forbiddenPaths.join(', ')}`,
  );
}

function checkLicenses() {
  const {sources} = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const packageNames = new Set(
    sources.flatMap(source => PACKAGE_NAME_PATTERN.exec(source)?.[1] ?? []),
  );
  licenses.forEach(({name}) => packageNames.delete(name));
  assert(
    packageNames.size === 0,
    `Add ${[...packageNames].join(', ')} to scripts/indirectPackagePaths.ts, then run npm run licenses`,
  );
}

function compileBytecode() {
  execFileSync(
    HERMESC_PATH,
    ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath],
    {stdio: 'inherit'},
  );
}

buildBundle();
checkModules();
checkLicenses();
compileBytecode();
console.log(`${bytecodePath}: ${statSync(bytecodePath).size} bytes`);
