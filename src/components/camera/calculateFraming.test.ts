import fc from 'fast-check';

import {calculateFraming} from './calculateFraming';

test('centers the box by default', () => {
  expect(calculateFraming({width: 400, height: 300}).box).toEqual({
    x: 20,
    y: 75,
    width: 360,
    height: 150,
  });
});

test('keeps the box inside a preview of any size', () => {
  const lengthArbitrary = fc.integer({min: 100, max: 1400});
  const ratioArbitrary = fc.constantFrom(0.25, 0.5);
  fc.assert(
    fc.property(
      lengthArbitrary,
      lengthArbitrary,
      ratioArbitrary,
      (width, height, centerYRatio) => {
        const {box} = calculateFraming({width, height}, centerYRatio);
        return (
          box.x >= 0 &&
          box.y >= 0 &&
          box.x + box.width <= width &&
          box.y + box.height <= height
        );
      },
    ),
    {seed: 1},
  );
});
