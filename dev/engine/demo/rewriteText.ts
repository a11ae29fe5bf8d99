import type {RewriteAction} from '../../../app/domain/conversation';
import type {Language} from '../../../app/domain/language';
import {REPLACEMENTS} from './rewriteTables';

const MISSING_COMMA_PATTERNS = {
  da: /(?<=\p{L})(?= (fordi|men|hvis|når|så I|så du|så vi|at jeg|at du|at vi) )/gu,
  en: /(?<=\p{L})(?= (but|which|so I|so we) )/gu,
};
const SENTENCE_START_PATTERN = /(?<=^|\p{L}{3}[.!?] )\p{Ll}/gu;

function replacePhrases(text: string, action: RewriteAction, language: Language): string {
  const replacements = REPLACEMENTS[language][action];
  const phrases = replacements.map(([phrase]) => phrase.toLowerCase());
  const pattern = new RegExp(`(?<!\\p{L})(${phrases.join('|')})(?![\\p{L}'])( ?)`, 'giu');
  return text.replace(pattern, (_match, phrase: string, space: string) => {
    const replacement = replacements[phrases.indexOf(phrase.toLowerCase())]?.[1];
    return replacement ? replacement + space : '';
  });
}

/** Imitates a rewrite with a phrase table, commas, capitals and a final full stop. */
export function rewriteText(text: string, action: RewriteAction, language: Language): string {
  const correctedText = replacePhrases(text, 'correct', language).replace(
    MISSING_COMMA_PATTERNS[language],
    ',',
  );
  return replacePhrases(correctedText, action, language)
    .replace(SENTENCE_START_PATTERN, letter => letter.toUpperCase())
    .replace(/(?<=\p{L})$/u, '.');
}
