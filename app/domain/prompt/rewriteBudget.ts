import type {RewriteAction} from '../conversation';

/** The result's tokens for each token of the text. Danish needs more tokens than English. */
const OUTPUT_RATIOS: Record<RewriteAction, number> = {
  correct: 1.15,
  shorten: 1,
  formalise: 1.4,
  simplify: 1.25,
  translate: 1.5,
};
const OUTPUT_MARGIN = 32;

/** The largest text for which both it and its rewrite fit in availableTokenCount. */
export function computeMaxRewriteInput(action: RewriteAction, availableTokenCount: number): number {
  return Math.floor((availableTokenCount - OUTPUT_MARGIN) / (1 + OUTPUT_RATIOS[action]));
}

/** Twice the expected result, so that only a model that repeats itself reaches the limit. */
export function computeMaxRewriteOutput(action: RewriteAction, textTokenCount: number): number {
  return 2 * (Math.ceil(textTokenCount * OUTPUT_RATIOS[action]) + OUTPUT_MARGIN);
}
