import {LISTED_MODEL} from '../../../test/modelSeeds';
import {
  computeAverageSpeed,
  computeMissingBytes,
  computeNextRangeBytes,
  getDownloadedFraction,
  MAX_RANGE_BYTES,
  MIN_RANGE_BYTES,
} from './download';

test.each([
  ['doubles after a fast range', 2 ** 20, 100, 2 ** 21],
  ['stays after a range of a few seconds', 2 ** 20, 3000, 2 ** 20],
  ['halves after a slow range', 2 ** 20, 20_000, 2 ** 19],
  ['does not exceed the maximum', MAX_RANGE_BYTES, 100, MAX_RANGE_BYTES],
  ['does not fall below the minimum', MIN_RANGE_BYTES, 20_000, MIN_RANGE_BYTES],
])('the range size %s', (_name, rangeBytes, durationMs, expectedBytes) => {
  expect(computeNextRangeBytes(rangeBytes, durationMs)).toBe(expectedBytes);
});

test('reserves space for the remaining bytes of a running download', () => {
  const runningModel = {
    ...LISTED_MODEL,
    state: 'downloading',
    sizeBytes: 2e9,
    downloadedBytes: 1.5e9,
  };

  expect(computeMissingBytes(1e9, [runningModel], 1.2e9)).toBe(0.5e9);
});

test('shows 99% until the last byte has arrived', () => {
  expect(
    getDownloadedFraction({...LISTED_MODEL, downloadedBytes: LISTED_MODEL.sizeBytes - 1}),
  ).toBe(0.99);
});

test('smooths a sudden change of speed', () => {
  expect(computeAverageSpeed(1000, 2000, 1000)).toBe(1300);
});
