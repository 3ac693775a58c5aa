import { elapsedMin, sleepStages } from '@abt/core';
import type { SleepEntries } from '@abt/engine';
import { useFormat } from '../../i18n/useFormat';
import { ListRow } from '../../ui/List';
import { useOpenSheet } from '../../ui/overlay/sheets';
import { EntriesScreen } from '../entries/EntriesScreen';
import type { EntryList } from '../entries/entryList';
import { useSourceLabel } from '../entries/useSourceLabel';
import { StageBar } from './parts';
import { SleepSheet } from './SleepSheet';
import { useSleepFormat } from './useSleepFormat';

function SleepRows({ entry: { id: date, sessions } }: { entry: SleepEntries }) {
  const format = useFormat();
  const sleepFormat = useSleepFormat();
  const sourceLabel = useSourceLabel();
  const openSheet = useOpenSheet();
  return sessions.map((session, index) => (
    <ListRow
      key={index}
      title={sleepFormat.duration(elapsedMin(session))}
      detail={format.facts(format.day(date), sleepFormat.span(session), sourceLabel(session))}
      onPress={() => openSheet(<SleepSheet session={session} />)}
    >
      <StageBar stages={sleepStages(session)} />
    </ListRow>
  ));
}

export const sleepEntries: EntryList<SleepEntries> = {
  subject: 'sleep',
  read: ({ sleep }, page) => sleep.entries(page),
  Row: SleepRows,
};

export function SleepEntriesScreen() {
  return <EntriesScreen list={sleepEntries} addSheet={<SleepSheet />} />;
}
