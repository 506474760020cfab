import {useEffect, useEffectEvent, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import type {CameraPreviewProps} from '@/services/Camera';

import {useCameraSettings} from './cameraSettings';
import type {GameSession} from './createGameSession';
import {GameScene} from './GameScene';
import {STEP_MS} from '../../test/simulator/player';

/** A capture's path contains its text after this prefix, so no file is written. */
export const CAPTURE_PATH_PREFIX = '/cache/capture/';

/** Runs and shows the simulated game while the camera is active. */
export function GamePreview({
  session,
  isActive,
  framing,
  captureIntervalMs,
  onCapture,
}: CameraPreviewProps & {session: GameSession}) {
  const isCovered = useCameraSettings().recognition === 'covered';
  const [frame, setFrame] = useState(session.getFrame);

  const captureFrameIfDue = useEffectEvent(
    (capturedAt: number, previousCapturedAt: number) => {
      if (
        captureIntervalMs === null ||
        capturedAt - previousCapturedAt < captureIntervalMs
      ) {
        return false;
      }
      const text = isCovered ? '' : session.getFrame().overlayText;
      onCapture({filePath: CAPTURE_PATH_PREFIX + text, capturedAt});
      return true;
    },
  );

  useEffect(() => {
    if (!isActive) {
      return;
    }
    session.syncWithApp();
    let gameTime = Date.now();
    let capturedAt = gameTime;
    const timer = setInterval(() => {
      // Timers run late on a busy machine, so the game catches up with the clock.
      for (; gameTime + STEP_MS <= Date.now(); gameTime += STEP_MS) {
        session.advanceStep();
      }
      setFrame(session.getFrame());
      if (captureFrameIfDue(gameTime, capturedAt)) {
        capturedAt = gameTime;
      }
    }, STEP_MS);
    return () => clearInterval(timer);
  }, [isActive, session]);

  return (
    <View style={styles.preview}>
      {!isCovered && <GameScene frame={frame} framing={framing} />}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {position: 'absolute', inset: 0, backgroundColor: '#15171C'},
});
