import type { FilePicker } from '@/services/backup/file-picker';

export const previewFilePicker: FilePicker = { pickFile: async () => null };
