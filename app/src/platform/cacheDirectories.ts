import type * as FileSystem from 'expo-file-system';

/** The subdirectories of the cache that can hold health data. */
export const CACHE_DIRECTORIES = {
  exports: 'exports',
  // expo-document-picker and expo-print choose these names, on both platforms.
  documentPicker: 'DocumentPicker',
  print: 'Print',
};

export function removeCacheDirectory(
  { Directory, Paths }: Pick<typeof FileSystem, 'Directory' | 'Paths'>,
  name: string,
) {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}
