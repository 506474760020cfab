import {unsafeUniformIntDistribution, xoroshiro128plus} from 'pure-rand';

const RESOLUTION = 2 ** 30;

/** Returns a uniformly distributed value in [0, 1). */
export type Random = () => number;

export function createRandom(seed: number): Random {
  const generator = xoroshiro128plus(seed);
  // Without a jump, consecutive seeds produce nearly equal first values.
  generator.unsafeJump?.();
  return () =>
    unsafeUniformIntDistribution(0, RESOLUTION - 1, generator) / RESOLUTION;
}
