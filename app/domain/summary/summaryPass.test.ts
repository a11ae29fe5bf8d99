import {removeIncompleteSentence, splitText} from './summaryPass';

test('splitText splits after a space', () => {
  expect(splitText('havet ånder tungt', 0.5)).toEqual(['havet ', 'ånder tungt']);
});

test('splitText keeps surrogate pairs whole', () => {
  expect(splitText('😀😀😀', 0.5)).toEqual(['😀', '😀😀']);
});

test('removeIncompleteSentence removes a short unfinished ending', () => {
  expect(removeIncompleteSentence('The budget is 4.000 kr. They ha')).toBe(
    'The budget is 4.000 kr.',
  );
});

test('removeIncompleteSentence keeps an unfinished ending that is most of the text', () => {
  expect(removeIncompleteSentence('Plan. Two adults arrive on')).toBe('Plan. Two adults arrive on');
});
