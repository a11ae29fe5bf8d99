export type GgufErrorCode =
  | 'notGguf'
  | 'unsupportedVersion'
  | 'unsupportedQuantisation'
  | 'splitFile'
  | 'truncated'
  | 'malformed'
  | 'noChatTemplate';

/** The content of a file is not a usable chat model. */
export class GgufError extends Error {
  readonly code: GgufErrorCode;

  constructor(code: GgufErrorCode, message: string) {
    super(message);
    this.name = 'GgufError';
    this.code = code;
  }
}
