import {NetworkError, type NetworkErrorCode} from './networkError';

/** An AbortController that keeps the reason for the abort, which React Native's does not. */
export class RequestController {
  private readonly controller = new AbortController();
  private abortCode: NetworkErrorCode | null = null;

  get signal(): AbortSignal {
    return this.controller.signal;
  }

  abort(code: NetworkErrorCode): void {
    this.abortCode ??= code;
    this.controller.abort();
  }

  /** Throws a NetworkError with the code of the first abort. */
  assertNotAborted(): void {
    if (this.abortCode) {
      throw new NetworkError(this.abortCode);
    }
  }
}
