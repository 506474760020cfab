import {filterByText} from './filterByText';

test('matches a substring, ignoring case and accents', () => {
  expect(filterByText(['Forêt', 'Plains'], 'RET')).toEqual(['Forêt']);
});

test('returns every item for a blank query', () => {
  expect(filterByText(['Forêt', 'Plains'], ' ')).toEqual(['Forêt', 'Plains']);
});
