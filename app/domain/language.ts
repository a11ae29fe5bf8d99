export const LANGUAGES = ['en', 'da'] as const;
export type Language = (typeof LANGUAGES)[number];

// Words that exist in both languages ("i", "at", "for", "to", "men", "have") are in neither set.
const DANISH_WORDS = new Set(
  `og jeg det en et den til er som på de med han hun af ikke der var mig sig har om vi havde nu da
   fra du ud op hvor eller hvad skal selv vil blev kan kunne ind når være noget efter denne dette
   mit min din dit også meget hvis nogle hos blive mange hvordan hvorfor hvem hvilke hvilken
   hvornår skriv giv lav forklar fortæl hej tak ja nej godt mere fordi vores`.split(/\s+/),
);
const ENGLISH_WORDS = new Set(
  `the and of a an in is it you that he she was on are with his they be this from or had by but not
   what were we when your can there which do does how their if will about would could should my me
   our who why where some more please thanks hello hi write make explain tell yes no has been
   because into`.split(/\s+/),
);
const SAMPLE_LENGTH = 2000;

/** Detects the language from function words. Returns fallbackLanguage when the counts are equal. */
export function detectLanguage(text: string, fallbackLanguage: Language): Language {
  const sample = text.slice(0, SAMPLE_LENGTH).toLowerCase();
  const words = sample.match(/[a-zæøåé]+/g) ?? [];
  const danishCount = words.filter(word => DANISH_WORDS.has(word)).length;
  const englishCount = words.filter(word => ENGLISH_WORDS.has(word)).length;
  if (danishCount !== englishCount) {
    return danishCount > englishCount ? 'da' : 'en';
  }
  return /[æøå]/.test(sample) ? 'da' : fallbackLanguage;
}
