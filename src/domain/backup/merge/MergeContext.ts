import type {WorldRecords} from '@/models/backup';

export interface MergeContext {
  device: WorldRecords;
  backup: WorldRecords;
  /** The locations whose backup record won. */
  winnerIds: ReadonlySet<string>;
  /** Replaces the id of a backup record that a remaining device record uses. */
  createId: () => string;
}
