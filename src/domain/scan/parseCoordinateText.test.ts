import {parseCoordinateText} from './parseCoordinateText';

const XYZ_LINE = 'XYZ: 0.500 / 64.00000 / 0.500';

describe('Java overlay', () => {
  test.each([
    [
      'whole numbers',
      'XYZ: 120 / 64 / -340',
      {x: 120, y: 64, z: -340, facingDeg: null, dimension: null},
    ],
    [
      'Java 1.20 overlay with triples before and after XYZ',
      'Minecraft 1.20.1 (1.20.1/vanilla)\nChunks[C] W: 961, 609 E: 153,94,481\nminecraft:the_nether FC: 0\nTargeted Block: 118, 63, -341\nXYZ: 120.500 / 64.00000 / -340.250\nBlock: 120 64 -341 [8 0 11]\nChunk: 7 4 -22 [7 10 in r.0.-1.mca]\nFacing: east (Towards positive X) (-92.5 / 10.3)\nBiome: minecraft:crimson_forest',
      {
        x: 120,
        y: 64,
        z: -341,
        facingDeg: 267.5,
        dimension: 'nether',
        biome: 'Crimson Forest',
      },
    ],
    [
      'Java 1.7',
      'x: 120.50000 (120) // c: 7 (8)\ny: 64.000 (feet pos, 65.620 eyes pos)\nz: -340.25000 (-341) // c: -22 (11)\nf: 1 (WEST) / 92.4\nlc: 79 b: Plains bl: 0 sl: 15 rl: 15',
      {x: 120, y: 64, z: -341, facingDeg: 92.4, biome: 'Plains'},
    ],
    [
      'Java 1.7 with decimal commas',
      'x: 120,50000 (120) // c: 7 (8)\ny: 64,000 (feet pos, 65,620 eyes pos)\nz: -340,25000 (-341) // c: -22 (11)',
      {x: 120, y: 64, z: -341},
    ],
    [
      'Java 1.8',
      'XYZ: 120.500 / 64.00000 / -340.250\nBlock: 120 64 -341\nChunk: 8 0 11 in 7 4 -22\nFacing: west (Towards negative X) (92.4 / 10.3)\nBiome: Extreme Hills\nLooking at: 118 63 -341',
      {
        x: 120,
        y: 64,
        z: -341,
        facingDeg: 92.4,
        dimension: null,
        biome: 'Extreme Hills',
      },
    ],
    [
      'Java 26.3',
      'XYZ: 120.500 / 64.00000 / -340.250\nBlock: 120 64 -341\nChunk: 7 4 -22 [7 10 in r.0.-1.mca]\nFacing: west (Towards negative X) (92.4 / 10.3)\nminecraft:overworld FC: 0\nSection-relative: 08 00 11',
      {x: 120, y: 64, z: -341, dimension: 'overworld', biome: null},
    ],
    [
      'a yaw of negative zero',
      'XYZ: 0.500 / 64.00000 / 0.500\nFacing: south (Towards positive Z) (-0.0 / 0.0)',
      {x: 0, y: 64, z: 0, facingDeg: 0},
    ],
    [
      'negative decimals, rounded down',
      'XYZ: -0.400 / 71.00000 / -215.700',
      {x: -1, y: 71, z: -216},
    ],
    [
      'decimal commas',
      'XYZ: 120,500 / 64,00000 / -340,250',
      {x: 120, y: 64, z: -341},
    ],
    [
      'XYZ rounded across a block boundary',
      'XYZ: 121.000 / 64.00000 / 8.500\nBlock: 120 64 8',
      {x: 120, y: 64, z: 8},
    ],
    [
      'negative zero as zero',
      'XYZ: -0.000 / 64.00000 / -0.000',
      {x: 0, y: 64, z: 0},
    ],
    [
      'a height above the build limit',
      'XYZ: 1.500 / 2048.00000 / 2.500',
      {x: 1, y: 2048, z: 2},
    ],
    [
      'an XYZ label without slashes',
      'Chunk: 7 4 -22\nXYZ: 120.5, 64.0, -340.2',
      {x: 120, y: 64, z: -341},
    ],
  ])('reads %s', (_title, text, expected) => {
    expect(parseCoordinateText(text)).toMatchObject(expected);
  });
});

