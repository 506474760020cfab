import type {Dimension} from '@/models/dimension';

/** Suggestions only: a location can store any text as its biome. */
// prettier-ignore
export const BIOMES: Record<Dimension, readonly string[]> = {
  overworld: [
    'Badlands', 'Bamboo Jungle', 'Beach', 'Birch Forest', 'Cherry Grove',
    'Cold Ocean', 'Dark Forest', 'Deep Cold Ocean', 'Deep Dark',
    'Deep Frozen Ocean', 'Deep Lukewarm Ocean', 'Deep Ocean', 'Desert',
    'Dripstone Caves', 'Eroded Badlands', 'Flower Forest', 'Forest',
    'Frozen Ocean', 'Frozen Peaks', 'Frozen River', 'Grove', 'Ice Spikes',
    'Jagged Peaks', 'Jungle', 'Lukewarm Ocean', 'Lush Caves', 'Mangrove Swamp',
    'Meadow', 'Mushroom Fields', 'Ocean', 'Old Growth Birch Forest',
    'Old Growth Pine Taiga', 'Old Growth Spruce Taiga', 'Pale Garden', 'Plains',
    'River', 'Savanna', 'Savanna Plateau', 'Snowy Beach', 'Snowy Plains',
    'Snowy Slopes', 'Snowy Taiga', 'Sparse Jungle', 'Stony Peaks',
    'Stony Shore', 'Sunflower Plains', 'Swamp', 'Taiga', 'Warm Ocean',
    'Windswept Forest', 'Windswept Gravelly Hills', 'Windswept Hills',
    'Windswept Savanna', 'Wooded Badlands',
  ],
  nether: [
    'Basalt Deltas', 'Crimson Forest', 'Nether Wastes', 'Soul Sand Valley',
    'Warped Forest',
  ],
  end: [
    'End Barrens', 'End Highlands', 'End Midlands', 'Small End Islands',
    'The End',
  ],
};
