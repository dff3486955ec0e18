import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { FilePicker } from '@/services/backup/file-picker';
import {
  deleteCacheDirectory,
  PICKER_DIRECTORY_NAME,
  SHARE_DIRECTORY_NAME,
} from './cache-directories';

export const deviceFilePicker: FilePicker = {
  async pickFile() {
    // Mail apps and messengers relabel JSON files, so the content decides, not the type.
    const asset = (await getDocumentAsync({ type: '*/*' })).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { sizeBytes: file.size, readBytes: () => file.bytes() };
  },

  async deletePickedFiles() {
    deleteCacheDirectory(PICKER_DIRECTORY_NAME);
  },

  async deleteSharedFiles() {
    deleteCacheDirectory(SHARE_DIRECTORY_NAME);
  },
};
