import * as fileSystem from 'expo-file-system';
import { defaultDatabaseDirectory } from 'expo-sqlite';
import BlobUtil from 'react-native-blob-util';
import { excludeFolderFromICloud } from './iCloud';

export const keepDatabaseOutOfBackups = (): Promise<void> =>
  excludeFolderFromICloud({ fileSystem, ios: BlobUtil.ios }, String(defaultDatabaseDirectory));
