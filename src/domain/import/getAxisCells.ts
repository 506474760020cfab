import type {Axis} from '@/models/coordinates';

import type {ColumnMapping} from './columnMapping';
import {type Cell, getCell, getCellText} from './importTable';
import {splitCoordinates} from './values/splitCoordinates';

/** Returns null when the `coordinates` cell does not hold two or three values. */
export function getAxisCells(
  cells: Cell[],
  mapping: ColumnMapping,
): Record<Axis, Cell> | null {
  const y = getCell(cells, mapping.y);
  if (mapping.coordinates === undefined) {
    return {x: getCell(cells, mapping.x), y, z: getCell(cells, mapping.z)};
  }
  const axes = splitCoordinates(getCellText(cells[mapping.coordinates]));
  return axes && {x: axes.x, y: axes.y || y, z: axes.z};
}
