import type {StandInClient} from '../standInClient';

export const DOWNLOAD_SPEED_PATH = '/control/download-speed';
/** Slow enough for a person to watch and pause a download in the preview. */
export const DEFAULT_BYTES_PER_SECOND = 1e6;

/** Infinity removes the delay. */
export async function setDownloadSpeed(
  standIn: StandInClient,
  bytesPerSecond: number,
): Promise<void> {
  await fetch(`${standIn.baseUrl}${DOWNLOAD_SPEED_PATH}/${bytesPerSecond}`, {method: 'PUT'});
}

/** Resolves to the first offset of each range that the session has requested. */
export async function listRangeOffsets(standIn: StandInClient): Promise<number[]> {
  return (await standIn.listRequests())
    .filter(({path}) => path.startsWith('/storage/'))
    .map(({headers}) => Number(/\d+/.exec(String(headers.range))));
}
