/** `unconfirmed`: the platform reports that a target was selected, but not that it received the content. */
export type ShareOutcome = 'completed' | 'unconfirmed' | 'cancelled';

export interface ShareSheet {
  shareText(text: string): Promise<void>;
  /** Each path must be inside the cache directory. */
  shareFiles(filePaths: string[], text?: string): Promise<ShareOutcome>;
}
