import {calculateDistance} from '@/domain/guidance/distance';
import type {HorizontalPoint} from '@/models/coordinates';
import type {Location} from '@/models/location';

import {getPointsPerBlock, type Viewport} from './viewport';

/** The least distance between two markers, in points. */
export const MARKER_SPACING = 44;
/** Clustering extends this many points past each edge, so that panning reveals finished markers. */
export const OVERSCAN_MARGIN = 300;

/** One marker. It is located at its first location. */
export interface Cluster extends HorizontalPoint {
  locations: [Location, ...Location[]];
}

/** Cell indexes wrap at this count. A collision only adds a distance check. */
const GRID_CELL_COUNT = 1024;
const NEIGHBOR_OFFSETS = [-1, 0, 1];

function getCellKey(column: number, row: number): number {
  return (column % GRID_CELL_COUNT) * GRID_CELL_COUNT + (row % GRID_CELL_COUNT);
}

function cullLocations(locations: Location[], viewport: Viewport) {
  const pointsPerBlock = getPointsPerBlock(viewport);
  const maxDeltaX = (viewport.width / 2 + OVERSCAN_MARGIN) / pointsPerBlock;
  const maxDeltaZ = (viewport.height / 2 + OVERSCAN_MARGIN) / pointsPerBlock;
  return locations.filter(
    location =>
      Math.abs(location.x - viewport.x) <= maxDeltaX &&
      Math.abs(location.z - viewport.z) <= maxDeltaZ,
  );
}

/**
 * Clusters the locations on and around the screen, in linear time.
 * A location joins the first cluster within MARKER_SPACING, or starts a new one.
 */
export function clusterLocations(
  locations: Location[],
  viewport: Viewport,
): Cluster[] {
  const radius = MARKER_SPACING / getPointsPerBlock(viewport);
  const clusters: Cluster[] = [];
  // A cluster is listed in its cell and the eight around it, so a search reads one cell.
  const clustersByCell = new Map<number, Cluster[]>();

  function addCluster(cluster: Cluster, column: number, row: number) {
    clusters.push(cluster);
    for (const columnOffset of NEIGHBOR_OFFSETS) {
      for (const rowOffset of NEIGHBOR_OFFSETS) {
        const key = getCellKey(column + columnOffset, row + rowOffset);
        clustersByCell.set(
          key,
          (clustersByCell.get(key) ?? []).concat(cluster),
        );
      }
    }
  }

  cullLocations(locations, viewport).forEach(location => {
    const {x, z} = location;
    const column = Math.floor(x / radius);
    const row = Math.floor(z / radius);
    const nearbyCluster = clustersByCell
      .get(getCellKey(column, row))
      ?.find(cluster => calculateDistance(cluster, location) < radius);
    if (nearbyCluster) {
      nearbyCluster.locations.push(location);
    } else {
      addCluster({x, z, locations: [location]}, column, row);
    }
  });
  return clusters;
}

/** False when all locations share one X and Z, so that no zoom separates them. */
export function canExpandCluster({x, z, locations}: Cluster): boolean {
  return locations.some(location => location.x !== x || location.z !== z);
}