describe('Bedrock overlay', () => {
  test.each([
    [
      'English',
      'Position: 1746, 102, 1308\nDays played: 12',
      {x: 1746, y: 102, z: 1308, facingDeg: null},
    ],
    ['French', 'Position\u00a0: 5, -59, 7', {x: 5, y: -59, z: 7}],
    [
      'the labelled line after a scoreboard',
      'K/D/A 10/52/3\nPosition: 4, 5, 6',
      {x: 4, y: 5, z: 6},
    ],
    ['Chinese', '位置：-7, -56, -2', {x: -7, y: -56, z: -2}],
    [
      'the labelled line after a bare triple',
      '64 64 32\nPosition: 5, 70, -9',
      {x: 5, y: 70, z: -9},
    ],
    [
      'the world border',
      'Position: -30000000, -64, 30000000',
      {x: -30000000, y: -64, z: 30000000},
    ],
  ])('reads %s', (_title, text, expected) => {
    expect(parseCoordinateText(text)).toMatchObject(expected);
  });
});

describe('recognition errors', () => {
  test.each([
    ['a detached minus', 'XYZ: - 12.5 / 64.0 / - 7.0', {x: -13, y: 64, z: -7}],
    ['dash variants', 'Position: −169, 66, —112', {x: -169, y: 66, z: -112}],
    [
      'a misread XYZ label',
      'E: 12,9,400\nHYZ: 264.118 / 63.00000 / -1514.300',
      {x: 264, y: 63, z: -1515},
    ],
    [
      'the Block line when XYZ is unreadable',
      'XYZ: 1@2.3?? F 3.0\nBlock: 102 3 -90\nChunk: 6 3 6 in 6 0 -6',
      {x: 102, y: 3, z: -90},
    ],
    [
      'the Block line when XYZ lost a decimal point',
      'XYZ: 120500 / 64.00000 / -340.250\nBlock: 120 64 -341',
      {x: 120, y: 64, z: -341},
    ],
    [
      'spaces around decimal points',
      'XYZ: 120. 500 / 64 .00000 / -340. 250',
      {x: 120, y: 64, z: -341},
    ],
    [
      'slashes read as other glyphs',
      'XYZ: 120.500 7 64.00000 | -340.250',
      {x: 120, y: 64, z: -341},
    ],
    [
      'commas read as periods',
      'Position: 120. 64. -341',
      {x: 120, y: 64, z: -341},
    ],
    [
      'a detached dash after a lost label',
      '— 169, 66, 112',
      {x: -169, y: 66, z: 112},
    ],
    ['a lost space', 'Position: 120,64, -341', {x: 120, y: 64, z: -341}],
    [
      'a garbled label after item counts',
      '64 64 32\nNo3nunR: 5, 70, -9',
      {x: 5, y: 70, z: -9},
    ],
  ])('reads %s', (_title, text, expected) => {
    expect(parseCoordinateText(text)).toMatchObject(expected);
  });
});

