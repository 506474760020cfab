import {useSetAtom, useStore} from 'jotai';

import {databaseAtom} from '@/atoms/database';
import {deleteWorldAtom} from '@/atoms/worlds';
import {formatCount} from '@/domain/format/numbers';
import {countWorldContents} from '@/domain/worlds/deleteWorld';
import type {Database} from '@/models/database';
import type {World} from '@/models/world';

import {ConfirmSheet} from './ConfirmSheet';

interface DeleteWorldSheetProps {
  /** Null hides the sheet. */
  world: World | null;
  onClose: () => void;
  onDeleted?: () => void;
}

function describeDeletion(database: Database, worldId: string): string {
  const counts = countWorldContents(database, worldId);
  if (counts.locationCount === 0) {
    return 'This world has no locations, so nothing else is deleted.';
  }
  const locations = formatCount(counts.locationCount, 'location');
  const portalLinks = formatCount(counts.portalLinkCount, 'portal link');
  const screenshots = formatCount(counts.screenshotCount, 'screenshot');
  return `This also deletes its ${locations}, ${portalLinks} and ${screenshots}. You can’t undo it.`;
}

export function DeleteWorldSheet({
  world,
  onClose,
  onDeleted,
}: DeleteWorldSheetProps) {
  const store = useStore();
  const deleteWorld = useSetAtom(deleteWorldAtom);

  function handleConfirm() {
    if (world && deleteWorld(world.id)) {
      onDeleted?.();
    }
  }

  return (
    <ConfirmSheet
      isVisible={world !== null}
      title={`Delete ${world?.name}?`}
      message={world ? describeDeletion(store.get(databaseAtom), world.id) : ''}
      confirmLabel="Delete world"
      isDestructive
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}
