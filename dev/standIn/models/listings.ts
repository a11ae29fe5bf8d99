import type {ModelFile, ModelFiles} from './modelFiles';

/** More than one page of 30, so that the oldest release is found only by paging. */
const RELEASE_COUNT = 32;

/** The second entry has only the required fields. */
export function createCatalog({q8, q2}: ModelFiles, baseUrl: string): object[] {
  return [
    {
      id: 'demo-q8',
      name: 'Demo model 8-bit',
      fileName: q8.fileName,
      sizeBytes: q8.bytes.length,
      quantisation: 'Q8_0',
      trainedContext: 4096,
      url: `${baseUrl}/catalog/${q8.fileName}`,
      sha256: q8.sha256,
    },
    {
      id: 'demo-q2',
      fileName: q2.fileName,
      sizeBytes: q2.bytes.length,
      quantisation: 'Q2_K',
      trainedContext: 4096,
    },
  ];
}

/** Newest first. The oldest release's asset has no digest, as on GitHub. */
export function createReleases({q5, q4}: ModelFiles, baseUrl: string): object[] {
  function createRelease(version: number, file?: ModelFile, digest: string | null = null): object {
    const downloadUrl = `${baseUrl}/demo/models/releases/download/v${version}`;
    const assets = [
      {name: 'NOTES.md', size: 512, digest: null},
      ...(file ? [{name: file.fileName, size: file.bytes.length, digest}] : []),
    ];
    return {
      tag_name: `v${version}`,
      draft: false,
      assets: assets.map(asset => ({
        ...asset,
        browser_download_url: `${downloadUrl}/${asset.name}`,
      })),
    };
  }

  return [
    createRelease(RELEASE_COUNT, q5, `sha256:${q5.sha256}`),
    ...Array.from({length: RELEASE_COUNT - 2}, (_, index) =>
      createRelease(RELEASE_COUNT - 1 - index),
    ),
    createRelease(1, q4),
  ];
}
