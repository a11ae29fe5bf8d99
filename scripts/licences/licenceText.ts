import {readFileSync} from 'node:fs';
import {collapseWhitespace} from '../../app/domain/text';

/** Copies of the standard terms, for software that names a licence but includes no text. */
const STANDARD_TERMS_PATHS: Record<string, string> = {
  MIT: 'node_modules/react-native/LICENSE',
  'Apache-2.0': 'node_modules/typescript/LICENSE.txt',
  'BSL-1.0': 'scripts/licences/terms/BSL-1.0.txt',
};

/** Removes hard line wraps, so that a paragraph fits any screen width. */
export function splitParagraphs(text: string): string[] {
  return text
    .replace(/^\s*[-=*]{3,}\s*$/gm, '')
    .split(/\n\s*\n/)
    .map(collapseWhitespace)
    .filter(paragraph => paragraph !== '');
}

export function readParagraphs(path: string): string[] {
  return splitParagraphs(readFileSync(path, 'utf8'));
}

/** Returns no paragraphs for a licence without a copy of its terms. */
export function readStandardTerms(licence: string): string[] {
  const path = STANDARD_TERMS_PATHS[licence];
  return path ? readParagraphs(path).filter(paragraph => !paragraph.startsWith('Copyright')) : [];
}
