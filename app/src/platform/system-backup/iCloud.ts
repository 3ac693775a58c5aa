import type * as FileSystem from 'expo-file-system';
import type { IOSApi } from 'react-native-blob-util';

interface Libraries {
  fileSystem: Pick<typeof FileSystem, 'Directory'>;
  ios: Pick<IOSApi, 'excludeFromBackupKey'>;
}

/** The mark on a folder covers all in it, SQLite's journals too. It needs the folder to exist. */
export async function excludeFolderFromICloud({ fileSystem, ios }: Libraries, path: string) {
  new fileSystem.Directory(`file://${encodeURI(path)}`).create({ idempotent: true });
  await ios.excludeFromBackupKey(encodeURI(path));
}
