/** Android reports `unknown`: it does not tell whether a share completed. */
export type ShareOutcome = 'shared' | 'dismissed' | 'unknown';

export interface SharedFile {
  fileName: string;
  mimeType: string;
  /** The file's text, or the URI of a temporary file that is moved to `fileName`. */
  source: { text: string } | { uri: string };
}

export interface ShareSheet {
  shareText(text: string, subject: string): Promise<ShareOutcome>;
  /** Resolves when the sheet closes. Neither platform tells whether the file was taken. */
  shareFile(file: SharedFile): Promise<void>;
}
