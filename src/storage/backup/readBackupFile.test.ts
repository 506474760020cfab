import {randomBytes} from 'node:crypto';

import {openBackupAtom} from '@/atoms/backups';
import {createAppStore} from '@/atoms/createAppStore';
import {buildBackup} from '@/domain/backup/buildBackup';

import {createSequentialId, TIMESTAMP} from '../../../test/builders';
import {createFakeServices} from '../../../test/fakes/createFakeServices';
import {buildFullDatabase} from '../../../test/storage/buildFullDatabase';
import {
  createTransferOptions,
  DOCUMENT_PATH,
  offerDocument,
} from '../../../test/storage/device';
import {listScreenshotFiles} from '../screenshotFiles';

const DATABASE = buildFullDatabase();
/** Spans several read chunks, and ends with padding. */
const IMAGE = randomBytes(400_000).toString('base64');

function buildImageElement(overrides = {}) {
  return {
    id: createSequentialId(),
    locationId: DATABASE.locations[0].id,
    mime: 'image/png',
    base64: IMAGE,
    ...overrides,
  };
}

const DOCUMENT = {
  ...buildBackup(DATABASE, null, TIMESTAMP),
  screenshots: [buildImageElement(), buildImageElement()],
};
const TEXT = JSON.stringify(DOCUMENT);

let services;

function formatDocument(overrides) {
  return JSON.stringify({...DOCUMENT, ...overrides});
}

function formatWithImage(overrides) {
  return formatDocument({screenshots: [buildImageElement(overrides)]});
}

function formatWithReversedKeys(document) {
  return JSON.stringify(document, (_key, value) =>
    value?.constructor === Object
      ? Object.fromEntries(Object.entries(value).reverse())
      : value,
  );
}

async function readBackup(text, options = createTransferOptions()) {
  await offerDocument(services, text);
  return createAppStore(services).set(openBackupAtom, DOCUMENT_PATH, options);
}

beforeEach(() => {
  services = createFakeServices();
});

test.each([
  ['compact JSON', TEXT],
  [
    'indentation and a final line break',
    `${JSON.stringify(DOCUMENT, null, 4)}\r\n`,
  ],
  ['keys in reverse order', formatWithReversedKeys(DOCUMENT)],
  ['a byte order mark', `\ufeff${TEXT}`],
  ['escaped slashes', TEXT.replaceAll('/', '\\/')],
  ['an unknown first key', JSON.stringify({generator: 'script', ...DOCUMENT})],
  [
    'base64 with line breaks',
    formatWithImage({base64: IMAGE.replace(/.{76}/g, '$&\n')}),
  ],
  [
    'base64 without padding',
    formatWithImage({base64: IMAGE.replaceAll('=', '')}),
  ],
])('reads a backup with %s', async (_description, text) => {
  const {locations, screenshots} = await readBackup(text);

  expect(locations).toEqual(DATABASE.locations);
  expect(
    await services.fileSystem.readBase64(
      `/documents/${screenshots[0].filePath}`,
    ),
  ).toBe(IMAGE);
});

test('gives a screenshot without metadata an unknown size and the date of the backup', async () => {
  const {screenshots} = await readBackup(TEXT);

  expect(screenshots[0]).toMatchObject({
    width: 0,
    height: 0,
    createdAt: TIMESTAMP,
  });
});

test('builds no file name from the content', async () => {
  const {
    screenshots: [screenshot],
  } = await readBackup(
    formatWithImage({filePath: '../mmkv/wayblock', mime: 'image/jpg'}),
  );

  expect(screenshot.filePath).toMatch(/^screenshots\/[\da-f-]{36}\.jpg$/);
  expect(screenshot.filePath).not.toContain(screenshot.id);
});

test('writes an image to its file before it reads the next', async () => {
  const writeSpy = jest.spyOn(services.fileSystem, 'writeBase64');
  const readSpy = jest.spyOn(services.fileSystem, 'readBase64');

  await readBackup(TEXT);

  expect(writeSpy.mock.invocationCallOrder.at(-2)).toBeLessThan(
    readSpy.mock.invocationCallOrder.at(-3),
  );
});

describe.each([
  ['an empty file', 'foreignFile', ''],
  ['a CSV file', 'foreignFile', 'name,x,z\nHome,1,2'],
  ['a JSON array', 'foreignFile', '[{"name":"Home"}]'],
  ['another JSON object', 'foreignFile', '{"version":7}'],
  ['a newer version', 'newerVersion', formatDocument({version: 2})],
  [
    'a newer version stated last',
    'newerVersion',
    formatWithReversedKeys({...DOCUMENT, version: 2, screenshots: [7]}),
  ],
  ['a file that ends in its header', 'truncated', TEXT.slice(0, 15)],
  ['a file that ends in an image', 'truncated', TEXT.slice(0, -1000)],
  ['a file without its last byte', 'truncated', TEXT.slice(0, -1)],
  ['a syntax error', 'invalidJson', TEXT.replace('"tags":', '"tags";')],
  ['text after the document', 'invalidJson', `${TEXT}{}`],
  ['invalid base64', 'invalidValue', formatWithImage({base64: 'AA*A'})],
  [
    'an unsupported image type',
    'invalidValue',
    formatWithImage({mime: 'text/html'}),
  ],
  [
    'a screenshot without base64',
    'invalidValue',
    formatWithImage({base64: undefined}),
  ],
  ['a null screenshot', 'invalidValue', formatDocument({screenshots: [null]})],
  ['a missing tag', 'invalidReference', formatDocument({tags: []})],
])('%s', (_description, kind, text) => {
  test(`is refused as ${kind}`, async () => {
    await expect(readBackup(text)).rejects.toMatchObject({failure: {kind}});
  });

  test('leaves no image', async () => {
    await expect(readBackup(text)).rejects.toThrow();

    expect(await listScreenshotFiles(services.fileSystem)).toEqual([]);
  });
});

test('refuses a newer version within the first chunk', async () => {
  const options = createTransferOptions();

  await expect(
    readBackup(formatDocument({version: 2}), options),
  ).rejects.toThrow('newerVersion');
  expect(options.onProgress).not.toHaveBeenCalled();
});

test('checks the free space before reading', async () => {
  services.fileSystem.getFreeByteCount = async () => 500_000;
  const options = createTransferOptions();

  await expect(readBackup(TEXT, options)).rejects.toThrow('insufficientSpace');
  expect(options.onProgress).not.toHaveBeenCalled();
});

test('leaves no image when it is aborted', async () => {
  const controller = new AbortController();
  const options = {
    signal: controller.signal,
    onProgress: fraction => fraction > 0.7 && controller.abort(),
  };

  await expect(readBackup(TEXT, options)).rejects.toThrow('aborted');
  expect(await listScreenshotFiles(services.fileSystem)).toEqual([]);
});
