import type { StepEntries } from '@abt/engine';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { ListRow } from '../../ui/List';
import { useOpenSheet } from '../../ui/overlay/sheets';
import { EntriesScreen } from '../entries/EntriesScreen';
import type { EntryList } from '../entries/entryList';
import { useSourceLabel } from '../entries/useSourceLabel';
import { StepsSheet } from './StepsSheet';
import { useStepsFormat } from './useStepsFormat';

function StepRows({ entry: { counted, others } }: { entry: StepEntries }) {
  const { t } = useTranslation();
  const format = useFormat();
  const steps = useStepsFormat();
  const sourceLabel = useSourceLabel();
  const openSheet = useOpenSheet();
  return (counted ? [counted, ...others] : others).map((day, index) => (
    <ListRow
      key={index}
      title={steps.text(day.steps)}
      titleColor={day === counted ? 'ink' : 'muted'}
      detail={format.facts(
        format.day(day.date),
        sourceLabel(day),
        day !== counted && t('activity.notCounted'),
      )}
      onPress={() => openSheet(<StepsSheet day={day} />)}
    />
  ));
}

export const stepEntries: EntryList<StepEntries> = {
  subject: 'activity',
  read: ({ activity }, page) => activity.entries(page),
  Row: StepRows,
};

export function StepEntriesScreen() {
  return <EntriesScreen list={stepEntries} addSheet={<StepsSheet />} />;
}
