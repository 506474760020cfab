import {createDistanceCalculator} from '@/domain/guidance/createDistanceCalculator';

import {sortLocations} from './sortLocations';
import {
  buildLocation,
  buildPlayerPosition,
  buildPortalPair,
} from '../../../test/builders';

const JANUARY = '2026-01-01T00:00:00.000Z';
const FEBRUARY = '2026-02-01T00:00:00.000Z';
const MARCH = '2026-03-01T00:00:00.000Z';

function getSortedNames(overrides, sortOrder, calculateDistance = null) {
  const locations = overrides.map(buildLocation);
  return sortLocations(locations, sortOrder, calculateDistance).map(
    ({name}) => name,
  );
}

function sortNames(names) {
  return getSortedNames(
    names.map(name => ({name})),
    'name',
  );
}

describe('recent', () => {
  test('lists the last used location first', () => {
    const locations = [
      {name: 'Earlier', lastUsedAt: FEBRUARY},
      {name: 'Later', lastUsedAt: MARCH},
    ];

    expect(getSortedNames(locations, 'recent')).toEqual(['Later', 'Earlier']);
  });

  test('breaks a tie in lastUsedAt by createdAt', () => {
    const locations = [
      {name: 'Old', lastUsedAt: MARCH, createdAt: JANUARY},
      {name: 'New', lastUsedAt: MARCH, createdAt: FEBRUARY},
    ];

    expect(getSortedNames(locations, 'recent')).toEqual(['New', 'Old']);
  });

  test('ranks a location that was never used by createdAt', () => {
    const locations = [
      {name: 'Old', createdAt: JANUARY},
      {name: 'Used', createdAt: JANUARY, lastUsedAt: FEBRUARY},
      {name: 'New', createdAt: MARCH},
    ];

    expect(getSortedNames(locations, 'recent')).toEqual(['New', 'Used', 'Old']);
  });
});

describe('name', () => {
  test('compares numbers by value', () => {
    expect(sortNames(['Base 10', 'Base 2', 'Base'])).toEqual([
      'Base',
      'Base 2',
      'Base 10',
    ]);
  });

  test('ignores leading zeros', () => {
    expect(sortNames(['Gate 10', 'Gate 007', 'Gate 0'])).toEqual([
      'Gate 0',
      'Gate 007',
      'Gate 10',
    ]);
  });

  test('ignores case and accents', () => {
    expect(sortNames(['Zoo', 'Église', 'apiary'])).toEqual([
      'apiary',
      'Église',
      'Zoo',
    ]);
  });
});

describe('mostUsed', () => {
  test('lists the highest useCount first', () => {
    const locations = [5, 2, 10].map(useCount => ({
      name: String(useCount),
      useCount,
    }));

    expect(getSortedNames(locations, 'mostUsed')).toEqual(['10', '5', '2']);
  });

  test('breaks a tie by recency', () => {
    const locations = [
      {name: 'Earlier', useCount: 1, lastUsedAt: FEBRUARY},
      {name: 'Later', useCount: 1, lastUsedAt: MARCH},
    ];

    expect(getSortedNames(locations, 'mostUsed')).toEqual(['Later', 'Earlier']);
  });
});

describe('nearest', () => {
  const calculateDistance = createDistanceCalculator(buildPlayerPosition(), [
    buildPortalPair({x: 80}, {x: 10}),
  ]);

  test('measures another dimension through the portal', () => {
    const locations = [
      {name: 'Far', x: 100},
      {name: 'Fortress', dimension: 'nether', x: 20},
      {name: 'Near', x: 50},
    ];

    expect(getSortedNames(locations, 'nearest', calculateDistance)).toEqual([
      'Near',
      'Fortress',
      'Far',
    ]);
  });

  test('lists a location without a route last', () => {
    const locations = [
      {name: 'End city', dimension: 'end'},
      {name: 'Far', x: 30_000_000},
    ];

    expect(getSortedNames(locations, 'nearest', calculateDistance)).toEqual([
      'Far',
      'End city',
    ]);
  });
});
