/** On Android the manifest sees to this. On iOS, Metro takes `index.ios.ts`. */
export const keepDatabaseOutOfBackups = (): Promise<void> => Promise.resolve();
