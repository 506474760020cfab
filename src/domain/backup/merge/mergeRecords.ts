import type {WorldRecords} from '@/models/backup';
import type {Screenshot} from '@/models/screenshot';

import {mergeByUpdatedAt} from './mergeByUpdatedAt';
import type {MergeContext} from './MergeContext';
import {mergePortalLinks} from './mergePortalLinks';
import {mergeTags} from './mergeTags';
import {mergeWorlds} from './mergeWorlds';

function mergeScreenshots({
  device,
  backup,
  winnerIds,
  createId,
}: MergeContext): Screenshot[] {
  const deviceScreenshots = device.screenshots.filter(
    ({locationId}) => !winnerIds.has(locationId),
  );
  const deviceIds = new Set(deviceScreenshots.map(({id}) => id));
  const backupScreenshots = backup.screenshots
    .filter(({locationId}) => winnerIds.has(locationId))
    .map(screenshot =>
      deviceIds.has(screenshot.id)
        ? {...screenshot, id: createId()}
        : screenshot,
    );
  return deviceScreenshots.concat(backupScreenshots);
}

/** Keeps the newer of two records with one id. A location brings its tags, screenshots and link. */
export function mergeRecords(
  device: WorldRecords,
  backup: WorldRecords,
  createId: () => string,
): WorldRecords {
  const {records: locations, winners} = mergeByUpdatedAt(
    device.locations,
    backup.locations,
    'id',
  );
  const winnerIds = new Set(winners.map(location => location.id));
  const context = {device, backup, winnerIds, createId};
  return {
    worlds: mergeWorlds(device.worlds, backup.worlds),
    locations,
    ...mergeTags(context),
    screenshots: mergeScreenshots(context),
    portalLinks: mergePortalLinks(context, locations),
    playerPositions: mergeByUpdatedAt(
      device.playerPositions,
      backup.playerPositions,
      'worldId',
    ).records,
  };
}

/** Counts the locations that `mergeRecords` would add and replace. */
export function countMergedLocations(
  device: WorldRecords,
  backup: WorldRecords,
) {
  const {records, winners} = mergeByUpdatedAt(
    device.locations,
    backup.locations,
    'id',
  );
  const addedCount = records.length - device.locations.length;
  return {addedCount, replacedCount: winners.length - addedCount};
}
