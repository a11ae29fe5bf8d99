import {DEMO_MANIFEST} from '../../../test/fakes/fakeBundledModel';
import {getModelFit} from './modelFit';

test.each([
  [8e9, 'fits'],
  [4e9, 'needsSmallerContext'],
  [2e9, 'tooLarge'],
])(
  'classifies the 4-bit model at 4,096 tokens in %d bytes of memory as %s',
  (totalMemoryBytes, expectedFit) => {
    expect(getModelFit(DEMO_MANIFEST, 4096, totalMemoryBytes)).toBe(expectedFit);
  },
);
