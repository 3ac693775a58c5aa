import type { HeartRateDay } from '@abt/core';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { ListRow } from '../../ui/List';
import { useOpenSheet } from '../../ui/overlay/sheets';
import { EntriesScreen } from '../entries/EntriesScreen';
import type { EntryList } from '../entries/entryList';
import { useSourceLabel } from '../entries/useSourceLabel';
import { HeartRateSheet } from './HeartRateSheet';
import { useHeartRateFormat } from './useHeartRateFormat';

function HeartRateRow({ entry }: { entry: HeartRateDay }) {
  const format = useFormat();
  const { extremes, mean } = useHeartRateFormat();
  const sourceLabel = useSourceLabel();
  const openSheet = useOpenSheet();
  return (
    <ListRow
      title={format.facts(format.text(extremes(entry)), mean(entry))}
      detail={format.facts(format.day(entry.date), sourceLabel(entry))}
      onPress={() => openSheet(<HeartRateSheet day={entry} />)}
    />
  );
}

const heartRateEntries: EntryList<HeartRateDay> = {
  subject: 'heart',
  name: 'heartRate',
  read: ({ heartRate }, page) => heartRate.entries(page),
  Row: HeartRateRow,
};

export function HeartRateEntriesScreen() {
  const { t } = useTranslation();
  return <EntriesScreen list={heartRateEntries} overline={t('healthStore.type.heartRate')} />;
}
