// Checks that each platform links exactly the dependencies with native code, and iOS no ML Kit.
const assert = require('node:assert/strict');
const {execFileSync} = require('node:child_process');
const {readdirSync, readFileSync} = require('node:fs');

const {dependencies} = require('../package.json');

const ANDROID_ONLY_LIBRARY = 'react-native-vision-camera-ocr-plus';

const config = JSON.parse(execFileSync('npx', ['react-native', 'config']));

function hasNativeCode(libraryName) {
  return readdirSync(`node_modules/${libraryName}`).includes('android');
}

function getLinkedNames(platform) {
  return Object.keys(config.dependencies).filter(
    name => config.dependencies[name].platforms[platform],
  );
}

function checkLinkedNames(platform, expectedNames) {
  assert(config.project[platform], `The ${platform} project was not found`);
  assert.deepEqual(new Set(getLinkedNames(platform)), new Set(expectedNames));
  console.log(`${platform} links ${expectedNames.length} libraries`);
}

function checkNoMlKitPod(libraryName) {
  const {podspecPath} = config.dependencies[libraryName].platforms.ios;
  assert(
    !/MLKit/i.test(readFileSync(podspecPath, 'utf8')),
    `${podspecPath} must not depend on ML Kit`,
  );
}

const nativeNames = Object.keys(dependencies).filter(hasNativeCode);
checkLinkedNames('android', nativeNames);
checkLinkedNames(
  'ios',
  nativeNames.filter(name => name !== ANDROID_ONLY_LIBRARY),
);
getLinkedNames('ios').forEach(checkNoMlKitPod);
