import {open} from 'node:fs/promises';
import type {MetadataTable} from '../../app/domain/gguf/metadataTable';
import {parseGgufHeader} from '../../app/domain/gguf/parseGgufHeader';

/** Validates the structure of the file, and decodes values from its header while it is open. */
export async function readGgufFile<Result>(
  filePath: string,
  decode: (table: MetadataTable) => Promise<Result>,
): Promise<Result> {
  const file = await open(filePath);
  try {
    const readBytes = async (offset: number, length: number): Promise<Uint8Array> => {
      const {buffer, bytesRead} = await file.read(new Uint8Array(length), 0, length, offset);
      return buffer.subarray(0, bytesRead);
    };
    return await decode(await parseGgufHeader(readBytes, (await file.stat()).size));
  } finally {
    await file.close();
  }
}
