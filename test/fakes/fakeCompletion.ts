import {EngineError, type CompletionResult} from '../../app/services/inferenceEngine';
import {Deferred} from './deferred';

type StopReason = CompletionResult['stopReason'];
export type GenerationErrorCode = 'generationFailed' | 'outOfMemory';

/** The generating phase of one completion. Calls after its end have no effect. */
export class FakeCompletion {
  isRunning = true;
  private readonly end = new Deferred<StopReason>();
  private readonly onToken: (text: string) => void;
  private remainingTokenCount: number;

  constructor(tokenLimit: number, onToken: (text: string) => void, signal: AbortSignal) {
    this.remainingTokenCount = tokenLimit;
    this.onToken = onToken;
    signal.addEventListener('abort', () => this.finish('aborted'));
  }

  waitForEnd(): Promise<StopReason> {
    return this.end.promise;
  }

  emitToken(token: string): void {
    if (!this.isRunning) {
      return;
    }
    this.onToken(token);
    this.remainingTokenCount -= 1;
    if (this.remainingTokenCount <= 0) {
      this.finish('length');
    }
  }

  finish(stopReason: StopReason): void {
    this.isRunning = false;
    this.end.resolve(stopReason);
  }

  fail(code: GenerationErrorCode): void {
    this.isRunning = false;
    this.end.reject(new EngineError(code, `Scripted completion failure: ${code}`));
  }
}
