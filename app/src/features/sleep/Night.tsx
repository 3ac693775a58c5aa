import type { SleepDay } from '@abt/core';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../data/today';
import { useFormat } from '../../i18n/useFormat';
import { Card } from '../../ui/Card';
import { Divider } from '../../ui/List';
import { Quantity } from '../../ui/Quantity';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { PartLabel, StageBar, STAGES } from './parts';
import { useSleepFormat } from './useSleepFormat';

export function NightDetails({ day: { night, naps, asleepMin } }: { day: SleepDay }) {
  const { t } = useTranslation();
  const format = useFormat();
  const sleepFormat = useSleepFormat();
  const { stages, remMin } = night;
  return (
    <>
      <StageBar stages={stages} />
      {stages && (
        <Row wrap gap="md">
          {STAGES.filter((stage) => stages[`${stage}Min`] > 0).map((stage) => (
            <Stack key={stage} accessible style={{ flexGrow: 1 }}>
              <PartLabel part={stage} />
              <Text variant="label">{sleepFormat.minutes(stages[`${stage}Min`])}</Text>
            </Stack>
          ))}
        </Row>
      )}
      {(!stages || remMin > 0) && (
        <Text variant="note" color="muted">
          {stages ? t('sleep.rem', { duration: sleepFormat.minutes(remMin) }) : t('sleep.noStages')}
        </Text>
      )}
      {naps.length > 0 && (
        <>
          <Divider />
          {naps.map((nap) => (
            <Row key={nap.start} wrap justify="space-between">
              <Text>{format.facts(t('sleep.nap'), sleepFormat.span(nap))}</Text>
              <Text variant="label">{sleepFormat.duration(nap.totalMin)}</Text>
            </Row>
          ))}
          <Text variant="note" color="muted">
            {t('sleep.wholeDay', { duration: sleepFormat.duration(asleepMin) })}
          </Text>
        </>
      )}
    </>
  );
}

export function NightCard({ day }: { day: SleepDay }) {
  const { t } = useTranslation();
  const format = useFormat();
  const sleepFormat = useSleepFormat();
  return (
    <Card>
      <Stack>
        <Text role="heading" variant="label" color="sleep">
          {day.date === useToday() ? t('sleep.lastNight') : format.day(day.date)}
        </Text>
        <Quantity amounts={format.duration(day.night.totalMin)} />
        <Text color="muted">{sleepFormat.block(day.night)}</Text>
      </Stack>
      <NightDetails day={day} />
    </Card>
  );
}
