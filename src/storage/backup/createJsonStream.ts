import {fromBase64} from '@exodus/bytes/base64.js';
import {TextDecoder} from '@exodus/bytes/encoding-lite.js';
import {
  type ParsedElementInfo,
  type ParsedTokenInfo,
  Tokenizer,
  TokenParser,
  TokenType,
} from '@streamparser/json';

import {decodeBase64Text} from './base64Text';

// The tokenizer requires the global TextDecoder, which Hermes lacks.
if (!('TextDecoder' in globalThis)) {
  Object.assign(globalThis, {TextDecoder});
}

const NON_BASE64_CHARACTER = /[^A-Za-z0-9+/]/;

/**
 * Parses JSON from consecutive chunks, and calls `onValue` for each value at one of `paths`.
 *
 * The tokenizer visits each byte in JavaScript, which is slow on Hermes. A chunk
 * of base64 characters inside a string cannot change its state, so such a chunk
 * bypasses it and is processed by native functions only.
 */
export function createJsonStream(
  paths: string[],
  onValue: (element: ParsedElementInfo) => void,
) {
  const tokenizer = new Tokenizer({emitPartialTokens: true});
  const tokenParser = new TokenParser({paths});
  let isInsideString = false;
  /** The parts of a string that spans chunks, and how many of its characters the tokenizer has read. */
  let stringParts: string[] = [];
  let tokenizedLength = 0;

  function handleString(token: ParsedTokenInfo, tokenizedText: string) {
    stringParts.push(tokenizedText.slice(tokenizedLength));
    if (token.partial) {
      isInsideString = true;
      tokenizedLength = tokenizedText.length;
      return;
    }
    const value = stringParts.join('');
    stringParts = [];
    tokenizedLength = 0;
    tokenParser.write({...token, value});
  }

  tokenParser.onValue = onValue;
  tokenizer.onToken = token => {
    const spansChunks = token.partial || stringParts.length > 0;
    if (!spansChunks) {
      tokenParser.write(token);
    } else if (token.token === TokenType.STRING) {
      handleString(token, String(token.value));
    }
  };

  return {
    /** Throws on a syntax error. */
    writeChunk(base64: string): void {
      const text = isInsideString ? decodeBase64Text(base64) : null;
      if (text !== null && !NON_BASE64_CHARACTER.test(text)) {
        stringParts.push(text);
        return;
      }
      isInsideString = false;
      tokenizer.write(fromBase64(base64));
    },
  };
}
