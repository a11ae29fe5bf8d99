/** Values of llama_token_type. */
const TOKEN_TYPES = {normal: 1, unknown: 2, control: 3, userDefined: 4, byte: 6};

interface VocabularyToken {
  text: string;
  type: number;
}

export const BOS_TOKEN_ID = 1;
export const END_OF_TURN_TOKEN_ID = 2;

const SPECIAL_TOKENS: VocabularyToken[] = [
  {text: '<unk>', type: TOKEN_TYPES.unknown},
  {text: '<bos>', type: TOKEN_TYPES.control},
  {text: '<turn|>', type: TOKEN_TYPES.control},
  {text: '<|turn>', type: TOKEN_TYPES.control},
  {text: '<|think|>', type: TOKEN_TYPES.userDefined},
  {text: '<table>', type: TOKEN_TYPES.userDefined},
];

export const CHAT_TEMPLATE = [
  '{{ bos_token }}',
  "{% if enable_thinking %}{{ '<|think|>' }}{% endif %}",
  '{% for message in messages %}',
  "{{ '<|turn>' + message['role'] + '\\n' + message['content'] + '<turn|>\\n' }}",
  '{% endfor %}',
  "{% if add_generation_prompt %}{{ '<|turn>assistant\\n' }}{% endif %}",
].join('');

/** SentencePiece's replacement for a space. */
export const SPACE = '▁';
/** In descending order of frequency in Danish. */
const LETTERS = [...'erntdaislogkmvfuhbpåæøjycwxzq'];
const OTHER_CHARACTERS = [...`${SPACE}.,ABCDEFGHIJKLMNOPRSTUVW`];

export function getByteTokenId(byte: number): number {
  return SPECIAL_TOKENS.length + byte;
}

function combineLetters(letters: string[], length: number): string[] {
  if (length === 0) {
    return [''];
  }
  return combineLetters(letters, length - 1).flatMap(start => letters.map(end => start + end));
}

/** Special tokens, 256 byte tokens, then letter sequences with and without a leading space. */
export function createVocabulary(size: number): VocabularyToken[] {
  const byteTokens = Array.from({length: 256}, (_, byte) => ({
    text: `<0x${byte.toString(16).toUpperCase().padStart(2, '0')}>`,
    type: TOKEN_TYPES.byte,
  }));
  const pieces = new Set(OTHER_CHARACTERS);
  for (let length = 1; pieces.size < size; length += 1) {
    const letters = length <= 2 ? LETTERS : LETTERS.slice(0, 15);
    for (const sequence of combineLetters(letters, length)) {
      pieces.add(sequence).add(SPACE + sequence);
    }
  }
  const textTokens = [...pieces].map(text => ({text, type: TOKEN_TYPES.normal}));
  return [...SPECIAL_TOKENS, ...byteTokens, ...textTokens].slice(0, size);
}
