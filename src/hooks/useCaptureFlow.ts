import {useSetAtom} from 'jotai';
import {useState} from 'react';

import {savePlayerPositionAtom} from '@/atoms/playerPosition';
import {toastAtom} from '@/atoms/toast';
import {formatCoordinates} from '@/domain/format/numbers';
import {
  type AcceptedReading,
  createScannedPose,
} from '@/domain/scan/createScannedPose';
import type {CaptureParams, LocationPrefill} from '@/navigation/ScreenParams';
import {useAppNavigation} from '@/navigation/useAppNavigation';

import {usePlayerPosition} from './usePlayerPosition';

export type CaptureFlow = ReturnType<typeof useCaptureFlow>;

/** The ways out of Scan and Gallery, which depend on the purpose that opened them. */
export function useCaptureFlow({worldId, purpose}: CaptureParams) {
  const navigation = useAppNavigation();
  const playerPosition = usePlayerPosition(worldId);
  const savePlayerPosition = useSetAtom(savePlayerPositionAtom);
  const showToast = useSetAtom(toastAtom);
  const [isEditorVisible, setIsEditorVisible] = useState(false);

  /** Scan and Gallery open each other, so more than one can be on top of the stack. */
  function closeCaptureScreens() {
    const captureRoutes = navigation
      .getState()
      .routes.filter(({name}) => name === 'Scan' || name === 'Gallery');
    // The second tap of a double tap finds none.
    if (captureRoutes.length > 0) {
      navigation.pop(captureRoutes.length);
    }
  }

  function openForm(prefill: LocationPrefill) {
    if (purpose === 'openForm') {
      navigation.popTo('LocationForm', {worldId, prefill}, {merge: true});
    } else {
      closeCaptureScreens();
      navigation.navigate('LocationForm', {worldId, prefill});
    }
  }

  /** Returns false when the write fails. */
  function savePosition(reading: AcceptedReading): boolean {
    const now = new Date();
    const pose = createScannedPose(reading, playerPosition, now.getTime());
    const isSaved = savePlayerPosition({
      ...pose,
      worldId,
      updatedAt: now.toISOString(),
    });
    // A screen that asked for the position shows it.
    if (isSaved && purpose !== 'position') {
      showToast({message: `Your position is now ${formatCoordinates(pose)}.`});
    }
    return isSaved;
  }

  function openManualEntry() {
    if (purpose === 'position') {
      setIsEditorVisible(true);
    } else {
      openForm({reading: null});
    }
  }

  return {
    worldId,
    purpose,
    defaultDimension: playerPosition?.dimension ?? 'overworld',
    closeCaptureScreens,
    openForm,
    savePosition,
    openManualEntry,
    positionEditorProps: {
      worldId,
      isVisible: isEditorVisible,
      onClose: () => setIsEditorVisible(false),
      onSaved: closeCaptureScreens,
    },
  };
}
