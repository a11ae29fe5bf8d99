import pLimit, {type LimitFunction} from 'p-limit';

/** Runs the file operations of one model in order. Different models run concurrently. */
export class ModelTaskQueue {
  private readonly limits = new Map<string, LimitFunction>();
  private readonly controllers = new Map<string, AbortController>();

  /** Aborts the model's previous task, and starts this one when that has settled. */
  replaceTask(modelId: string, task: (signal: AbortSignal) => Promise<void>): Promise<void> {
    this.abortTask(modelId);
    const controller = new AbortController();
    const runExclusively = this.limits.get(modelId) ?? pLimit(1);
    this.controllers.set(modelId, controller);
    this.limits.set(modelId, runExclusively);
    return runExclusively(task, controller.signal);
  }

  abortTask(modelId: string): void {
    this.controllers.get(modelId)?.abort();
  }
}
