import {computeTokenBudget} from './tokenBudget';

test('reserves the reply length', () => {
  expect(computeTokenBudget(4096, 512)).toEqual({promptTokenLimit: 3584, replyTokenLimit: 512});
});

test('caps the reply at half of the context', () => {
  expect(computeTokenBudget(512, 2048)).toEqual({promptTokenLimit: 256, replyTokenLimit: 256});
});
