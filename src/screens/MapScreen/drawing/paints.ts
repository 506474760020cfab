import {
  BlurStyle,
  PaintStyle,
  Skia,
  type SkPaint,
  StrokeCap,
  StrokeJoin,
} from '@shopify/react-native-skia';

export function createFillPaint(color: string, opacity = 1): SkPaint {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  paint.setAlphaf(opacity);
  return paint;
}

export function createStrokePaint(
  color: string,
  strokeWidth: number,
  opacity = 1,
): SkPaint {
  const paint = createFillPaint(color, opacity);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(strokeWidth);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  return paint;
}

export function createDashedPaint(color: string, opacity: number): SkPaint {
  const paint = createStrokePaint(color, 1, opacity);
  paint.setStrokeCap(StrokeCap.Butt);
  paint.setPathEffect(Skia.PathEffect.MakeDash([3, 5], 0));
  return paint;
}

export function createShadowPaint(): SkPaint {
  const paint = createFillPaint('black', 0.25);
  paint.setMaskFilter(Skia.MaskFilter.MakeBlur(BlurStyle.Normal, 2, true));
  return paint;
}
