// One user-perceived character: a flag, or a base with its marks, modifiers and joined parts.
// Hermes has no Intl.Segmenter.
const EXTENDERS = '[\\p{M}\\u{1f3fb}-\\u{1f3ff}\\u{e0020}-\\u{e007f}]*';
const FLAG = '[\\u{1f1e6}-\\u{1f1ff}]{2}';
export const CHARACTER = `(?:${FLAG}|[^]${EXTENDERS}(?:\\u200d[^]${EXTENDERS})*)`;

/** Keeps the first maxCharacterCount characters, and never splits an emoji or a surrogate pair. */
export function truncateText(text: string, maxCharacterCount: number): string {
  return new RegExp(`^${CHARACTER}{0,${maxCharacterCount}}`, 'u').exec(text)?.[0] ?? '';
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}
