import { BODY_MEASURES, type BodyMeasurement } from '@abt/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../i18n/useFormat';
import { Divider } from '../../ui/List';
import { useOpenSheet } from '../../ui/overlay/sheets';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { space, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { EntriesScreen } from '../entries/EntriesScreen';
import { useBodyFormat } from './useBodyFormat';
import { EntryNote, useEntryTexts, weightEntries } from './WeightEntries';
import { WeightSheet } from './WeightSheet';

function TableHeader() {
  const { t } = useTranslation();
  const bodyFormat = useBodyFormat();
  return (
    <>
      <Row aria-hidden style={styles.header}>
        {BODY_MEASURES.map((measure) => (
          <Stack key={measure} fill>
            <Text variant="tab">{t(`body.short.${measure}`)}</Text>
            <Text variant="axis" color="muted">
              {bodyFormat.unit(measure)}
            </Text>
          </Stack>
        ))}
      </Row>
      <Divider />
    </>
  );
}

function TableRow({ entry }: { entry: BodyMeasurement }) {
  const format = useFormat();
  const bodyFormat = useBodyFormat();
  const openSheet = useOpenSheet();
  const { weight, origin, bmi, composition } = useEntryTexts(entry);
  return (
    <Touchable
      aria-label={format.facts(weight, origin, bmi, composition, entry.note)}
      onPress={() => openSheet(<WeightSheet entry={entry} />)}
      style={styles.row}
    >
      <Row>
        {BODY_MEASURES.map((measure) => {
          const value = entry[measure];
          return (
            <Text
              key={measure}
              variant={measure === 'weightKg' ? 'label' : 'body'}
              color={value === null ? 'muted' : 'ink'}
              style={styles.cell}
            >
              {value === null ? '–' : bodyFormat.number(measure, value)}
            </Text>
          );
        })}
      </Row>
      <Text variant="note" color="muted">
        {format.facts(origin, bmi)}
      </Text>
      <EntryNote entry={entry} />
    </Touchable>
  );
}

/** Five columns have no room for large text, which gets the plain list. */
export function WeightTableScreen() {
  return useTheme().isLargeText ? (
    <EntriesScreen list={weightEntries} addSheet={<WeightSheet />} />
  ) : (
    <EntriesScreen
      list={{ ...weightEntries, Row: TableRow }}
      header={<TableHeader />}
      addSheet={<WeightSheet />}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.sm },
  row: { paddingVertical: space.gap },
  cell: { flex: 1 },
});
