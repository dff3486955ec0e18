export interface PickedFile {
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

export interface FilePicker {
  /** Returns null when the user cancels. The file is readable until `deletePickedFiles`. */
  pickFile(): Promise<PickedFile | null>;
  /** Deletes the cache directory's copies of picked files. */
  deletePickedFiles(): Promise<void>;
  /** Deletes the cache directory's copy of the last shared file. */
  deleteSharedFiles(): Promise<void>;
}
