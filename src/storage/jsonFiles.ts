import {toBase64} from '@exodus/bytes/base64.js';
import {utf8fromStringLoose} from '@exodus/bytes/utf8.js';

import type {FileSystem} from '@/services/FileSystem';

/** Small enough to serialize and encode within one frame. */
const RECORDS_PER_CHUNK = 200;

function* serializeArray(records: unknown[]): Generator<string> {
  yield '[';
  for (let index = 0; index < records.length; index += RECORDS_PER_CHUNK) {
    const json = JSON.stringify(
      records.slice(index, index + RECORDS_PER_CHUNK),
    );
    yield (index === 0 ? '' : ',') + json.slice(1, -1);
  }
  yield ']';
}

/** Yields the JSON of `object` in chunks, without the enclosing braces. */
export function* serializeMembers(object: object): Generator<string> {
  const members = Object.entries(object).filter(
    ([, value]) => value !== undefined,
  );
  for (const [index, [key, value]] of members.entries()) {
    yield `${index === 0 ? '' : ','}${JSON.stringify(key)}:`;
    yield* Array.isArray(value)
      ? serializeArray(value)
      : [JSON.stringify(value)];
  }
}

export function appendText(
  fileSystem: FileSystem,
  path: string,
  text: string,
): Promise<void> {
  return fileSystem.appendBase64(path, toBase64(utf8fromStringLoose(text)));
}
