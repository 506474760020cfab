import type {RgbaImage} from '@/models/rgbaImage';

import {createRandom} from '../createRandom';

export type Color = [red: number, green: number, blue: number];

interface Rectangle {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** Blends `color` into `image`. */
export function fillRectangle(
  image: RgbaImage,
  {left, top, width, height}: Rectangle,
  color: Color,
  opacity = 1,
) {
  const right = Math.min(left + width, image.width);
  const bottom = Math.min(top + height, image.height);
  for (let y = Math.max(top, 0); y < bottom; y++) {
    for (let x = Math.max(left, 0); x < right; x++) {
      const offset = (y * image.width + x) * 4;
      color.forEach((value, channel) => {
        const previous = image.data[offset + channel] ?? 0;
        image.data[offset + channel] = previous + (value - previous) * opacity;
      });
    }
  }
}

export function createImage(
  width: number,
  height: number,
  color: Color,
): RgbaImage {
  const image = {
    data: new Uint8Array(width * height * 4).fill(255),
    width,
    height,
  };
  fillRectangle(image, {left: 0, top: 0, width, height}, color);
  return image;
}

/** Covers `image` with squares of random brightness. */
export function drawRandomTiles(
  image: RgbaImage,
  sizePx: number,
  seed: number,
) {
  const random = createRandom(seed);
  for (let top = 0; top < image.height; top += sizePx) {
    for (let left = 0; left < image.width; left += sizePx) {
      const value = random() * 255;
      fillRectangle(image, {left, top, width: sizePx, height: sizePx}, [
        value,
        value,
        value,
      ]);
    }
  }
}

export function cropImage(
  image: RgbaImage,
  bounds: Partial<Rectangle>,
): RgbaImage {
  const {left = 0, top = 0} = bounds;
  const {width = image.width - left, height = image.height - top} = bounds;
  const data = new Uint8Array(width * height * 4);
  for (let y = 0; y < height; y++) {
    const offset = ((top + y) * image.width + left) * 4;
    data.set(image.data.subarray(offset, offset + width * 4), y * width * 4);
  }
  return {data, width, height};
}

/** Returns the fraction of pixel `index` that lies in [start, start + length). */
function calculateCoverage(index: number, start: number, length: number) {
  return Math.min(index + 1, start + length) - Math.max(index, start);
}

function averageChannel(
  image: RgbaImage,
  {left, top, width, height}: Rectangle,
  channel: number,
) {
  let sum = 0;
  for (let y = Math.floor(top); y < top + height; y++) {
    for (let x = Math.floor(left); x < left + width; x++) {
      sum +=
        (image.data[(y * image.width + x) * 4 + channel] ?? 0) *
        calculateCoverage(x, left, width) *
        calculateCoverage(y, top, height);
    }
  }
  return Math.round(sum / (width * height));
}

/** Resamples `image` to `ratio` times its size by area averaging. */
export function resizeImage(image: RgbaImage, ratio: number): RgbaImage {
  const width = Math.floor(image.width * ratio);
  const height = Math.floor(image.height * ratio);
  const data = new Uint8Array(width * height * 4).map((_, index) => {
    const pixelIndex = Math.floor(index / 4);
    const source = {
      left: (pixelIndex % width) / ratio,
      top: Math.floor(pixelIndex / width) / ratio,
      width: 1 / ratio,
      height: 1 / ratio,
    };
    return averageChannel(image, source, index % 4);
  });
  return {data, width, height};
}
