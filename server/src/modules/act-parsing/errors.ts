import type { LocalizedText } from '../../lib/language.js';

export type ActParseErrorCode =
  | 'empty_file'
  | 'file_too_large'
  | 'too_many_pages'
  | 'too_many_sections'
  | 'unsupported_format'
  | 'invalid_encoding'
  | 'encrypted_pdf'
  | 'damaged_pdf'
  | 'scanned_pdf'
  | 'corrupt_text_layer'
  | 'malformed_file'
  | 'missing_columns'
  | 'not_an_act'
  | 'parse_timeout'
  | 'parse_out_of_memory'
  | 'parser_busy';

/** A refusal of the input, with a message for the editor that names the cause. */
export class ActParseError extends Error {
  override readonly name = 'ActParseError';

  constructor(
    readonly code: ActParseErrorCode,
    readonly localizedMessage: LocalizedText,
    options?: ErrorOptions,
  ) {
    super(localizedMessage.en, options);
  }
}
