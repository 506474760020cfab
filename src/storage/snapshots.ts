import {fromBase64} from '@exodus/bytes/base64.js';
import {utf8toString} from '@exodus/bytes/utf8.js';
import {z} from 'zod';

import {timestampSchema} from '@/models/common';
import {
  COLLECTION_NAMES,
  type Database,
  databaseSchema,
} from '@/models/database';
import type {FileSystem} from '@/services/FileSystem';

import {parseVersionedJson, STORE_FORMAT_VERSION} from './formatVersion';
import {appendText, serializeMembers} from './jsonFiles';
import type {Manifest} from './manifest';
import {resolveDocumentPath} from './screenshotFiles';

const SNAPSHOT_DIRECTORY = 'snapshots';
const SNAPSHOT_NAME_PATTERN = /^snapshot\.(\d+)\.json$/;

/** A change to one of these requires a new snapshot. Positions change too often. */
export const SNAPSHOT_TRIGGER_NAMES = COLLECTION_NAMES.filter(
  name => name !== 'playerPositions',
);

const snapshotFileSchema = z.object({
  formatVersion: z.literal(STORE_FORMAT_VERSION),
  createdAt: timestampSchema,
  database: databaseSchema,
});

export interface Snapshot {
  createdAt: string;
  database: Database;
}

function getSnapshotDirectory(fileSystem: FileSystem): string {
  return resolveDocumentPath(fileSystem, SNAPSHOT_DIRECTORY);
}

function getSnapshotPath(fileSystem: FileSystem, revision: number): string {
  return `${getSnapshotDirectory(fileSystem)}/snapshot.${revision}.json`;
}

/** Returns the revision of the last transaction that requires a snapshot, or 0. */
export function getSnapshotRevision({collectionRevisions}: Manifest): number {
  return Math.max(
    ...SNAPSHOT_TRIGGER_NAMES.map(name => collectionRevisions[name] ?? 0),
  );
}

/** Resolves to the revisions that have a snapshot, newest first. */
export async function listSnapshotRevisions(
  fileSystem: FileSystem,
): Promise<number[]> {
  const fileNames = await fileSystem.listFileNames(
    getSnapshotDirectory(fileSystem),
  );
  return fileNames
    .flatMap(fileName => SNAPSHOT_NAME_PATTERN.exec(fileName)?.[1] ?? [])
    .map(Number)
    .sort((first, second) => second - first);
}

/** Rejects when the file is unreadable, has a newer format or has an invalid record. */
export async function readSnapshot(
  fileSystem: FileSystem,
  revision: number,
): Promise<Snapshot> {
  const base64 = await fileSystem.readBase64(
    getSnapshotPath(fileSystem, revision),
  );
  return parseVersionedJson(
    utf8toString(fromBase64(base64)),
    snapshotFileSchema,
  );
}

async function appendSnapshot(
  fileSystem: FileSystem,
  path: string,
  {createdAt, database}: Snapshot,
): Promise<void> {
  await appendText(
    fileSystem,
    path,
    `{"formatVersion":${STORE_FORMAT_VERSION},"createdAt":"${createdAt}","database":{`,
  );
  for (const chunk of serializeMembers(database)) {
    await appendText(fileSystem, path, chunk);
  }
  await appendText(fileSystem, path, '}}');
}

/** Writes the snapshot of `revision` unless it exists, and keeps one other. Calls must not overlap. */
export async function writeSnapshot(
  fileSystem: FileSystem,
  revision: number,
  snapshot: Snapshot,
): Promise<void> {
  const existingRevisions = await listSnapshotRevisions(fileSystem);
  if (existingRevisions.includes(revision)) {
    return;
  }
  const directory = getSnapshotDirectory(fileSystem);
  const temporaryPath = `${directory}/snapshot.tmp`;
  await fileSystem.createDirectory(directory);
  await fileSystem.deletePath(temporaryPath);
  try {
    await appendSnapshot(fileSystem, temporaryPath, snapshot);
    // Only a complete file gets a snapshot name.
    await fileSystem.moveFile(
      temporaryPath,
      getSnapshotPath(fileSystem, revision),
    );
  } finally {
    await fileSystem.deletePath(temporaryPath);
  }
  for (const oldRevision of existingRevisions.slice(1)) {
    await fileSystem.deletePath(getSnapshotPath(fileSystem, oldRevision));
  }
}
