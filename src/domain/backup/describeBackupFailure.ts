import {match} from 'ts-pattern';

import {formatInteger} from '@/domain/format/numbers';
import {MAX_SCREENSHOTS_PER_LOCATION} from '@/models/screenshot';

import type {BackupFailure, BackupPath} from './BackupError';
import {formatByteCount} from './formatByteCount';

export interface FailureText {
  title: string;
  message: string;
}

const RECORD_LABELS: Record<PropertyKey, string> = {
  worlds: 'World',
  locations: 'Location',
  tags: 'Tag',
  locationTags: 'Location tag',
  portalLinks: 'Portal link',
  playerPositions: 'Saved position',
  screenshots: 'Screenshot',
};

/** Returns "Location 4", or "The file" for a path outside the collections. */
function describeRecord([name = '', index]: BackupPath): string {
  return typeof index === 'number'
    ? `${RECORD_LABELS[name]} ${formatInteger(index + 1)}`
    : 'The file';
}

function describeInvalidValue(path: BackupPath): string {
  const fieldName = path.at(-1);
  return typeof fieldName === 'string'
    ? `${describeRecord(path)} has a missing or invalid “${fieldName}”.`
    : `${describeRecord(path)} can’t be read.`;
}

function describeDamage(detail: string): FailureText {
  return {
    title: 'This backup is damaged',
    message: `${detail} Try another copy of it, or an earlier backup.`,
  };
}

export function describeBackupFailure(failure: BackupFailure): FailureText {
  return match(failure)
    .with({kind: 'foreignFile'}, () => ({
      title: 'This isn’t a Wayblock backup',
      message:
        'Choose a file that was saved from Backups. To add a list of locations, use Import instead.',
    }))
    .with({kind: 'newerVersion'}, () => ({
      title: 'This backup needs a newer Wayblock',
      message: 'Update the app, then restore it again.',
    }))
    .with({kind: 'truncated'}, () => ({
      title: 'This backup is incomplete',
      message:
        'The file ends too early, so it may not have finished copying. Download or copy it again.',
    }))
    .with({kind: 'invalidJson'}, () =>
      describeDamage('Part of the file can’t be read.'),
    )
    .with({kind: 'invalidValue'}, ({path}) =>
      describeDamage(describeInvalidValue(path)),
    )
    .with({kind: 'invalidReference'}, ({path}) =>
      describeDamage(
        `${describeRecord(path)} points to something that’s missing or doesn’t match.`,
      ),
    )
    .with({kind: 'duplicate'}, ({path}) =>
      describeDamage(`${describeRecord(path)} repeats an earlier one.`),
    )
    .with({kind: 'screenshotLimit'}, ({path}) =>
      describeDamage(
        `${describeRecord(path)} is over the limit of ${MAX_SCREENSHOTS_PER_LOCATION} for its location.`,
      ),
    )
    .with({kind: 'insufficientSpace'}, ({missingByteCount}) => ({
      title: 'Not enough storage',
      message: `Free up ${formatByteCount(missingByteCount)} on this phone and try again.`,
    }))
    .exhaustive();
}
