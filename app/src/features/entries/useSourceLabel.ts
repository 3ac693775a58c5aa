import type { Source } from '@abt/core';
import { useTranslation } from 'react-i18next';
import { useEngineQuery } from '../../data/engine';

export interface SourcedRecord {
  source: Source;
  deviceId: string | null;
  edited?: boolean;
}

/** Says where a record came from, by the device's name where that is known. */
export function useSourceLabel() {
  const { t } = useTranslation();
  const devices = useEngineQuery(['devices', 'known'], (engine) => engine.devices.known());
  return (record: SourcedRecord) => {
    const source =
      devices.find(({ id }) => id === record.deviceId)?.name ??
      t(`entries.source.${record.source}`);
    return record.edited && record.source !== 'manual' ? t('entries.edited', { source }) : source;
  };
}
