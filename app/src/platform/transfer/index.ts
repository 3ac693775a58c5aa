import type { TransferPorts } from '@abt/engine';
import * as picker from 'expo-document-picker';
import * as fileSystem from 'expo-file-system';
import * as sharing from 'expo-sharing';
import { createFiles } from './files';

export function createTransferPorts(): TransferPorts {
  return { files: createFiles({ picker, fileSystem, sharing }) };
}
