import type {Prompt} from '../../app/domain/prompt/prompt';

// Up to four letters with their leading space, or any other single code point.
const TOKEN_PATTERN = / ?\p{L}{1,4}|./gsu;

/** Splits text into about 1.6 tokens for each Danish word. The tokens concatenate to the text. */
export function tokenizeText(text: string): string[] {
  return text.match(TOKEN_PATTERN) ?? [];
}

/** The template adds 5 tokens to each message and 4 to the prompt. */
export function tokenizePrompt({messages, replyPrefix = ''}: Prompt): string[] {
  const messageTokens = messages.flatMap(({role, content}) => [
    ...['<|turn>', role, '\n'],
    ...tokenizeText(content),
    ...['<turn|>', '\n'],
  ]);
  return ['<bos>', ...messageTokens, '<|turn>', 'assistant', '\n', ...tokenizeText(replyPrefix)];
}
