import pLimit from 'p-limit';
import type {InferenceEngine} from '../inferenceEngine';

/** Owns the engine, and gives it to one task at a time. */
export class EngineQueue {
  private readonly engine: InferenceEngine;
  private readonly runExclusively = pLimit(1);

  constructor(engine: InferenceEngine) {
    this.engine = engine;
  }

  get isBusy(): boolean {
    return this.runExclusively.activeCount > 0;
  }

  runTask<Result>(task: (engine: InferenceEngine) => Promise<Result>): Promise<Result> {
    return this.runExclusively(task, this.engine);
  }

  /**
   * Resolves to null as soon as signal aborts. A task that has started keeps the engine until it
   * returns; a task that has not is skipped.
   */
  async runAbortableTask<Result>(
    task: (engine: InferenceEngine) => Promise<Result>,
    signal: AbortSignal,
  ): Promise<Result | null> {
    if (signal.aborted) {
      return null;
    }
    return Promise.race([
      new Promise<null>(resolve => signal.addEventListener('abort', () => resolve(null))),
      this.runTask(async engine => (signal.aborted ? null : task(engine))),
    ]);
  }
}
