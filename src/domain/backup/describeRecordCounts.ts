import {formatCount} from '@/domain/format/numbers';
import type {WorldRecords} from '@/models/backup';

/** Returns "2 worlds, 24 locations and 3 screenshots". */
export function describeRecordCounts(records: WorldRecords): string {
  const worlds = formatCount(records.worlds.length, 'world');
  const locations = formatCount(records.locations.length, 'location');
  const screenshots = formatCount(records.screenshots.length, 'screenshot');
  return `${worlds}, ${locations} and ${screenshots}`;
}
