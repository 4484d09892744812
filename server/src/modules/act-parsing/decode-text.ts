import { ActParseError } from './errors.js';
import { errorMessages } from './messages.js';

const CODE_FENCE = /^\s*```\w*\n(.*)\n```\s*$/s;

/** Decodes UTF-8, with line feeds only and without a byte-order mark or an enclosing code fence. */
export function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true })
      .decode(bytes)
      .replace(/\r\n?/g, '\n')
      .replace(CODE_FENCE, '\n$1');
  } catch (cause) {
    throw new ActParseError('invalid_encoding', errorMessages.invalidEncoding, { cause });
  }
}
