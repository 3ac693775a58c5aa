import { weekResult, type MeasuringWeek, type PressureReading, type WeekProgress } from '@abt/core';
import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Trash from 'lucide-react-native/icons/trash-2';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand, useDeleteCommand } from '../../data/useCommand';
import { useFormat } from '../../i18n/useFormat';
import { Button } from '../../ui/Button';
import { List, ListRow } from '../../ui/List';
import { ConfirmSheet } from '../../ui/overlay/ConfirmSheet';
import { useOpenSheet } from '../../ui/overlay/sheets';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { PressureRow } from '../heart/PressureEntries';
import { SittingRemindersRow } from '../reminders/SittingRemindersRow';
import { ReportRow } from '../report/ReportRow';
import { ReportSheet } from '../report/ReportSheet';
import { ResultCard } from './ResultCard';
import { sittingHours } from './sittingHours';
import { SittingsTable } from './SittingsTable';
import { WeekSheet } from './WeekSheet';

function UncountedReadings({ readings }: { readings: PressureReading[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (readings.length === 0) return null;
  return (
    <List title={t('measuringWeek.notCounted')}>
      <Text variant="note" color="muted" style={{ paddingVertical: space.md }}>
        {t('measuringWeek.notCountedWhy', sittingHours(format))}
      </Text>
      {readings.map((reading) => (
        <PressureRow key={reading.id} entry={reading} />
      ))}
    </List>
  );
}

function RunningWeekSettings({ week }: { week: MeasuringWeek }) {
  const { t } = useTranslation();
  const format = useFormat();
  const openSheet = useOpenSheet();
  const stop = useCommand(({ measuringWeek }) => measuringWeek.stop(week.id));
  const askToStop = () =>
    openSheet(
      <ConfirmSheet
        destructive
        title={t('measuringWeek.stop.title')}
        message={t('measuringWeek.stop.message')}
        confirmLabel={t('measuringWeek.stop.confirm')}
        onConfirm={stop.mutate}
      />,
    );
  return (
    <>
      <List>
        <ListRow
          title={t('measuringWeek.times')}
          trailing={format.facts(format.time(week.morningTime), format.time(week.eveningTime))}
          onPress={() => openSheet(<WeekSheet times={week} weekId={week.id} />)}
        />
      </List>
      <SittingRemindersRow />
      <Button
        small
        variant="plainDestructive"
        label={t('measuringWeek.stop.action')}
        onPress={askToStop}
      />
    </>
  );
}

function DeleteWeekButton({ week }: { week: MeasuringWeek }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const remove = useDeleteCommand(
    ({ measuringWeek }) => measuringWeek.remove(week.id),
    t('measuringWeek.removed'),
  );
  return (
    <Button
      small
      glyph={Trash}
      variant="plainDestructive"
      label={t('measuringWeek.remove')}
      onPress={() => {
        remove.mutate();
        navigation.goBack();
      }}
    />
  );
}

interface Props extends PropsWithChildren {
  progress: WeekProgress;
  onStartAnother?: () => void;
}

/** One week, running or over. */
export function WeekScreen({ progress, onStartAnother, children }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const { week, next, sittings, readings } = progress;
  const result = weekResult(progress);
  const inSittings = new Set(sittings.flatMap((sitting) => sitting.readings.map(({ id }) => id)));
  const scope = { weekId: week.id };

  function mainAction() {
    if (next?.state === 'due') {
      return (
        <Button
          label={t('measuringWeek.measureNow')}
          onPress={() => navigation.navigate('Sitting')}
        />
      );
    }
    if (next || readings.length === 0) return null;
    return (
      <Button
        glyph={FileText}
        label={t('report.title')}
        onPress={() => openSheet(<ReportSheet scope={scope} />)}
      />
    );
  }

  return (
    <Screen title={t('measuringWeek.title')} footer={mainAction()}>
      <ResultCard progress={progress} result={result} />
      {!next && onStartAnother && (
        <Button
          small
          variant="secondary"
          label={t('measuringWeek.startAnother')}
          onPress={onStartAnother}
        />
      )}
      <SittingsTable sittings={sittings} />
      <UncountedReadings readings={readings.filter(({ id }) => !inSittings.has(id))} />
      {next && readings.length > 0 && (
        <List>
          <ReportRow scope={scope} />
        </List>
      )}
      {next && <RunningWeekSettings week={week} />}
      {!next && <DeleteWeekButton week={week} />}
      {children}
    </Screen>
  );
}
