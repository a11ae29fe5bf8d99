import {REWRITE_ACTIONS} from '../../../app/domain/conversation';
import {detectLanguage, type Language} from '../../../app/domain/language';
import {INSTRUCTIONS} from '../../../app/domain/prompt/instructions';
import type {CompletionRequest} from '../../../app/services/inferenceEngine';
import {DANISH_SCRIPT} from './danishScript';
import {ENGLISH_SCRIPT} from './englishScript';
import {rewriteText} from './rewriteText';
import {summariseHistory} from './summariseHistory';

const SCRIPTS = {da: DANISH_SCRIPT, en: ENGLISH_SCRIPT};
const SEARCH_INTRODUCTIONS = {
  da: 'Det her fandt jeg på nettet:',
  en: 'Here is what I found on the web:',
};

function describeSearchResults(resultsText: string, language: Language): string {
  const lines = resultsText.split('\n').filter(line => line.trim() !== '');
  const items = lines.map(line => line.replace(/^\W*\d*\W*(.+?): /, '- **$1:** '));
  return `${SEARCH_INTRODUCTIONS[language]}\n\n${items.join('\n')}`;
}

/** Recognises the kind of request by its instruction, and returns the alternative replies. */
export function findReplies(request: CompletionRequest): string[] {
  const {messages} = request.prompt;
  const language = detectLanguage(messages[0]?.content.split('\n')[0] ?? '', 'en');
  const instructions = INSTRUCTIONS[language];
  const text = messages.at(-1)?.content ?? '';

  if (text.includes(instructions.summarise)) {
    return [summariseHistory(request, language)];
  }
  const action = REWRITE_ACTIONS.find(name => text.startsWith(instructions.rewrite[name]));
  if (action) {
    return [rewriteText(text.slice(instructions.rewrite[action].length).trim(), action, language)];
  }
  const resultsText = text.split(instructions.searchHeading)[1];
  if (resultsText) {
    return [describeSearchResults(resultsText, language)];
  }
  const script = SCRIPTS[detectLanguage(text, language)];
  const topic = script.topics.find(({pattern}) => pattern.test(text));
  const isFollowUp = messages.some(({role}) => role === 'assistant');
  return topic?.replies ?? (isFollowUp ? script.followUpReplies : script.openingReplies);
}
