/** Above the length of the longest summary that the model can write. */
export const MAX_SUMMARY_LENGTH = 5000;

export function findSummaryTextError(text: string): 'empty' | 'tooLong' | null {
  if (text.length > MAX_SUMMARY_LENGTH) {
    return 'tooLong';
  }
  return text.trim() === '' ? 'empty' : null;
}
