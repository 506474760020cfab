import {createTagResolver} from './createTagResolver';
import {buildTag, createSequentialId, WORLD_ID} from '../../../test/builders';

function createResolver(tags) {
  return createTagResolver(tags, WORLD_ID, createSequentialId);
}

test('resolves a label to the existing tag, ignoring case', () => {
  const tag = buildTag({label: 'Mining'});

  expect(createResolver([tag]).resolveTagIds(['mINING'])).toEqual([tag.id]);
});

test('creates a missing tag once, with its first spelling', () => {
  const resolver = createResolver([]);

  const [id] = resolver.resolveTagIds(['Loot']);
  resolver.resolveTagIds(['loot']);

  expect(resolver.getTags()).toEqual([{id, worldId: WORLD_ID, label: 'Loot'}]);
});

test('returns one id for a repeated label', () => {
  expect(createResolver([]).resolveTagIds(['loot', 'LOOT'])).toHaveLength(1);
});

test('does not reuse the tag of another world', () => {
  const tag = buildTag({worldId: createSequentialId()});

  expect(createResolver([tag]).resolveTagIds([tag.label])).not.toContain(
    tag.id,
  );
});
