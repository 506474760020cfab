import {sortTags} from './sortTags';
import {buildTag} from '../../../test/builders';

test('sorts labels ignoring case and accents', () => {
  const tags = ['Wood', 'épée', 'axe'].map(label => buildTag({label}));

  expect(sortTags(tags).map(tag => tag.label)).toEqual(['axe', 'épée', 'Wood']);
});
