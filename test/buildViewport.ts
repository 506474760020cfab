import type {Viewport} from '@/domain/map/viewport';

/** By default one block is one point, and the origin is at the screen point (200, 400). */
export function buildViewport(overrides: Partial<Viewport> = {}): Viewport {
  return {x: 0, z: 0, span: 400, width: 400, height: 800, ...overrides};
}
