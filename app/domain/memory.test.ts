import {estimateMemory, fitsInMemory, suggestContextSize} from './memory';
import {CONTEXT_SIZES} from './settings';

const KIB = 1024;
const MIB = 1024 ** 2;
const GIB = 1024 ** 3;

// The 4-bit hrm_text model: 128 cache layers of 12 key and 12 value heads of length 128.
const model = {
  sizeBytes: 1.17e9,
  metadata: {kvElementsPerToken: 128 * 12 * 2 * 128, vocabularySize: 262_144},
};

test.each([
  {contextSize: 4096, kvCacheType: 'f16', measuredGib: 4.4},
  {contextSize: 2048, kvCacheType: 'f16', measuredGib: 2.6},
  {contextSize: 2048, kvCacheType: 'q8_0', measuredGib: 1.9},
])('is within a tenth of the measured memory at $contextSize tokens in $kvCacheType', row => {
  const estimatedGib = estimateMemory(model, row) / GIB;

  expect(Math.abs(estimatedGib / row.measuredGib - 1)).toBeLessThan(0.1);
});

test.each([
  ['f16', 768],
  ['q8_0', 408],
])('a token of %s context costs %i KiB', (kvCacheType, expectedKib) => {
  const estimate = contextSize => estimateMemory(model, {contextSize, kvCacheType});

  expect(estimate(513) - estimate(512)).toBe(expectedKib * KIB);
});

test('a token of batch size costs 1 MiB', () => {
  const estimate = batchSize => estimateMemory(model, {contextSize: 512, batchSize});

  expect(estimate(33) - estimate(32)).toBe(MIB);
});

// Phones report less than their nominal memory.
describe.each([
  {nominalGb: 3, reportedGib: 2.8, suggestedSize: 512, largestSize: 1024},
  {nominalGb: 4, reportedGib: 3.7, suggestedSize: 1024, largestSize: 2048},
  {nominalGb: 6, reportedGib: 5.6, suggestedSize: 3072, largestSize: 4096},
  {nominalGb: 8, reportedGib: 7.4, suggestedSize: 4096, largestSize: 8192},
  {nominalGb: 12, reportedGib: 11.2, suggestedSize: 4096, largestSize: 12288},
])('a phone with $nominalGb GB', ({reportedGib, suggestedSize, largestSize}) => {
  test(`gets the suggestion ${suggestedSize}`, () => {
    expect(suggestContextSize(model, reportedGib * GIB)).toBe(suggestedSize);
  });

  test(`fits at most ${largestSize} tokens`, () => {
    const sizes = CONTEXT_SIZES.filter(size => fitsInMemory(model, size, reportedGib * GIB));

    expect(sizes.at(-1)).toBe(largestSize);
  });
});

test('suggests the smallest context when none fits', () => {
  expect(suggestContextSize(model, GIB)).toBe(512);
});
