import {useMemo, useState} from 'react';

import {
  EMPTY_FILTER,
  filterLocations,
  type LocationFilter,
} from '@/domain/locations/filterLocations';
import type {MapContent} from '@/domain/map/mapContent';
import type {RouteLeg} from '@/domain/map/routeLeg';
import {useLocationFilter} from '@/hooks/useLocationFilter';
import {usePlayerPosition} from '@/hooks/usePlayerPosition';
import {useWorldLocations} from '@/hooks/useWorldLocations';
import {DIMENSIONS} from '@/models/dimension';
import type {Location} from '@/models/location';
import type {ScreenParams} from '@/navigation/ScreenParams';

const NO_ROUTE_LEGS: RouteLeg[] = [];

function findPopulatedDimension(locations: Location[]) {
  return DIMENSIONS.find(dimension =>
    locations.some(location => location.dimension === dimension),
  );
}

export function useMapState({
  worldId,
  initialFilter = EMPTY_FILTER,
  routeLegs: allRouteLegs = NO_ROUTE_LEGS,
}: ScreenParams['Map']) {
  const world = useWorldLocations(worldId);
  const position = usePlayerPosition(worldId);
  const {filter, ...filterControls} = useLocationFilter(
    world.tags,
    initialFilter,
  );
  const [selectedLocation, setSelectedLocation] = useState<Location | null>(
    null,
  );
  const dimension =
    filter.dimension ??
    allRouteLegs[0]?.start.dimension ??
    position?.dimension ??
    findPopulatedDimension(world.locations) ??
    'overworld';
  const player = position?.dimension === dimension ? position : null;

  const dimensionLocations = useMemo(
    () => world.locations.filter(location => location.dimension === dimension),
    [world, dimension],
  );
  const locations = useMemo(
    () => filterLocations(dimensionLocations, filter, world.locationTags),
    [dimensionLocations, filter, world],
  );
  const routeLegs = useMemo(
    () => allRouteLegs.filter(leg => leg.start.dimension === dimension),
    [allRouteLegs, dimension],
  );
  const content = useMemo<MapContent>(
    () => ({dimension, locations, selectedLocation, player, routeLegs}),
    [dimension, locations, selectedLocation, player, routeLegs],
  );

  function updateFilter(changes: Partial<LocationFilter>) {
    setSelectedLocation(null);
    filterControls.updateFilter(changes);
  }

  return {
    worldId,
    content,
    position,
    unfilteredCount: dimensionLocations.length,
    otherRouteDimension: allRouteLegs
      .map(leg => leg.start.dimension)
      .find(legDimension => legDimension !== dimension),
    filterControls: {
      ...filterControls,
      filter: {...filter, dimension},
      updateFilter,
    },
    setSelectedLocation,
  };
}

export type MapState = ReturnType<typeof useMapState>;
