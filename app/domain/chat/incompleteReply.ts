import type {Message} from '../conversation';

export type IncompleteReason = 'stopped' | 'lengthLimit' | 'failed';

/** Null for a reply that is still streaming or ran to its end. */
export function getIncompleteReason({
  status,
  reachedLengthLimit,
}: Message): IncompleteReason | null {
  if (status === 'stopped') {
    return 'stopped';
  }
  if (status === 'error') {
    return 'failed';
  }
  return reachedLengthLimit ? 'lengthLimit' : null;
}

export function hasText({content}: Message): boolean {
  return content.trim() !== '';
}
