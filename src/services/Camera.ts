import type {ComponentType} from 'react';

export interface CameraPermission {
  status: 'undetermined' | 'granted' | 'denied';
  requestPermission(): Promise<void>;
}

/**
 * The framing box within the preview in which the player aimed it, in points.
 * It is independent of the current view size, so a preview that shrinks to a
 * thumbnail continues to capture the same part of the frame.
 */
export interface CameraFraming {
  previewWidth: number;
  previewHeight: number;
  box: {x: number; y: number; width: number; height: number};
}

/** An upright image of the framing box. The receiver deletes the file. */
export interface CameraCapture {
  filePath: string;
  /** Milliseconds since the Unix epoch. */
  capturedAt: number;
}

export interface CameraPreviewProps {
  isActive: boolean;
  framing: CameraFraming;
  /** Minimum time between captures. Null shows the preview without capturing. */
  captureIntervalMs: number | null;
  onCapture(capture: CameraCapture): void;
  onError(error: Error): void;
}

export interface Camera {
  usePermission(): CameraPermission;
  /** False when the device has no back camera. */
  useIsAvailable(): boolean;
  openPermissionSettings(): Promise<void>;
  /** Fills its parent, cropping the frame to cover it. Handles pinch zoom and tap to focus. */
  Preview: ComponentType<CameraPreviewProps>;
}
