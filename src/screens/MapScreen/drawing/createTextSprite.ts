import {
  createPicture,
  Skia,
  type SkPicture,
  type SkTypefaceFontProvider,
} from '@shopify/react-native-skia';

import type {ScreenSize} from '@/domain/map/viewport';
import {FONTS} from '@/theme/typography';

import {createFillPaint} from './paints';

const MAX_WIDTH_EM = 11;
const HORIZONTAL_PADDING = 4;
const BACKGROUND_OPACITY = 0.8;

/** One line of text, recorded about the origin. */
export interface TextSprite extends ScreenSize {
  picture: SkPicture;
}

interface TextSpriteStyle {
  fontProvider: SkTypefaceFontProvider;
  fontSize: number;
  color: string;
  backgroundColor?: string;
}

/** Uses a paragraph because `drawText` has no system font fallback for emoji or other scripts. */
export function createTextSprite(
  text: string,
  {fontProvider, fontSize, color, backgroundColor}: TextSpriteStyle,
): TextSprite {
  const paragraph = Skia.ParagraphBuilder.Make(
    {maxLines: 1, ellipsis: '…'},
    fontProvider,
  )
    .pushStyle({
      fontFamilies: [FONTS.semiBold],
      fontSize,
      color: Skia.Color(color),
    })
    .addText(text)
    .build();
  paragraph.layout(MAX_WIDTH_EM * fontSize);
  const width = paragraph.getLongestLine() + 2 * HORIZONTAL_PADDING;
  const height = paragraph.getHeight();
  const bounds = {x: -width / 2, y: -height / 2, width, height};
  const picture = createPicture(canvas => {
    if (backgroundColor) {
      canvas.drawRRect(
        Skia.RRectXY(bounds, height / 2, height / 2),
        createFillPaint(backgroundColor, BACKGROUND_OPACITY),
      );
    }
    paragraph.paint(canvas, bounds.x + HORIZONTAL_PADDING, bounds.y);
  }, bounds);
  return {picture, width, height};
}
