import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import type { ShareSheet } from '@/services/sharing/share-sheet';
import { deleteCacheDirectory, SHARE_DIRECTORY_NAME } from './cache-directories';

/** The receiving app may read a file after the sheet closes, so each share deletes the one before. */
function createEmptyShareDirectory(): Directory {
  deleteCacheDirectory(SHARE_DIRECTORY_NAME);
  const directory = new Directory(Paths.cache, SHARE_DIRECTORY_NAME);
  directory.create();
  return directory;
}

export const deviceShareSheet: ShareSheet = {
  async shareText(text, subject) {
    // Android takes the subject from `title`, iOS from the options.
    const { action } = await Share.share({ message: text, title: subject }, { subject });
    if (Platform.OS === 'android') return 'unknown';
    return action === Share.sharedAction ? 'shared' : 'dismissed';
  },

  async shareFile({ fileName, mimeType, source }) {
    const file = new File(createEmptyShareDirectory(), fileName);
    if ('text' in source) await file.write(source.text);
    else await new File(source.uri).move(file);
    await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
  },
};
