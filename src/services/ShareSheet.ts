/** `unconfirmed`: the platform does not report whether the content was delivered. */
export type ShareOutcome = 'completed' | 'unconfirmed' | 'cancelled';

export interface ShareSheet {
  shareText(text: string): Promise<void>;
  /** Each path must be inside the cache directory. */
  shareFiles(filePaths: string[], text?: string): Promise<ShareOutcome>;
}
