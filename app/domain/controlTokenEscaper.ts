/** A zero-width space. */
const SEPARATOR = '\u200b';

/**
 * llama.cpp parses control tokens in any text, so a message that holds "<turn|>" would end its
 * turn. A separator after the first character makes such a token ordinary text.
 */
export class ControlTokenEscaper {
  private readonly tokens: Set<string>;
  private readonly tokenLengths: number[];
  private readonly firstCharacters: Set<string>;

  constructor(controlTokens: string[]) {
    this.tokens = new Set(controlTokens);
    this.tokenLengths = [...new Set(controlTokens.map(token => token.length))];
    this.firstCharacters = new Set(controlTokens.flatMap(token => [...token].slice(0, 1)));
  }

  escapeText(text: string): string {
    const parts: string[] = [];
    let partStart = 0;
    let offset = 0;
    for (const character of text) {
      const startsToken = this.firstCharacters.has(character) && this.hasTokenAt(text, offset);
      offset += character.length;
      if (startsToken) {
        parts.push(text.slice(partStart, offset));
        partStart = offset;
      }
    }
    return [...parts, text.slice(partStart)].join(SEPARATOR);
  }

  /** Returns a function that removes echoed separators from the successive pieces of one reply. */
  createUnescaper(): (piece: string) => string {
    let previousCharacter = '';
    return piece => {
      let text = '';
      for (const character of piece) {
        if (character !== SEPARATOR || !this.firstCharacters.has(previousCharacter)) {
          text += character;
        }
        previousCharacter = character;
      }
      return text;
    };
  }

  private hasTokenAt(text: string, offset: number): boolean {
    return this.tokenLengths.some(length => this.tokens.has(text.slice(offset, offset + length)));
  }
}
