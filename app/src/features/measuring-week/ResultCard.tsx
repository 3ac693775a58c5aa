import {
  HOME_LIMIT,
  HOME_MINIMUM,
  measuredDays,
  MEASURING_WEEK_DAYS,
  summarisePressure,
  type Pressure,
  type PressureResult,
  type WeekProgress,
} from '@abt/core';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { ProgressBar } from '../../ui/ProgressBar';
import { Card } from '../../ui/Card';
import { Divider } from '../../ui/List';
import { Quantity } from '../../ui/Quantity';
import { Columns, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { pressureText, withVeryHigh } from '../heart/pressureTexts';

function Figure({ label, pressure }: { label: string; pressure: Pressure | null }) {
  return (
    <Stack accessible>
      <Text variant="note" color="muted">
        {label}
      </Text>
      <Text variant="subheading">{pressure ? pressureText(pressure) : '–'}</Text>
    </Stack>
  );
}

/** The answer in one sentence, or what it still takes. */
export function ResultCard({
  progress: { week, next, readings },
  result: { means, verdict, counted },
}: {
  progress: WeekProgress;
  result: PressureResult;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const mean = verdict && means.overall;
  const day = next && t('measuringWeek.dayOf', { day: next.day, days: MEASURING_WEEK_DAYS });

  function answer() {
    if (verdict) {
      return t(`heart.headline.${verdict}`, {
        readings: t('heart.readings', { count: counted.length }),
        limit: pressureText(HOME_LIMIT),
      });
    }
    // No day counts more than four readings, so twelve of them always span three days.
    return next
      ? t('measuringWeek.result.needsReadings', { count: HOME_MINIMUM.readings - counted.length })
      : t('measuringWeek.result.tooFew', HOME_MINIMUM);
  }

  return (
    <Card gap="md">
      <Stack gap="xs">
        <Text variant="noteStrong" color="muted">
          {format.facts(format.range(measuredDays(week)), mean && day)}
        </Text>
        {mean ? (
          <Quantity
            size="hero"
            amounts={{ value: pressureText(mean), unit: t('common.unit.mmHg') }}
          />
        ) : (
          <Text variant="value">{day ?? t('measuringWeek.noResult')}</Text>
        )}
        <Text>{withVeryHigh(t, answer(), summarisePressure(readings))}</Text>
        {verdict === 'reached' && (
          <Text variant="label">{t('measuringWeek.result.showDoctor')}</Text>
        )}
        <Text variant="note" color="muted">
          {t('measuringWeek.result.firstDay')}
        </Text>
      </Stack>
      {!mean && next && <ProgressBar share={counted.length / HOME_MINIMUM.readings} />}
      {mean && (
        <>
          <Divider />
          <Columns>
            <Figure label={t('measuringWeek.part.morning')} pressure={means.morning} />
            <Figure label={t('measuringWeek.part.evening')} pressure={means.evening} />
            <Figure label={t('measuringWeek.result.homeLimit')} pressure={HOME_LIMIT} />
          </Columns>
        </>
      )}
    </Card>
  );
}
