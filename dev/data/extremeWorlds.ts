import type {SampleWorld} from './buildSampleDatabase';

/** Names, notes and coordinates at their limits, for checking layouts. */
// prettier-ignore
export const EXTREME_WORLDS: SampleWorld[] = [
  {
    name: 'The Wonderfully Wide Weekend Multiplayer',
    edition: 'java',
    ageMinutes: 1,
    position: {x: 29999999, y: -64, z: -29999999, dimension: 'overworld', facingDeg: 216.9},
    locations: [
      {
        name: 'Woodland Mansion Beyond the Western Mangrove Swamp Watermill',
        category: 'portal', x: -30000000, y: -64, z: -30000000, biome: 'Old Growth Spruce Taiga', useCount: 12345, screenshotCount: 5,
        tags: ['a tag that uses all forty of its letters', 'danger', 'loot', 'multiplayer', 'redstone'],
        notes: 'Bring boats, beds and a stack of rockets. '.repeat(47),
        linkedTo: 'Westernmost Blue Ice Highway Terminal Above the Nether Roofs',
      },
      {name: 'Westernmost Blue Ice Highway Terminal Above the Nether Roofs', category: 'portal', x: -3750000, y: 128, z: -3750000, dimension: 'nether'},
      {name: 'W'.repeat(60), x: 30000000, y: 320, z: 30000000},
    ],
  },
];
