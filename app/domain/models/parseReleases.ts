import {z} from 'zod';
import {QUANTISATION_NAMES} from '../gguf/quantisation';
import {createAvailableModel, type RemoteModel} from '../model';
import {
  createFileUrlSchema,
  fileNameSchema,
  parseValidItems,
  removeGgufExtension,
  sha256Schema,
  sizeBytesSchema,
} from './listingSchemas';

const QUANTISATION_PATTERN = new RegExp(
  `(?:^|[-_.])(${Object.values(QUANTISATION_NAMES).join('|')})[-.]`,
);
/** The naming convention of llama.cpp for one part of a split model. */
const SPLIT_FILE_PATTERN = /-\d{5}-of-\d{5}\.gguf$/i;

const publishedReleaseSchema = z.object({
  draft: z.literal(false).optional(),
  assets: z.array(z.unknown()),
});

/** Lists the GGUF assets of one page of GitHub releases. */
export function parseReleases(releases: unknown[], hubUrl: string): RemoteModel[] {
  const assetSchema = z.object({
    name: fileNameSchema.refine(name => !SPLIT_FILE_PATTERN.test(name)),
    size: sizeBytesSchema,
    browser_download_url: createFileUrlSchema(hubUrl),
    digest: z.string().nullish(),
  });
  return parseValidItems(releases, publishedReleaseSchema)
    .flatMap(release => parseValidItems(release.assets, assetSchema))
    .map(({name, size, browser_download_url: url, digest}) =>
      createAvailableModel({
        id: `hub:${url}`,
        source: 'hub',
        name: removeGgufExtension(name),
        fileName: name,
        sizeBytes: size,
        quantisation: QUANTISATION_PATTERN.exec(name.toUpperCase())?.[1] ?? 'GGUF',
        trainedContext: null,
        url,
        sha256: sha256Schema.safeParse(digest?.replace(/^sha256:/, '')).data ?? null,
      }),
    );
}
