import type {PromptMessage} from './prompt';

export interface CountedText {
  content: string;
  tokenCount: number;
}

export interface Turn extends CountedText {
  role: 'user' | 'assistant';
}

/** The tokens that a model's chat template adds to the content of a prompt. */
export interface TemplateOverhead {
  /** For a system message, one user message and the start of the reply. */
  baseTokenCount: number;
  /** For each further pair of an assistant message and a user message. */
  exchangeTokenCount: number;
}

const SEPARATOR = '\n\n';
/** An upper bound: no tokenizer needs more than one token for each byte. */
const SEPARATOR_TOKEN_COUNT = SEPARATOR.length;

/** The tokens that turn adds to a prompt in which nextTurn follows it. */
export function countTurnTokens(turn: Turn, nextTurn: Turn, overhead: TemplateOverhead): number {
  if (turn.role === nextTurn.role) {
    return turn.tokenCount + SEPARATOR_TOKEN_COUNT;
  }
  return turn.tokenCount + (turn.role === 'user' ? overhead.exchangeTokenCount : 0);
}

/** The size of buildPromptMessages(system, turns), for turns that start and end with the user. */
export function countPromptTokens(
  system: CountedText,
  turns: Turn[],
  overhead: TemplateOverhead,
): number {
  return turns.reduce((total, turn, index) => {
    const nextTurn = turns[index + 1];
    return total + (nextTurn ? countTurnTokens(turn, nextTurn, overhead) : turn.tokenCount);
  }, overhead.baseTokenCount + system.tokenCount);
}

/** Joins adjacent turns of one role, which deletions leave, because templates require alternation. */
export function buildPromptMessages(system: CountedText, turns: Turn[]): PromptMessage[] {
  const messages: PromptMessage[] = [{role: 'system', content: system.content}];
  for (const {role, content} of turns) {
    const lastMessage = messages.at(-1);
    if (lastMessage?.role === role) {
      lastMessage.content += SEPARATOR + content;
    } else {
      messages.push({role, content});
    }
  }
  return messages;
}
