import { matchesSearch } from './search';

it.each([
  ['Inés Díaz', 'dí'],
  ['Inés Díaz', 'diaz'],
  ['Inés Díaz', ' DIAZ ines '],
  ['Łukasz Søren Yıldız', 'lukasz soren yildiz'],
  ["Sean O'Brien", 'o’brien'],
  ['王小明', '小明'],
])('finds %s with the query "%s"', (text, query) => {
  expect(matchesSearch(text, query)).toBe(true);
});

it('requires every word of the query', () => {
  expect(matchesSearch('Inés Díaz', 'ines ruiz')).toBe(false);
});
