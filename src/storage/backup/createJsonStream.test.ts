import {Tokenizer} from '@streamparser/json';
import fc from 'fast-check';

import {createJsonStream} from './createJsonStream';

function parseInChunks(text, chunkByteCount) {
  let root;
  const stream = createJsonStream(['$'], ({value}) => {
    root = value;
  });
  const bytes = Buffer.from(text);
  for (let offset = 0; offset < bytes.length; offset += chunkByteCount) {
    stream.writeChunk(
      bytes.toString('base64', offset, offset + chunkByteCount),
    );
  }
  return root;
}

test('equals JSON.parse for any chunk size', () => {
  const text = fc
    .array(
      fc.oneof(fc.base64String(), fc.fullUnicodeString(), fc.asciiString()),
    )
    .map(parts => parts.join(''));
  const values = fc.array(fc.oneof(text, fc.jsonValue()));
  fc.assert(
    fc.property(
      values,
      fc.integer({min: 1, max: 9}),
      (value, chunkByteCount) => {
        const json = JSON.stringify(value);

        expect(parseInChunks(json, chunkByteCount)).toEqual(JSON.parse(json));
      },
    ),
    {seed: 1, numRuns: 200},
  );
});

test('passes only the first and last chunk of a base64 string to the tokenizer', () => {
  const writeSpy = jest.spyOn(Tokenizer.prototype, 'write');

  parseInChunks(JSON.stringify(['aB+/'.repeat(1000)]), 100);

  expect(writeSpy).toHaveBeenCalledTimes(2);
});

test('throws on a control character inside a long string', () => {
  const base64 = 'A'.repeat(500);

  expect(() => parseInChunks(`["${base64}\0${base64}"]`, 100)).toThrow(
    'Unexpected',
  );
});

test('keeps U+FEFF inside a string', () => {
  expect(parseInChunks('["a\ufeffb"]', 100)).toEqual(['a\ufeffb']);
});
