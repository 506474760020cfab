/**
 * Unites two lists by key. A backup record wins when the device has no record
 * with its key, or an older one. `winners` lists those backup records.
 */
export function mergeByUpdatedAt<Entity extends {updatedAt: string}>(
  deviceRecords: Entity[],
  backupRecords: Entity[],
  keyName: keyof Entity,
) {
  const recordsByKey = new Map(
    deviceRecords.map(record => [record[keyName], record]),
  );
  const winners = backupRecords.filter(record => {
    const deviceRecord = recordsByKey.get(record[keyName]);
    return !deviceRecord || record.updatedAt > deviceRecord.updatedAt;
  });
  winners.forEach(record => recordsByKey.set(record[keyName], record));
  return {records: Array.from(recordsByKey.values()), winners};
}
