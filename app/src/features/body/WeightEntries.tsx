import { COMPOSITION_MEASURES, takenMoment, type BodyMeasurement } from '@abt/core';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { ListRow } from '../../ui/List';
import { useOpenSheet } from '../../ui/overlay/sheets';
import { Text } from '../../ui/Text';
import type { EntryList } from '../entries/entryList';
import { useSourceLabel } from '../entries/useSourceLabel';
import { useBmi } from './useBmi';
import { useBodyFormat } from './useBodyFormat';
import { WeightSheet } from './WeightSheet';

/** An entry in words, for its row and for a screen reader in the table. */
export function useEntryTexts(entry: BodyMeasurement) {
  const { t } = useTranslation();
  const format = useFormat();
  const bodyFormat = useBodyFormat();
  const sourceLabel = useSourceLabel();
  const getBmi = useBmi();
  const composition = COMPOSITION_MEASURES.map((measure) => {
    const value = entry[measure];
    return (
      value !== null && `${t(`body.short.${measure}`)}\u00A0${bodyFormat.text(measure, value)}`
    );
  });
  return {
    weight: bodyFormat.weight(entry.weightKg),
    origin: format.facts(format.moment(takenMoment(entry)), sourceLabel(entry)),
    bmi: getBmi(entry).text,
    composition: format.facts(...composition),
  };
}

export function EntryNote({ entry: { note } }: { entry: BodyMeasurement }) {
  return (
    note !== null && (
      <Text variant="note" numberOfLines={2}>
        {note}
      </Text>
    )
  );
}

function WeightRow({ entry }: { entry: BodyMeasurement }) {
  const openSheet = useOpenSheet();
  const format = useFormat();
  const { weight, origin, bmi, composition } = useEntryTexts(entry);
  return (
    <ListRow
      title={weight}
      detail={format.facts(origin, bmi)}
      onPress={() => openSheet(<WeightSheet entry={entry} />)}
    >
      {composition !== '' && (
        <Text variant="note" color="muted">
          {composition}
        </Text>
      )}
      <EntryNote entry={entry} />
    </ListRow>
  );
}

export const weightEntries: EntryList<BodyMeasurement> = {
  subject: 'body',
  read: ({ body }, page) => body.entries(page),
  Row: WeightRow,
};
