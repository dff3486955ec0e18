export interface PickedFile {
  sizeBytes: number;
  readText(): Promise<string>;
}

export interface FilePicker {
  /** Returns null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
