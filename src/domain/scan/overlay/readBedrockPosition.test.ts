import {
  drawScreenshot,
  getTextBounds,
} from '../../../../test/overlay/drawScreenshot';
import {cropImage, fillRectangle} from '../../../../test/overlay/images';
import {readOverlayText} from '../readOverlayText';

const VALUES = '-1736, 64, -208';
const POSITION = `Position: ${VALUES}`;
/** The default scenery behind the translucent panel. */
const PANEL_COLOR = [39, 51, 76];

/** Draws POSITION and covers the last glyph of `leadingText`. */
function drawCoveredGlyph(leadingText, color) {
  const image = drawScreenshot('bedrock', [POSITION]);
  const {top, right} = getTextBounds('bedrock', leadingText);
  fillRectangle(image, {left: right - 10, top, width: 10, height: 16}, color);
  return image;
}

test.each([
  'Position: ',
  'Position : ',
  'Coordenadas: ',
  'Posição: ',
  'Posizione: ',
  'Positie: ',
  'Posisjon: ',
  'Posisi: ',
  'Pozycja: ',
  'Pozice: ',
  'Pozícia: ',
  'Asema: ',
  'Hely: ',
  'Konum: ',
  'Позиция: ',
  '位置： ',
])('reads the position after the label "%s"', async label => {
  expect(
    await readOverlayText(drawScreenshot('bedrock', [label + VALUES])),
  ).toBe(POSITION);
});

test('reads the position in darkness, where its panel is invisible', async () => {
  const image = drawScreenshot('bedrock', [POSITION], {
    sceneryColor: [0, 0, 0],
  });

  expect(await readOverlayText(image)).toBe(POSITION);
});

test('reads the position between other lines', async () => {
  const image = drawScreenshot('bedrock', [
    'Days played: 12',
    POSITION,
    '<Alex> 1, 2, 3',
  ]);

  expect(await readOverlayText(image)).toBe(POSITION);
});

test('reads the position when the image edge cuts only the label', async () => {
  const left = getTextBounds('bedrock', 'Pos').right;
  const image = cropImage(drawScreenshot('bedrock', [POSITION]), {left});

  expect(await readOverlayText(image)).toBe(POSITION);
});

test.each([
  '',
  '<Alex> ',
  'Alex: ',
  '<Alex> Position: ',
  'Position: ',
  'Teleported Alex to ',
  'база: ',
])(
  'ignores the values in a chat line that starts with "%s"',
  async leadingText => {
    expect(
      await readOverlayText(drawScreenshot('chat', [leadingText + VALUES])),
    ).toBe('');
  },
);

test('ignores a non-Latin chat line that ends at an edge in the scenery', async () => {
  const text = `база: ${VALUES}`;
  const width = getTextBounds('chat', text).right + 6;
  const image = drawScreenshot('chat', [text], {
    drawScenery: scenery =>
      fillRectangle(
        scenery,
        {left: 0, top: 0, width, height: scenery.height},
        [30, 30, 30],
      ),
  });

  expect(await readOverlayText(image)).toBe('');
});

test('ignores the right player of a split screen', async () => {
  const image = drawScreenshot('bedrock', [' '.repeat(60) + POSITION]);

  expect(await readOverlayText(image)).toBe('');
});

test.each([
  'Position: -',
  'Position: -1',
  'Position: -17',
  'Position: -1736, 64, -',
  'Position: -1736, 64, -20',
])(
  'returns no text when the last glyph of "%s" is erased',
  async leadingText => {
    expect(
      await readOverlayText(drawCoveredGlyph(leadingText, PANEL_COLOR)),
    ).toBe('');
  },
);

test('returns no text when an annotation covers the last digit', async () => {
  expect(await readOverlayText(drawCoveredGlyph(POSITION, [255, 255, 0]))).toBe(
    '',
  );
});

test('returns no text when a digit is halfway between 3 and 8', async () => {
  const image = drawScreenshot('bedrock', ['Position: 13, 64, 7']);
  const other = drawScreenshot('bedrock', ['Position: 18, 64, 7']);
  // The window mean is subtracted from each cell, which moves the midpoint up.
  const data = image.data.map(
    (value, index) => 0.35 * value + 0.65 * other.data[index],
  );

  expect(await readOverlayText({...image, data})).toBe('');
});

test('returns no text wherever the right edge cuts the last value', async () => {
  const image = drawScreenshot('bedrock', [POSITION]);
  const minWidth = getTextBounds('bedrock', 'Position: -1736, 64, -').right;
  const maxWidth = getTextBounds('bedrock', POSITION).right;

  for (let width = minWidth; width <= maxWidth; width++) {
    expect(await readOverlayText(cropImage(image, {width}))).toBe('');
  }
});

test('returns no text wherever the left edge cuts the first value', async () => {
  const image = drawScreenshot('bedrock', [POSITION]);
  const minLeft = getTextBounds('bedrock', 'Position: ').right;
  const maxLeft = getTextBounds('bedrock', 'Position: -1736').right;

  for (let left = minLeft; left <= maxLeft; left++) {
    expect(await readOverlayText(cropImage(image, {left}))).toBe('');
  }
});

test('returns no text when the bottom edge cuts the digits', async () => {
  const height = getTextBounds('bedrock', POSITION).top + 12;

  expect(
    await readOverlayText(
      cropImage(drawScreenshot('bedrock', [POSITION]), {height}),
    ),
  ).toBe('');
});
