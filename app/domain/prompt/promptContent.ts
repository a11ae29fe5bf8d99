import type {Message, SearchResult} from '../conversation';
import {detectLanguage, type Language} from '../language';
import {INSTRUCTIONS} from './instructions';

export function formatSystemMessage(language: Language, summary: string | null): string {
  const {system, summaryHeading} = INSTRUCTIONS[language];
  return summary === null ? system : `${system}\n\n${summaryHeading}\n${summary}`;
}

/** The text of a message as the model sees it: a rewrite request gains its instruction. */
export function formatMessageContent(message: Message, fallbackLanguage: Language): string {
  if (message.role !== 'user' || message.rewriteAction === null) {
    return message.content;
  }
  const language = detectLanguage(message.content, fallbackLanguage);
  return `${INSTRUCTIONS[language].rewrite[message.rewriteAction]}\n\n${message.content}`;
}

/** The text that follows the newest user message. Empty without results. */
export function formatSearchResults(results: SearchResult[], language: Language): string {
  const lines = results.map(({title, snippet}, index) => `${index + 1}. ${title}: ${snippet}`);
  return lines.length === 0
    ? ''
    : `\n\n${INSTRUCTIONS[language].searchHeading}\n${lines.join('\n')}`;
}
