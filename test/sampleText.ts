import {uniformInt} from 'pure-rand/distribution/uniformInt';
import {xoroshiro128plus} from 'pure-rand/generator/xoroshiro128plus';

const WORDS = `og jeg det en til er som på de med af ikke der var har om vi du skal kan når efter
  havet vinden sommerhus færgen børnene mødet lørdag søndag kaffe cykel strand regn tilbud aftale
  udlejer radiator fødselsdag tale opskrift budget rejse museum bibliotek skriver spørger venter
  kommer tænker finder gerne måske hurtigt tydelig venlig rolig blåbærgrød København Ærø`.split(
  /\s+/,
);

export interface TextGenerator {
  /** Both bounds are inclusive. */
  createInteger(min: number, max: number): number;
  createText(wordCount: number): string;
}

/** Generates repeatable sequences of Danish words. */
export function createTextGenerator(seed: number): TextGenerator {
  const random = xoroshiro128plus(seed);
  const createInteger = (min: number, max: number): number => uniformInt(random, min, max);
  const createWord = (): string | undefined => WORDS[createInteger(0, WORDS.length - 1)];
  return {
    createInteger,
    createText: wordCount => `${Array.from({length: wordCount}, createWord).join(' ')}.`,
  };
}

/** Each text starts with `#index `, so that a test can find it in a prompt. */
export function createHistory(messageCount: number, wordCount: number): string[] {
  const {createText} = createTextGenerator(messageCount);
  return Array.from({length: messageCount}, (_, index) => `#${index} ${createText(wordCount)}`);
}
