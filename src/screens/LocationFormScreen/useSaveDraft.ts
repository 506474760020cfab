import {useSetAtom, useStore} from 'jotai';
import {useState} from 'react';

import {locationsAtom} from '@/atoms/database';
import {type LocationDraft, saveLocationAtom} from '@/atoms/locations';
import {useSingleSubmit} from '@/hooks/useSingleSubmit';

import {listSaveWarnings, type SaveWarning} from './saveWarnings';

interface PendingSave {
  draft: LocationDraft;
  warnings: SaveWarning[];
}

/** Saves a draft once, after its warnings are confirmed. Pass `warningSheetProps` to a `ConfirmSheet`. */
export function useSaveDraft(onSaved: () => void) {
  const store = useStore();
  const saveLocation = useSetAtom(saveLocationAtom);
  const [pendingSave, setPendingSave] = useState<PendingSave | null>(null);
  const [isSaving, setIsSaving] = useState(false);

  const commitDraft = useSingleSubmit(async (draft: LocationDraft) => {
    setIsSaving(true);
    const isSaved = await saveLocation(draft);
    setIsSaving(false);
    if (isSaved) {
      onSaved();
    }
    return isSaved;
  });

  function continueSave(draft: LocationDraft, warnings: SaveWarning[]) {
    if (warnings.length > 0) {
      setPendingSave({draft, warnings});
    } else {
      commitDraft(draft);
    }
  }

  const warning = pendingSave?.warnings[0];
  return {
    isSaving,
    saveDraft: (draft: LocationDraft) =>
      continueSave(draft, listSaveWarnings(store.get(locationsAtom), draft)),
    warningSheetProps: {
      isVisible: pendingSave !== null,
      title: warning?.title ?? '',
      message: warning?.message ?? '',
      confirmLabel: warning?.confirmLabel ?? '',
      cancelLabel: 'Keep editing',
      onClose: () => setPendingSave(null),
      onConfirm: () =>
        pendingSave &&
        continueSave(pendingSave.draft, pendingSave.warnings.slice(1)),
    },
  };
}
