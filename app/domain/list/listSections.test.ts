import {getDateStyle, groupByDate} from './listSections';

const START_OF_TODAY = Date.parse('2026-03-31T00:00');

function createItem(localTime: string) {
  return {
    id: localTime,
    title: 'Chat',
    modelName: 'Model',
    updatedAt: Date.parse(localTime),
    isPinned: false,
    previewMessage: null,
    hasSentFeedback: false,
  };
}

test.each([
  ['2026-04-02T12:00', 'today'],
  ['2026-03-31T00:00', 'today'],
  ['2026-03-30T23:59', 'yesterday'],
  ['2026-03-29T23:59', 'previous7Days'],
  ['2026-03-24T00:00', 'previous7Days'],
  ['2026-03-23T23:59', 'previous30Days'],
  ['2026-03-01T00:00', 'previous30Days'],
  ['2026-02-28T23:59', 'month'],
])('puts %s in the section %s', (localTime, name) => {
  expect(groupByDate([createItem(localTime)], START_OF_TODAY)).toMatchObject([{name}]);
});

test('has one section for each older month', () => {
  const items = ['2026-02-20T10:00', '2026-02-01T00:00', '2025-02-10T10:00'].map(createItem);

  const sections = groupByDate(items, START_OF_TODAY);

  expect(sections.map(section => section.items.length)).toEqual([2, 1]);
});

test.each([
  ['2026-03-31T09:00', 'time'],
  ['2026-03-25T09:00', 'weekday'],
  ['2026-03-24T09:00', 'dayAndMonth'],
  ['2025-12-31T09:00', 'fullDate'],
])('shows %s as %s', (localTime, expected) => {
  expect(getDateStyle(Date.parse(localTime), START_OF_TODAY)).toBe(expected);
});
