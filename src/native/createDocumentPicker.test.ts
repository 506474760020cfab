import {
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import {randomUUID} from 'node:crypto';

import {createDocumentPicker} from './createDocumentPicker';
import {fileSystem} from './fileSystem';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../test/fakes/reactNativeFs'),
);
jest.mock('react-native', () => ({Platform: {OS: 'android'}}));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  saveDocuments: jest.fn(),
  isErrorWithCode: error => 'code' in error,
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  types: {
    csv: ['text/csv', 'text/comma-separated-values'],
    json: 'application/json',
    plainText: 'text/plain',
  },
}));

const CONTENT_URI = 'content://downloads/document/17';
const CANCELLATION = {code: 'OPERATION_CANCELED', message: 'user canceled'};

async function createLocalCopy({files: [{uri, fileName}]}) {
  const directory = `${fileSystem.cacheDirectory}/${randomUUID()}`;
  await fileSystem.createDirectory(directory);
  await fileSystem.writeBase64(`${directory}/${fileName}`, btoa('name,x,z'));
  return [
    {
      status: 'success',
      sourceUri: uri,
      localUri: `file://${directory}/${fileName}`,
    },
  ];
}

describe('pickDocument', () => {
  beforeEach(() => {
    pick.mockResolvedValue([
      {uri: CONTENT_URI, name: 'coords.csv', type: null, size: null},
    ]);
    keepLocalCopy.mockImplementation(createLocalCopy);
  });

  test('describes the local copy when the provider reports no size', async () => {
    expect(await createDocumentPicker().pickDocument()).toEqual({
      filePath: expect.stringMatching(/^\/.*\/document$/),
      fileName: 'coords.csv',
      byteCount: 8,
    });
  });

  test('accepts the generic type that Android providers report', async () => {
    await createDocumentPicker().pickDocument();

    expect(pick).toHaveBeenLastCalledWith({
      type: expect.arrayContaining(['text/csv', 'application/octet-stream']),
    });
  });

  test('keeps only the latest copy', async () => {
    const documentPicker = createDocumentPicker();

    const first = await documentPicker.pickDocument();
    const second = await documentPicker.pickDocument();

    expect(await fileSystem.hasFile(first.filePath)).toBe(false);
    expect(await fileSystem.hasFile(second.filePath)).toBe(true);
  });

  test('resolves to null when cancelled', async () => {
    pick.mockRejectedValue(CANCELLATION);

    expect(await createDocumentPicker().pickDocument()).toBeNull();
  });

  test('rejects when the picker fails', async () => {
    const error = {code: 'UNABLE_TO_OPEN_FILE_TYPE', message: 'No activity'};
    pick.mockRejectedValue(error);

    await expect(createDocumentPicker().pickDocument()).rejects.toBe(error);
  });

  test('rejects when the copy resolves with an error', async () => {
    keepLocalCopy.mockResolvedValue([
      {status: 'error', sourceUri: CONTENT_URI, copyError: 'ENOSPC'},
    ]);

    await expect(createDocumentPicker().pickDocument()).rejects.toThrow(
      'ENOSPC',
    );
  });
});

describe('saveDocument', () => {
  function saveBackup() {
    return createDocumentPicker().saveDocument('/cache/my backup.json');
  }

  beforeEach(() => {
    saveDocuments.mockResolvedValue([
      {uri: CONTENT_URI, name: null, error: null},
    ]);
  });

  test('offers a copy of the file under its own name', async () => {
    await saveBackup();

    expect(saveDocuments).toHaveBeenLastCalledWith({
      sourceUris: ['file:///cache/my%20backup.json'],
      fileName: 'my backup.json',
      mimeType: 'application/json',
      copy: true,
    });
  });

  test('resolves to true once the file is written', async () => {
    expect(await saveBackup()).toBe(true);
  });

  test('resolves to false when cancelled', async () => {
    saveDocuments.mockRejectedValue(CANCELLATION);

    expect(await saveBackup()).toBe(false);
  });

  test('rejects when the write resolves with an error', async () => {
    saveDocuments.mockResolvedValue([
      {uri: CONTENT_URI, name: null, error: 'No output stream'},
    ]);

    await expect(saveBackup()).rejects.toThrow('No output stream');
  });
});
