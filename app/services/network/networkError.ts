const MESSAGES = {
  disabled: 'The feature is switched off or not confirmed',
  offline: 'The device has no connection',
  aborted: 'The caller aborted the request',
  timeout: 'The request exceeded timeoutMs',
  tooLarge: 'The response exceeded maxResponseBytes',
  connectionFailed: 'The connection failed',
};

export type NetworkErrorCode = keyof typeof MESSAGES;

/** Has no cause, because an axios error holds the request's headers, query and body. */
export class NetworkError extends Error {
  readonly code: NetworkErrorCode;

  constructor(code: NetworkErrorCode) {
    super(MESSAGES[code]);
    this.name = 'NetworkError';
    this.code = code;
  }
}
