/** Tracks the latest run of an abortable task. */
export class TaskSlot {
  private controller = new AbortController();
  private completion: Promise<void> = Promise.resolve();

  /** Aborts the previous task without waiting for it. */
  runTask(task: (signal: AbortSignal) => Promise<void>): Promise<void> {
    this.controller.abort();
    this.controller = new AbortController();
    this.completion = task(this.controller.signal);
    return this.completion;
  }

  /** Resolves when the task has ended. Its failure is reported to the caller of runTask. */
  async abortTask(): Promise<void> {
    this.controller.abort();
    await Promise.allSettled([this.completion]);
  }
}
