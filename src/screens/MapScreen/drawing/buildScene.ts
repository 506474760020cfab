import type {SkPicture} from '@shopify/react-native-skia';

import type {Cluster} from '@/domain/map/clusterLocations';
import {layOutLabels} from '@/domain/map/layOutLabels';
import {clusterContent, type MapContent} from '@/domain/map/mapContent';
import {getRingDistances} from '@/domain/map/mapScale';
import {listRoutePoints, type RouteLeg} from '@/domain/map/routeLeg';
import {convertToScreen, type Viewport} from '@/domain/map/viewport';
import type {HorizontalPoint} from '@/models/coordinates';

import type {MapAssets} from './createMapAssets';
import type {TextSprite} from './createTextSprite';
import type {MarkerSprite} from './markerSprites';

/** The input of the UI thread. Its size depends on the screen area, not on the location count. */
export interface MapScene {
  /** The viewport for which the locations were clustered and labelled. */
  layoutViewport: Viewport;
  paints: MapAssets['paints'];
  routeLegs: RouteLeg[];
  /** `distance` is the radius in blocks. */
  rings: (HorizontalPoint & {distance: number})[];
  /** In paint order. `offsetY` is in points. */
  sprites: (HorizontalPoint & {picture: SkPicture; offsetY: number})[];
}

interface Marker {
  point: HorizontalPoint;
  sprite: MarkerSprite | null;
  label: TextSprite | null;
}

function createClusterMarker(cluster: Cluster, assets: MapAssets): Marker {
  const {locations} = cluster;
  if (locations.length > 1) {
    const sprite = assets.getClusterSprite(locations.length);
    return {point: cluster, sprite, label: null};
  }
  return {
    point: cluster,
    sprite: assets.getLocationSprite(locations[0].category),
    label: assets.getNameLabel(locations[0].name),
  };
}

/** Returns the markers from front to back, which is also the priority of their labels. */
function listMarkers(
  content: MapContent,
  viewport: Viewport,
  assets: MapAssets,
): Marker[] {
  const {selectedLocation, player, routeLegs} = content;
  const selectedMarker = selectedLocation && {
    point: selectedLocation,
    sprite: assets.getSelectedSprite(selectedLocation.category),
    label: assets.getNameLabel(selectedLocation.name),
  };
  const playerMarker = player && {
    point: player,
    sprite: assets.getPlayerSprite(player.facingDeg),
    label: null,
  };
  const clusterMarkers = clusterContent(content, viewport)
    .filter(cluster =>
      cluster.locations.some(({id}) => id !== selectedLocation?.id),
    )
    .map(cluster => createClusterMarker(cluster, assets));
  const waypointMarkers = listRoutePoints(routeLegs).map(point => ({
    point,
    sprite: assets.waypointSprite,
    label: null,
  }));
  return [
    selectedMarker,
    playerMarker,
    ...clusterMarkers,
    ...waypointMarkers,
  ].filter(marker => marker !== null);
}

function layOutSprites(markers: Marker[], viewport: Viewport) {
  const labelOffsets = layOutLabels(
    markers.map(({point, sprite, label}) => ({
      ...convertToScreen(viewport, point),
      radius: sprite?.radius ?? 0,
      label,
    })),
  );
  const sprites: MapScene['sprites'] = [];
  markers.forEach(({point: {x, z}, sprite, label}, index) => {
    const offsetY = labelOffsets[index];
    if (sprite) {
      sprites.push({x, z, picture: sprite.picture, offsetY: 0});
    }
    if (label && offsetY) {
      sprites.push({x, z, picture: label.picture, offsetY});
    }
  });
  return sprites.reverse();
}

export function buildScene(
  content: MapContent,
  viewport: Viewport,
  assets: MapAssets,
): MapScene {
  const {player, routeLegs} = content;
  const rings = player
    ? getRingDistances(viewport.span).map(distance => ({
        x: player.x,
        z: player.z,
        distance,
      }))
    : [];
  const ringMarkers = rings.map(({x, z, distance}) => ({
    point: {x, z: z + distance},
    sprite: null,
    label: assets.getRingLabel(distance),
  }));
  const markers = listMarkers(content, viewport, assets).concat(ringMarkers);
  const sprites = layOutSprites(markers, viewport);
  return {
    layoutViewport: viewport,
    paints: assets.paints,
    routeLegs,
    rings,
    sprites,
  };
}
