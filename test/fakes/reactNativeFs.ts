// @dr.pogodin/react-native-fs over a temporary directory, rejecting where the library does.
import {mkdirSync, rmSync, existsSync} from 'node:fs';
import * as fs from 'node:fs/promises';
import {tmpdir} from 'node:os';

const ROOT_DIRECTORY = `${tmpdir()}/wayblock-test-${process.pid}`;

export const DocumentDirectoryPath = `${ROOT_DIRECTORY}/Documents`;
export const CachesDirectoryPath = `${ROOT_DIRECTORY}/Caches`;
export const TemporaryDirectoryPath = `${ROOT_DIRECTORY}/tmp/`;

beforeEach(() => {
  [DocumentDirectoryPath, CachesDirectoryPath, TemporaryDirectoryPath].forEach(
    directory => mkdirSync(directory, {recursive: true}),
  );
});
afterEach(() => rmSync(ROOT_DIRECTORY, {recursive: true}));

export const {appendFile, readdir, readFile, stat, writeFile} = fs;
export const moveFile = fs.rename;
export const mkdir = jest.fn(async path => mkdirSync(path, {recursive: true}));

async function hasPath(path) {
  return existsSync(path);
}

function deletePath(path) {
  return fs.rm(path, {recursive: true});
}

export function copyFile(sourcePath, destinationPath) {
  return fs.copyFile(sourcePath, destinationPath, fs.constants.COPYFILE_EXCL);
}

async function readRange(path, length, position, encoding) {
  const bytes = await fs.readFile(path);
  return bytes.toString(encoding, position, position + length);
}

export async function getFSInfo() {
  return {totalSpace: 64_000, freeSpace: 1000};
}

export {hasPath as exists, readRange as read, deletePath as unlink};
