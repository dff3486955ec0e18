import type { PickedFile } from '@/services/backup/file-picker';

export function createPickedFile(content: string | Uint8Array): PickedFile {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return { sizeBytes: bytes.length, readBytes: async () => bytes };
}

export function createFakeFilePicker() {
  const filePicker = {
    /** What the user picks; null cancels. */
    selectedFile: null as PickedFile | null,
    pickedCopyCount: 0,
    async pickFile() {
      if (filePicker.selectedFile) filePicker.pickedCopyCount += 1;
      return filePicker.selectedFile;
    },
    async deletePickedFiles() {
      filePicker.pickedCopyCount = 0;
    },
    deleteSharedFiles: jest.fn(async () => undefined),
  };
  return filePicker;
}
