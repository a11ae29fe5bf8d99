import {countTurnTokens, type TemplateOverhead, type Turn} from '../prompt/turns';

/** Opens a pass that starts with a reply, because templates require a user message first. */
export const CONTINUATION_TURN: Turn = {role: 'user', content: '...', tokenCount: 4};

/** The number of leading turns that fit in tokenLimit when requestTurn follows them. */
export function countFittingTurns(
  turns: Turn[],
  requestTurn: Turn,
  overhead: TemplateOverhead,
  tokenLimit: number,
): number {
  let tokenCount = 0;
  for (const [index, turn] of turns.entries()) {
    if (tokenCount + countTurnTokens(turn, requestTurn, overhead) > tokenLimit) {
      return index;
    }
    tokenCount += countTurnTokens(turn, turns[index + 1] ?? requestTurn, overhead);
  }
  return turns.length;
}

/** Splits near the fraction: after a space where there is one, and never inside a surrogate pair. */
export function splitText(text: string, fraction: number): [string, string] {
  const characters = [...text];
  const targetIndex = Math.max(1, Math.floor(characters.length * fraction));
  const wordStartIndex = characters.lastIndexOf(' ', targetIndex - 1) + 1;
  const index = wordStartIndex > targetIndex / 2 ? wordStartIndex : targetIndex;
  return [characters.slice(0, index).join(''), characters.slice(index).join('')];
}

/** Removes the sentence that the token limit cut off, unless it is more than half of the text. */
export function removeIncompleteSentence(text: string): string {
  const completeText = /^[^]*(?:[.!?](?=\s|$)|\n)/.exec(text)?.[0] ?? '';
  return completeText.length >= text.length / 2 ? completeText : text;
}
