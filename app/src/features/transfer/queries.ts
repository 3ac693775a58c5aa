import { useEngineQuery } from '../../data/engine';

export const useBackupStatus = () =>
  useEngineQuery(['transfer', 'backupStatus'], ({ transfer }) => transfer.backupStatus());

export const useLastImport = () =>
  useEngineQuery(['transfer', 'lastImport'], ({ transfer }) => transfer.lastImport());

export const useInterruptedFile = () =>
  useEngineQuery(['transfer', 'interruptedFile'], ({ transfer }) => transfer.interruptedFile());
