import {
  GLYPH_ROW_COUNT,
  GLYPHS,
  LINE_HEIGHT_CELLS,
  parseGlyph,
  SPACE_WIDTH_CELLS,
} from '@/domain/scan/overlay/glyphs';
import type {RgbaImage} from '@/models/rgbaImage';

import {type Color, createImage, fillRectangle} from './images';

const SKY: Color = [130, 170, 255];
const DEFAULT_SCALE = 2;
const MARGIN_CELLS = 4;
const SCENERY_WIDTH_CELLS = 40;
const SPACE_GLYPH = parseGlyph(' ', ['.'.repeat(SPACE_WIDTH_CELLS - 1)]);
/** Drawn for every character that the glyph table lacks. */
const UNKNOWN_GLYPH = parseGlyph('Ж', [
  '#.#.#',
  '#.#.#',
  '.###.',
  '..#..',
  '.###.',
  '#.#.#',
  '#.#.#',
]);

interface TextStyle {
  textColor: Color;
  shadowColor?: Color;
  panelColor: Color;
  panelOpacity: number;
  panelPaddingCells: number;
  /** Which of a character's glyphs to draw: 0 is current Java, -1 is Bedrock. */
  variantIndex: 0 | -1;
}

const JAVA_STYLE: TextStyle = {
  textColor: [224, 224, 224],
  panelColor: [80, 80, 80],
  panelOpacity: 0.56,
  panelPaddingCells: 2,
  variantIndex: 0,
};
const BEDROCK_STYLE: TextStyle = {
  textColor: [255, 255, 255],
  shadowColor: [63, 63, 63],
  panelColor: [0, 0, 0],
  panelOpacity: 0.7,
  panelPaddingCells: 3,
  variantIndex: -1,
};
const STYLES = {
  java: JAVA_STYLE,
  legacyJava: {...JAVA_STYLE, variantIndex: -1},
  bedrock: BEDROCK_STYLE,
  chat: {...BEDROCK_STYLE, panelPaddingCells: SCENERY_WIDTH_CELLS},
} satisfies Record<string, TextStyle>;

type StyleName = keyof typeof STYLES;

interface ScreenshotOptions {
  /** Pixels per cell, an integer. */
  scale?: number;
  sceneryColor?: Color;
  drawScenery?: (image: RgbaImage) => void;
  /** Distance of the text from the top and left edges. */
  marginCells?: number;
}

/** Returns the foreground cells of `text`, and its width without the trailing gap. */
function layOutText(text: string, {variantIndex}: TextStyle) {
  const cells: {column: number; row: number}[] = [];
  let startColumn = 0;
  for (const character of text) {
    const glyph =
      [SPACE_GLYPH, ...GLYPHS]
        .filter(other => other.character === character)
        .at(variantIndex) ?? UNKNOWN_GLYPH;
    for (const index of glyph.cellIndices) {
      cells.push({
        column: startColumn + Math.floor(index / GLYPH_ROW_COUNT),
        row: index % GLYPH_ROW_COUNT,
      });
    }
    startColumn += glyph.widthCells + 1;
  }
  return {cells, widthCells: startColumn - 1};
}

function drawLine(
  image: RgbaImage,
  text: string,
  style: TextStyle,
  origin: {column: number; row: number; scale: number},
) {
  const toRectangle = (column: number, row: number, width = 1, height = 1) => ({
    left: (origin.column + column) * origin.scale,
    top: (origin.row + row) * origin.scale,
    width: width * origin.scale,
    height: height * origin.scale,
  });
  const {cells, widthCells} = layOutText(text, style);
  const padding = style.panelPaddingCells;
  const panel = toRectangle(
    -padding,
    -1,
    widthCells + 2 * padding,
    LINE_HEIGHT_CELLS,
  );
  fillRectangle(image, panel, style.panelColor, style.panelOpacity);
  for (const {column, row} of cells) {
    // Cells are in row order, so a later cell covers the shadow of an earlier one.
    if (style.shadowColor) {
      fillRectangle(image, toRectangle(column + 1, row + 1), style.shadowColor);
    }
    fillRectangle(image, toRectangle(column, row), style.textColor);
  }
}

/** Draws `lines` as the game does, over scenery. */
export function drawScreenshot(
  styleName: StyleName,
  lines: string[],
  {
    scale = DEFAULT_SCALE,
    sceneryColor = SKY,
    drawScenery,
    marginCells = MARGIN_CELLS,
  }: ScreenshotOptions = {},
): RgbaImage {
  const style = STYLES[styleName];
  const widthCells = Math.max(
    ...lines.map(text => layOutText(text, style).widthCells),
  );
  const image = createImage(
    (marginCells + widthCells + SCENERY_WIDTH_CELLS) * scale,
    (marginCells + lines.length * LINE_HEIGHT_CELLS + MARGIN_CELLS) * scale,
    sceneryColor,
  );
  drawScenery?.(image);
  lines.forEach((text, index) => {
    if (text !== '') {
      const row = marginCells + index * LINE_HEIGHT_CELLS;
      drawLine(image, text, style, {column: marginCells, row, scale});
    }
  });
  return image;
}

/** Returns the top and right edges, in pixels, of `text` at the start of the first line, with default options. */
export function getTextBounds(styleName: StyleName, text: string) {
  const {widthCells} = layOutText(text, STYLES[styleName]);
  return {
    top: MARGIN_CELLS * DEFAULT_SCALE,
    right: (MARGIN_CELLS + widthCells) * DEFAULT_SCALE,
  };
}
