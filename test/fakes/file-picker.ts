import type { FilePicker } from '@/services/backup/file-picker';

export function createFakeFilePicker(): FilePicker {
  return { pickFile: async () => null };
}
