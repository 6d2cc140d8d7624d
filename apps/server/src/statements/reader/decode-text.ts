import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { isUtf8 } from 'node:buffer';

const SAMPLE_BYTE_COUNT = 4096;
/** In UTF-16, every other byte of ASCII text is NUL. */
const UTF16_ASCII_PATTERN = /(?:[ -~]\0){8}/;
/** The first two bytes of every Khmer consonant in UTF-8. */
const KHMER_UTF8_PREFIX = Buffer.from([0xe1, 0x9e]);

/** Excel's plain "CSV" is Windows-1252. A file that has Khmer is UTF-8, even if a byte is invalid. */
function detectEncoding(bytes: Buffer): string {
  const asciiIndex = bytes.toString('latin1', 0, SAMPLE_BYTE_COUNT).search(UTF16_ASCII_PATTERN);
  if (asciiIndex !== -1) return asciiIndex % 2 === 0 ? 'utf-16le' : 'utf-16be';
  return isUtf8(bytes) || bytes.includes(KHMER_UTF8_PREFIX) ? 'utf-8' : 'windows-1252';
}

/** A byte-order mark takes precedence over the detected encoding. */
export function decodeText(bytes: Buffer): string {
  return legacyHookDecode(bytes, detectEncoding(bytes));
}
