import type {Language} from '../../../app/domain/language';
import {INSTRUCTIONS} from '../../../app/domain/prompt/instructions';
import {collapseWhitespace} from '../../../app/domain/text';
import type {CompletionRequest} from '../../../app/services/inferenceEngine';
import {tokenizeText} from '../../../test/fakes/fakeTokenizer';

const MAX_QUOTED_WORD_COUNT = 14;
const INTRODUCTIONS = {
  da: ['Brugeren begyndte med', 'Derefter kom', 'Samtalen fortsatte med'],
  en: ['The user began with', 'Then came', 'The chat went on with'],
};

function quoteOpening(text: string): string {
  const words = collapseWhitespace(text).split(' ');
  const ellipsis = words.length > MAX_QUOTED_WORD_COUNT ? '…' : '';
  return `“${words.slice(0, MAX_QUOTED_WORD_COUNT).join(' ').replace(/[.,]$/, '')}${ellipsis}”`;
}

/** Extends the previous summary with the openings of as many user messages as maxNewTokens holds. */
export function summariseHistory(
  {prompt, maxNewTokens}: CompletionRequest,
  language: Language,
): string {
  const [systemMessage, ...history] = prompt.messages.slice(0, -1);
  const [firstIntroduction, ...laterIntroductions] = INTRODUCTIONS[language];
  const quotes = history
    .filter(({role}) => role === 'user')
    .map(({content}) => quoteOpening(content));

  let summary =
    systemMessage?.content.split(INSTRUCTIONS[language].summaryHeading)[1]?.trim() ?? '';
  for (const [index, quote] of [...new Set(quotes)].entries()) {
    if (summary === '') {
      summary = `${firstIntroduction} ${quote}.`;
      continue;
    }
    const extendedSummary = `${summary} ${laterIntroductions[index % laterIntroductions.length]} ${quote}.`;
    if (tokenizeText(extendedSummary).length < maxNewTokens) {
      summary = extendedSummary;
    }
  }
  return summary;
}
