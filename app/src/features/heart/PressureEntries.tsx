import { takenMoment, type PressureReading } from '@abt/core';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { ListRow } from '../../ui/List';
import { useOpenSheet } from '../../ui/overlay/sheets';
import { Text } from '../../ui/Text';
import { EntriesScreen } from '../entries/EntriesScreen';
import type { EntryList } from '../entries/entryList';
import { useSourceLabel } from '../entries/useSourceLabel';
import { CategoryStatus } from './CategoryStatus';
import { PressureSheet } from './PressureSheet';
import { pressureText, pulseText, remarksOn } from './pressureTexts';

export function PressureRow({ entry: reading }: { entry: PressureReading }) {
  const { t } = useTranslation();
  const format = useFormat();
  const sourceLabel = useSourceLabel();
  const openSheet = useOpenSheet();
  const remarks = remarksOn(t, reading);
  return (
    <ListRow
      title={format.facts(pressureText(reading), pulseText(t, reading))}
      detail={format.facts(format.moment(takenMoment(reading)), sourceLabel(reading))}
      trailing={<CategoryStatus pressure={reading} />}
      onPress={() => openSheet(<PressureSheet reading={reading} />)}
    >
      {remarks.length > 0 && <Text variant="noteStrong">{format.facts(...remarks)}</Text>}
      {reading.note !== null && (
        <Text variant="note" numberOfLines={2}>
          {reading.note}
        </Text>
      )}
    </ListRow>
  );
}

export const pressureEntries: EntryList<PressureReading> = {
  subject: 'heart',
  read: ({ heart }, page) => heart.entries(page),
  Row: PressureRow,
};

export function PressureEntriesScreen() {
  return <EntriesScreen list={pressureEntries} addSheet={<PressureSheet />} />;
}
