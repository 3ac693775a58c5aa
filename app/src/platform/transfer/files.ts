import type { Files } from '@abt/engine';
import type * as DocumentPicker from 'expo-document-picker';
import type * as FileSystem from 'expo-file-system';
import type * as Sharing from 'expo-sharing';
import { CACHE_DIRECTORIES, removeCacheDirectory } from '../cacheDirectories';

interface Libraries {
  picker: Pick<typeof DocumentPicker, 'getDocumentAsync'>;
  fileSystem: Pick<typeof FileSystem, 'Directory' | 'File' | 'FileMode' | 'Paths'>;
  sharing: Pick<typeof Sharing, 'shareAsync'>;
}

const UTI_BY_MIME_TYPE = {
  'text/csv': 'public.comma-separated-values-text',
  'application/zip': 'public.zip-archive',
};

/** The file system's calls are synchronous, and throw. */
const promised = <T>(work: () => T) => Promise.resolve().then(work);

export function createFiles({ picker, fileSystem, sharing }: Libraries): Files {
  const { File, FileMode, Paths } = fileSystem;
  const removeDirectories = (names: string[]) =>
    promised(() => {
      for (const name of names) removeCacheDirectory(fileSystem, name);
    });

  return {
    async pick() {
      // Any type, since Android's providers label CSV in many ways. A copy, since a cloud
      // provider's stream has no size and cannot seek.
      const { assets } = await picker.getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
      if (!assets?.[0]) return null;
      const copy = new File(assets[0].uri);
      const handle = copy.open(FileMode.ReadOnly);
      return {
        name: assets[0].name,
        size: copy.size,
        read: (offset, length) =>
          promised(() => {
            handle.offset = offset;
            return handle.readBytes(length);
          }),
        close() {
          handle.close();
          if (copy.exists) copy.delete();
        },
      };
    },

    async share({ name, mimeType, chunks }) {
      const file = new File(Paths.cache, CACHE_DIRECTORIES.exports, name);
      file.create({ intermediates: true, overwrite: true });
      const handle = file.open(FileMode.WriteOnly);
      try {
        for (const chunk of chunks) handle.writeBytes(chunk);
      } finally {
        handle.close();
      }
      // The file stays: on Android the receiving app may read it after the sheet has closed.
      await sharing.shareAsync(file.uri, { mimeType, UTI: UTI_BY_MIME_TYPE[mimeType] });
    },

    removePicked: () => removeDirectories([CACHE_DIRECTORIES.documentPicker]),
    removeCopies: () => removeDirectories(Object.values(CACHE_DIRECTORIES)),
  };
}
