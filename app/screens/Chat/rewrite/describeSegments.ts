import type {ParseKeys, TFunction} from 'i18next';
import type {TextChange, TextSegment} from '../../../domain/textChanges';

/** Screen readers do not speak these characters when they stand alone. */
const CHARACTER_NAME_KEYS = new Map<string, ParseKeys>([
  [',', 'markdown.characters.comma'],
  ['.', 'markdown.characters.fullStop'],
  [':', 'markdown.characters.colon'],
  [';', 'markdown.characters.semicolon'],
  ['?', 'markdown.characters.questionMark'],
  ['!', 'markdown.characters.exclamationMark'],
  ['-', 'markdown.characters.hyphen'],
  ['–', 'markdown.characters.dash'],
  ['"', 'markdown.characters.quotationMark'],
  ["'", 'markdown.characters.apostrophe'],
]);

function describeText(text: string, t: TFunction): string {
  const trimmedText = text.trim();
  if (trimmedText === '') {
    return t(text.includes('\n') ? 'markdown.characters.lineBreak' : 'markdown.characters.space');
  }
  const nameKey = CHARACTER_NAME_KEYS.get(trimmedText);
  return nameKey ? t(nameKey) : trimmedText;
}

function describeChange({removedText, addedText}: TextChange, t: TFunction): string {
  if (removedText === '') {
    return t('markdown.rewrite.added', {added: describeText(addedText, t)});
  }
  const removed = describeText(removedText, t);
  return addedText === ''
    ? t('markdown.rewrite.removed', {removed})
    : t('markdown.rewrite.replaced', {removed, added: describeText(addedText, t)});
}

/** The text for a screen reader, with each change described in words at its position. */
export function describeSegments(segments: TextSegment[], t: TFunction): string {
  return segments
    .map(segment =>
      segment.type === 'changed' ? `(${describeChange(segment, t)})` : segment.text.trim(),
    )
    .join(' ');
}
