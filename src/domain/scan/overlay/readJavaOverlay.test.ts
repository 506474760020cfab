import {
  drawScreenshot,
  getTextBounds,
} from '../../../../test/overlay/drawScreenshot';
import {cropImage} from '../../../../test/overlay/images';
import {parseCoordinateText} from '../parseCoordinateText';
import {readOverlayText} from '../readOverlayText';

const XYZ = 'XYZ: 120.500 / 64.00000 / -340.250';
const BLOCK = 'Block: 120 64 -341';
const FACING = 'Facing: east (Towards positive X) (-92.5 / 10.3)';
const POSITION = {x: 120, y: 64, z: -341};

async function readImage(image) {
  return parseCoordinateText(await readOverlayText(image));
}

function readLines(lines, options?) {
  return readImage(drawScreenshot('java', lines, options));
}

test('reads the layout of 1.8 to 1.12', async () => {
  const image = drawScreenshot('legacyJava', [
    XYZ,
    BLOCK,
    'Chunk: 8 0 11 in 7 4 -22',
    FACING,
    'Biome: Birch Forest',
    'Looking at: 118 63 -341',
  ]);

  expect(await readImage(image)).toEqual({
    ...POSITION,
    facingDeg: 267.5,
    dimension: null,
    biome: 'Birch Forest',
  });
});

test('reads the layout of 1.13 to 1.21.8', async () => {
  const reading = await readLines([
    'Chunks[C] W: 961, 609 E: 153,94,481',
    'minecraft:the_nether FC: 0',
    '',
    XYZ,
    `${BLOCK} [8 0 11]`,
    FACING,
    'Biome: minecraft:crimson_forest',
  ]);

  expect(reading).toEqual({
    ...POSITION,
    facingDeg: 267.5,
    dimension: 'nether',
    biome: 'Crimson Forest',
  });
});

test('reads the layout of 1.21.9 to 26.3', async () => {
  const reading = await readLines([
    XYZ,
    BLOCK,
    FACING,
    'minecraft:overworld FC: 0',
    'Section-relative: 08 00 11',
  ]);

  expect(reading).toEqual({
    ...POSITION,
    facingDeg: 267.5,
    dimension: 'overworld',
    biome: null,
  });
});

test('reads the End as the dimension', async () => {
  expect(await readLines([XYZ, 'minecraft:the_end FC: 0'])).toMatchObject({
    dimension: 'end',
  });
});

test('reads an overlay in a window away from the image corner', async () => {
  expect(await readLines([XYZ], {marginCells: 150})).toMatchObject(POSITION);
});

test('reads decimal commas', async () => {
  expect(await readLines(['XYZ: 120,500 / 64,00000 / -340,250'])).toMatchObject(
    POSITION,
  );
});

test('prefers Block when XYZ is rounded across a block boundary', async () => {
  expect(
    await readLines(['XYZ: 121.000 / 64.00000 / -340.250', BLOCK]),
  ).toMatchObject(POSITION);
});

test('reads Block when XYZ has an unmatched glyph', async () => {
  expect(
    await readLines(['XYZ: 1Ж0.500 / 64.00000 / -340.250', BLOCK]),
  ).toMatchObject(POSITION);
});

test('returns no reading when both lines have an unmatched glyph', async () => {
  expect(
    await readLines([
      'XYZ: 120.500 / 64.00000 / -3Ж0.250',
      'Block: 120 64 -34Ж',
    ]),
  ).toBeNull();
});

test('returns no reading when Block contradicts the legible part of XYZ', async () => {
  expect(
    await readLines([
      'XYZ: 120.500 / 6Ж.00000 / -340.250',
      'Block: 120 64 -34',
    ]),
  ).toBeNull();
});

test('returns no reading when the right edge cuts both lines', async () => {
  const width = getTextBounds('java', 'Block: 120 64 -34').right + 2;

  expect(
    await readImage(cropImage(drawScreenshot('java', [XYZ, BLOCK]), {width})),
  ).toBeNull();
});

test.each([
  'Targeted Block: 118, 63, -341',
  'Block: 118, 63, -341',
  'Looking at block: 118 63 -341',
  'Chunk-relative: 8 0 11',
  `<Alex> ${XYZ}`,
  `<Alex> ${BLOCK}`,
])('does not take "%s" for the player', async line => {
  expect(await readOverlayText(drawScreenshot('java', [line]))).toBe('');
});

test('omits a facing that has an unmatched glyph', async () => {
  expect(
    await readLines([XYZ, 'Facing: south (Towards positive Z) (Ж2.5 / 10.3)']),
  ).toMatchObject({...POSITION, facingDeg: null});
});

test('omits a biome that has an unmatched glyph', async () => {
  expect(
    await readLines([XYZ, 'Biome: minecraft:savannaЖplateau']),
  ).toMatchObject({...POSITION, biome: null});
});

test('omits a biome that the right edge cuts', async () => {
  const image = drawScreenshot('java', [
    BLOCK,
    'Biome: minecraft:savanna_plateau',
  ]);
  const width = getTextBounds('java', 'Biome: minecraft:savanna').right + 2;

  expect(await readImage(cropImage(image, {width}))).toMatchObject({
    ...POSITION,
    biome: null,
  });
});
