export interface ContextUsage {
  usedTokenCount: number;
  tokenLimit: number;
  /** Messages with a lower sequence are beyond the context. Null when none is. */
  startSequence: number | null;
  isSummaryOmitted: boolean;
}

const ALMOST_FULL_RATIO = 0.85;

export function isContextAlmostFull({usedTokenCount, tokenLimit}: ContextUsage): boolean {
  return usedTokenCount / tokenLimit >= ALMOST_FULL_RATIO;
}
