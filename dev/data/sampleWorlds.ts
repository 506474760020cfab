import type {SampleWorld} from './buildSampleDatabase';

// prettier-ignore
export const SAMPLE_WORLDS: SampleWorld[] = [
  {
    name: 'Survival',
    edition: 'java',
    ageMinutes: 5,
    position: {x: 212, y: 68, z: -96, dimension: 'overworld', facingDeg: 116.9},
    locations: [
      {name: 'Home', category: 'base', x: 120, y: 64, z: -340, biome: 'Plains', useCount: 31, tags: ['safe', 'storage'], screenshotCount: 1, notes: 'Enchanting room is under the stairs.'},
      {name: 'Home portal', category: 'portal', x: 136, y: 65, z: -328, biome: 'Plains', useCount: 9, tags: ['hub', 'safe'], screenshotCount: 3, linkedTo: 'Hub', notes: 'Spare flint and steel in the barrel on the left.'},
      {name: 'Cherry Village', category: 'village', x: 3488, y: 92, z: 1810, biome: 'Cherry Grove', useCount: 4, tags: ['trading'], screenshotCount: 1, notes: 'Mending librarian lives by the bell.'},
      {name: 'Fortress', category: 'structure', x: 100, y: 70, z: 300, dimension: 'nether', biome: 'Nether Wastes', useCount: 5, tags: ['danger'], notes: 'Two blaze spawners on the top level.'},
      {name: 'Iron farm', category: 'farm', x: -64, y: 71, z: 22, biome: 'Savanna', useCount: 12, tags: ['redstone']},
      {name: 'Diamond cave', category: 'resource', x: 402, y: -54, z: -188, biome: 'Lush Caves', useCount: 2, tags: ['mining', 'deep']},
      {name: 'Pink sheep', x: -910, y: 66, z: 475},
      {name: 'River village', category: 'village', x: -130, y: 63, z: -560, biome: 'River', useCount: 3, tags: ['trading']},
      {name: 'Ruined tower', category: 'structure', x: 486, y: 80, z: 250, biome: 'Taiga'},
      {name: 'Hub', category: 'portal', x: 17, y: 70, z: -41, dimension: 'nether', useCount: 8, tags: ['hub']},
      {name: 'Grove portal', category: 'portal', x: 3410, y: 88, z: 1743, biome: 'Cherry Grove', linkedTo: 'East gate'},
      {name: 'East gate', category: 'portal', x: 426, y: 72, z: 217, dimension: 'nether', biome: 'Crimson Forest'},
      {name: 'Desert portal', category: 'portal', x: -2400, y: 70, z: 1600, biome: 'Desert', linkedTo: 'Basalt gate'},
      {name: 'Basalt gate', category: 'portal', x: -260, y: 64, z: 200, dimension: 'nether', biome: 'Basalt Deltas'},
      {name: 'Desert temple', category: 'structure', x: -2466, y: 68, z: 1688, biome: 'Desert', tags: ['danger']},
      {name: 'Swamp portal', category: 'portal', x: 880, y: 63, z: 640, biome: 'Swamp'},
      {name: 'Wheat field', category: 'farm', x: 396, y: 66, z: -500},
      {name: 'Sugar cane', category: 'farm', x: 410, y: 63, z: -512},
      {name: 'Bee garden', category: 'farm', x: 422, y: 67, z: -492, biome: 'Flower Forest'},
      {name: 'Stronghold', category: 'structure', x: 1480, y: 28, z: -1204, tags: ['deep']},
      {name: 'Ancient debris', category: 'resource', x: 58, y: 15, z: -120, dimension: 'nether', tags: ['mining']},
      {name: 'End city', category: 'structure', x: 1320, y: 62, z: -410, dimension: 'end', biome: 'End Highlands', notes: 'The ship still has its elytra.'},
    ],
  },
  {
    name: 'Family Realm',
    edition: 'bedrock',
    ageMinutes: 26 * 60,
    position: {x: 40, y: 70, z: 310, dimension: 'overworld', facingDeg: null},
    locations: [
      {name: 'Treehouse', category: 'base', x: 310, y: 94, z: -42, biome: 'Jungle', useCount: 6},
      {name: 'Horse stable', category: 'farm', x: 268, y: 68, z: 15},
      {name: 'Shipwreck', category: 'structure', x: -744, y: 51, z: 902, biome: 'Warm Ocean'},
      {name: 'Bastion', category: 'structure', x: -88, y: 58, z: 164, dimension: 'nether'},
    ],
  },
  {
    name: 'Hardcore',
    edition: 'java',
    ageMinutes: 14 * 24 * 60,
    locations: [
      {name: 'Igloo', category: 'base', x: -18, y: 72, z: 96, biome: 'Snowy Plains'},
      {name: 'Mineshaft', category: 'resource', x: 140, y: 12, z: 233},
      {name: 'Snow village', category: 'village', x: 610, y: 70, z: -305},
    ],
  },
];
