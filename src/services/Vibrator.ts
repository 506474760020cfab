export interface Vibrator {
  triggerVibration(): void;
}
