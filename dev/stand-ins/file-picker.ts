import type { FilePicker, PickedFile } from '@/services/backup/file-picker';

function toPickedFile(file: File): PickedFile {
  return {
    sizeBytes: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

/** The browser's file dialog. A page makes no copies, so there are none to delete. */
export const previewFilePicker: FilePicker = {
  pickFile: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.onchange = () => resolve(input.files?.[0] ? toPickedFile(input.files[0]) : null);
      input.oncancel = () => resolve(null);
      input.click();
    }),
  deletePickedFiles: async () => undefined,
  deleteSharedFiles: async () => undefined,
};
