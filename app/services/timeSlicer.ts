const SLICE_DURATION_MS = 30;

/**
 * Returns a function for a long loop to await after each step. Once per time slice it waits for the
 * event loop, so that touches and rendering are not held up.
 */
export function createTimeSlicer(): () => Promise<void> {
  let sliceStartedAt = Date.now();
  return async function yieldWhenDue() {
    if (Date.now() - sliceStartedAt >= SLICE_DURATION_MS) {
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      sliceStartedAt = Date.now();
    }
  };
}
