import { Directory, Paths } from 'expo-file-system';

export const SHARE_DIRECTORY_NAME = 'shared';
/** expo-document-picker copies each picked file here, on both platforms. */
export const PICKER_DIRECTORY_NAME = 'DocumentPicker';

export function deleteCacheDirectory(name: string): void {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}
