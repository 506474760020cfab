/** Offline speech. Neither method throws: unavailable speech is skipped. */
export interface SpeechSynthesizer {
  /** Replaces any current or queued utterance. */
  speakText(text: string): void;
  stopSpeech(): void;
}