describe('clipboard and chat', () => {
  test.each([
    [
      'F3+C with an unwrapped yaw',
      '/execute in minecraft:the_nether run tp @s 120.50 64.00 -340.25 -450.00 10.30',
      {x: 120, y: 64, z: -341, facingDeg: 270, dimension: 'nether'},
    ],
    [
      'F3+C after several left revolutions',
      '/execute in minecraft:overworld run tp @s 0.50 64.00 0.50 -810.00 0.00',
      {x: 0, y: 64, z: 0, facingDeg: 270},
    ],
    [
      'a Java /locate reply',
      'The nearest minecraft:village_plains is at [208, ~, -912] (935 blocks away)',
      {x: 208, y: null, z: -912},
    ],
    [
      'a Bedrock /locate structure reply',
      'The nearest village is at block 208, (y?), -912 (935 blocks away)',
      {x: 208, y: null, z: -912},
    ],
    [
      'a Bedrock /locate biome reply',
      'The nearest plains is at block 208, 70, -912 (935 blocks away)',
      {x: 208, y: 70, z: -912},
    ],
    [
      'a /tp reply',
      'Teleported Alex99 to 120.500000, 64.000000, -340.500000',
      {x: 120, y: 64, z: -341},
    ],
    [
      'coordinates copied in Bedrock',
      '120.50 64.00 -340.25',
      {x: 120, y: 64, z: -341},
    ],
    ['a /tp command without Y', '/tp 1234 ~ -567', {x: 1234, y: null, z: -567}],
    [
      'axis labels with a thousands separator',
      'X: 1,234 Z: -567',
      {x: 1234, y: null, z: -567},
    ],
    [
      'axis labels without colons',
      'bring x64 to X 17, Z −41',
      {x: 17, y: null, z: -41},
    ],
    [
      'axis labels after the values',
      '120x 64y -341z',
      {x: 120, y: 64, z: -341},
    ],
    ['a JSON object', '{"x":120,"y":64,"z":-341}', {x: 120, y: 64, z: -341}],
    [
      'a JourneyMap waypoint in any order',
      '[z:-340, dim:-1, name:Camp 2, x:120,y:64]',
      {x: 120, y: 64, z: -340, dimension: 'nether'},
    ],
    [
      'the first of two JourneyMap waypoints',
      '[x:120, z:-340] [x:1, y:2, z:3]',
      {x: 120, y: null, z: -340},
    ],
    [
      'a Xaero waypoint',
      'xaero-waypoint:Camp:C:120:64:-340:6:false:0:Internal-dim%minecraft$overworld-waypoints',
      {x: 120, y: 64, z: -340, dimension: 'overworld'},
    ],
    [
      'a Xaero waypoint with a short dimension',
      'xaero-waypoint:1 2 3:1:120:~:-340:6:false:0:Internal-the-nether-waypoints',
      {x: 120, y: null, z: -340, dimension: 'nether'},
    ],
    [
      'share text, whose dash is not a minus',
      'Gate 2 — 45 80 -130 (Nether)',
      {x: 45, y: 80, z: -130, dimension: 'nether'},
    ],
    [
      'the biome in share text',
      'Gate (End) — -45 80 130 (Nether) · Basalt Deltas · #hub · XYZ: 1 / 2 / 3',
      {x: -45, y: 80, z: 130, dimension: 'nether', biome: 'Basalt Deltas'},
    ],
    [
      'no biome from the notes in share text',
      'Gate — -45 80 130 (Nether) · Notes: Plains',
      {x: -45, y: 80, z: 130, biome: null},
    ],
  ])('reads %s', (_title, text, expected) => {
    expect(parseCoordinateText(text)).toMatchObject(expected);
  });
});

describe('bare numbers', () => {
  test.each([
    ['commas without spaces', '100,120,300', {x: 100, y: 120, z: 300}],
    [
      'decimals in a sentence',
      'chest at -418.5 72 96.5',
      {x: -419, y: 72, z: 96},
    ],
    ['a thousands separator', '1,234, 64, -567', {x: 1234, y: 64, z: -567}],
    ['decimal commas', 'chest at -418,5 72 96,5', {x: -419, y: 72, z: 96}],
    [
      'a triple after a date and a time',
      '[1/9/27, 16:45] Sam: base at 100 64 -200!',
      {x: 100, y: 64, z: -200},
    ],
    ['slashes without spaces', '1 2 3 or 120/64/340', {x: 120, y: 64, z: 340}],
    [
      'a name that ends like an overlay label',
      'Portal C: 100 64 200',
      {x: 100, y: 64, z: 200},
    ],
    ['the first of two triples', 'from 1 2 3 to 4 5 6', {x: 1, y: 2, z: 3}],
    ['semicolons', '100;64;-200', {x: 100, y: 64, z: -200}],
    ['full-width commas', '100，64，-200', {x: 100, y: 64, z: -200}],
    ['plus signs', '+100 +64 -200', {x: 100, y: 64, z: -200}],
    ['spreadsheet cells', '100\t64\t-200\r\n', {x: 100, y: 64, z: -200}],
  ])('reads %s', (_title, text, expected) => {
    expect(parseCoordinateText(text)).toMatchObject(expected);
  });
});

