import type { CompositionMeasure } from '@abt/core';
import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { PeriodCard } from '../entries/PeriodCard';
import { BodyFrame } from './BodyFrame';
import { MeasureChart } from './MeasureChart';
import { NormCard } from './NormCard';
import { useBodyFormat } from './useBodyFormat';
import { useMeasurePeriod } from './useMeasurePeriod';
import { useNormVerdict } from './useNorm';

export function CompositionScreen({ route }: StaticScreenProps<{ measure: CompositionMeasure }>) {
  const { measure } = route.params;
  const { t } = useTranslation();
  const bodyFormat = useBodyFormat();
  const verdictOf = useNormVerdict();
  const { period, history } = useMeasurePeriod(measure);
  const { ends } = history;
  const verdict = ends && verdictOf(measure, ends.last);
  const headline = ends && {
    amounts: bodyFormat.amount(measure, ends.last.value),
    sentence: bodyFormat.change(measure, ends),
  };

  return (
    <BodyFrame title={t(`body.measure.${measure}`)}>
      <PeriodCard period={period} headline={headline}>
        <MeasureChart
          measure={measure}
          range={period.range}
          history={history}
          band={verdict?.state ? verdict.band : undefined}
        />
      </PeriodCard>
      {ends && verdict && <NormCard measure={measure} measured={ends.last} verdict={verdict} />}
      <Card>
        <Text role="heading" variant="subheading">
          {t('body.about.title')}
        </Text>
        <Text>{t(`body.about.${measure}`)}</Text>
        <Text variant="note" color="muted">
          {t('body.about.estimate')}
        </Text>
      </Card>
    </BodyFrame>
  );
}
