export type BackupErrorCode =
  'notBackup' | 'wrongEncoding' | 'truncated' | 'damaged' | 'newerVersion' | 'tooLarge';

export class BackupError extends Error {
  readonly code: BackupErrorCode;

  constructor(code: BackupErrorCode, message: string) {
    super(message);
    this.name = 'BackupError';
    this.code = code;
  }
}
