import {z} from 'zod';
import {createAvailableModel, type RemoteModel} from '../model';
import {collapseWhitespace} from '../text';
import {
  createFileUrlSchema,
  fileNameSchema,
  parseValidItems,
  removeGgufExtension,
  sha256Schema,
  sizeBytesSchema,
} from './listingSchemas';

/** React Native's URL class does not resolve relative paths. */
function createSiblingUrl(url: string, fileName: string): string {
  const directoryUrl = url.replace(/\?.*$/, '').replace(/([^/])\/[^/]*$/, '$1');
  return `${directoryUrl}/${encodeURIComponent(fileName)}`;
}

export function parseCatalog(entries: unknown[], catalogUrl: string): RemoteModel[] {
  const entrySchema = z.object({
    id: z.union([z.string().min(1).max(200), z.int()]),
    fileName: fileNameSchema,
    sizeBytes: sizeBytesSchema,
    quantisation: z.string().min(1).max(32),
    trainedContext: z.int().positive(),
    name: z.string().max(200).transform(collapseWhitespace).nullish(),
    url: createFileUrlSchema(catalogUrl).nullish(),
    sha256: sha256Schema.nullish(),
  });
  return parseValidItems(entries, entrySchema).map(entry =>
    createAvailableModel({
      ...entry,
      id: `catalog:${entry.id}`,
      source: 'catalog',
      name: entry.name || removeGgufExtension(entry.fileName),
      url: entry.url ?? createSiblingUrl(catalogUrl, entry.fileName),
      sha256: entry.sha256 ?? null,
    }),
  );
}