test.each([
  [
    'XYZ and Block lines that disagree',
    'XYZ: 886.300 / 72.00000 / 440.100\nBlock: -887 72 440',
  ],
  [
    'an overlay without a player position',
    'Chunk-relative: 8 0 11\nTargeted Block: 118, 63, -341',
  ],
  ['a position beyond the world border', 'Position: 99000000, 64, 0'],
  ['two numbers', 'Level 30, 12 emeralds'],
  [
    'a Java 1.7 value that disagrees with its block',
    'x: 120.50000 (-121) // c: -8 (7)\ny: 64.000 (feet pos)\nz: 3.25000 (3) // c: 0 (3)',
  ],
  ['the targeted block of Java 1.13', 'Looking at block: 118 63 -341'],
  ['a targeted block with a split label', 'Targeted\nBlock: 118, 63, -341'],
  ['a chunk line with a cropped label', 'unk: 7 4 -22 [7 10 in r.0.-1.mca]'],
  ['an XYZ line cropped inside Z', 'XYZ: 120.500 / 64.00000 / -34'],
  ['an X that lost its decimal point', 'XYZ: 120500 / 64.00000 / -340.250'],
  ['a Y that lost its decimal point', 'XYZ: 120.500 / 6400000 / -340.250'],
  ['an X split by a space', 'XYZ: 1 20.500 / 64.00000 / -340.250'],
  ['a Z split by a space', 'Position: 120, 64, -34 1'],
  ['a letter inside X', 'Position: 1O2, 64, -341'],
  ['a letter inside Z', 'Position: 102, 64, -3A1'],
  ['a minus read as a tilde', 'Position: ~169, 66, 112'],
  ['a minus read as an equals sign', 'XYZ: =169.500 / 66.00000 / 112.500'],
  [
    'a bare triple beside an unreadable labelled line',
    'Position: ?, 6A, 1\n64 64 32',
  ],
  ['a detached minus read as a tilde', 'XYZ: ~ 120.500 / 64.00000 / 3.500'],
  [
    'a disagreeing Block line with a misread label',
    'XYZ: 120.500 / 64.00000 / 340.250\n8lock 120 64 -341',
  ],
  ['an entity count', 'E: 12/94/3'],
  ['four numbers', 'Base 2 100 64 -200'],
  ['a dash that is either a separator or a minus', 'Base - 100 64 200'],
  ['a comma that is either kind of separator', '1,234, -567'],
  ['a point that is either kind of separator', 'X: 1.234 Z: -567'],
  ['values under an X Z Y heading', 'x z y: 120 -34 64'],
  ['a targeted block with a misread label', 'Lookinq at: 118 63 -341'],
  ['a large number', '1,000,000 diamonds'],
  ['a relative teleport', '/tp @s ~ ~ 100 90 0'],
  ['empty text', ''],
])('returns null for %s', (_title, text) => {
  expect(parseCoordinateText(text)).toBeNull();
});

describe('facing', () => {
  test.each([
    [
      'a misread label',
      'Faclng: north (Towards negative Z) (-179.9 / 1.0)',
      180.1,
    ],
    [
      'a misread direction',
      'Facing: wcst (Towards negative X) (92.4 / 10.3)',
      92.4,
    ],
    ['decimal commas', 'Facing: west (Towards negative X) (92,4 / 10,3)', 92.4],
  ])('is read with %s', (_title, line, expected) => {
    expect(parseCoordinateText(`${XYZ_LINE}\n${line}`).facingDeg).toBe(
      expected,
    );
  });

  test.each([
    [
      'contradicts the direction',
      'Facing: east (Towards positive X) (92.4 / 10.3)',
    ],
    [
      'lost its decimal point',
      'Facing: south (Towards positive Z) (41 / 10.3)',
    ],
    ['is out of range', 'Facing: south (Towards positive Z) (710.5 / 10.3)'],
    ['is cropped', 'Facing: west (Towards negative X) (9'],
  ])('is null when the yaw %s', (_title, line) => {
    expect(parseCoordinateText(`${XYZ_LINE}\n${line}`).facingDeg).toBeNull();
  });
});

describe('dimension', () => {
  test.each([
    ['minecraft:the_end FC: 0', 'end'],
    ['minecraft: the nether FC: 0', 'nether'],
    ['Biome: minecraft:the_end', null],
    ['#minecraft:overworld_carver_replaceables', null],
    ['#minecraft:overworld carver replaceables', null],
    ['minecraft:nether_portal', null],
    ['next to the nether portal', null],
  ])('of "%s" is %s', (line, expected) => {
    expect(parseCoordinateText(`${XYZ_LINE}\n${line}`).dimension).toBe(
      expected,
    );
  });
});
