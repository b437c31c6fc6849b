import { createUniqueName, formatIdeaName } from './naming';

it('names an idea after its local date and time', () => {
  expect(formatIdeaName(new Date(2027, 0, 8, 14, 30))).toBe('Idea 2027-01-08 14:30');
});

it.each([
  [[], 'Idea'],
  [['Idea'], 'Idea (2)'],
  [['Idea', 'Idea (2)'], 'Idea (3)'],
])('makes the name unique among %j', (existingNames, expectedName) => {
  expect(createUniqueName('Idea', existingNames)).toBe(expectedName);
});
