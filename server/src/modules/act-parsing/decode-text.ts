import { ActParseError } from './errors.js';
import { errorMessages } from './messages.js';

/** Decodes UTF-8 without its byte-order mark, with line feeds as the only line ending. */
export function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes).replace(/\r\n?/g, '\n');
  } catch (cause) {
    throw new ActParseError('invalid_encoding', errorMessages.invalidEncoding, { cause });
  }
}
