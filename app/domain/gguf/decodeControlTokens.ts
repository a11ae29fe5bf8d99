import type {MetadataTable} from './metadataTable';

/** Values of llama_token_type. */
const UNKNOWN_TYPE = 2;
const CONTROL_TYPE = 3;
const USER_DEFINED_TYPE = 4;

const MARKER_PATTERN = /^[<[].+[>\]]$/;

function findIndexes(tokenTypes: number[], expectedTypes: number[]): number[] {
  const indexes: number[] = [];
  tokenTypes.forEach((type, index) => {
    if (expectedTypes.includes(type)) {
      indexes.push(index);
    }
  });
  return indexes;
}

/**
 * Returns the texts that the tokenizer would turn into structure. User-defined tokens are also
 * whitespace runs and HTML tags, so they count only when the chat template uses them as markers.
 */
export async function decodeControlTokens(table: MetadataTable): Promise<string[]> {
  const template = (await table.readString('tokenizer.chat_template')) ?? '';
  const tokenTypes = await table.readNumbers('tokenizer.ggml.token_type');
  const indexes = findIndexes(tokenTypes, [UNKNOWN_TYPE, CONTROL_TYPE, USER_DEFINED_TYPE]);
  const types = indexes.map(index => tokenTypes[index]);
  const texts = await table.readStrings('tokenizer.ggml.tokens', indexes);
  return texts.filter(
    (text, index) =>
      types[index] !== USER_DEFINED_TYPE || (MARKER_PATTERN.test(text) && template.includes(text)),
  );
}
