import { MOST_SKELETAL_MUSCLE_PCT, type CompositionMeasure, type NormVerdict } from '@abt/core';
import type { MeasuredValue } from '@abt/engine';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Stack';
import { Status } from '../../ui/Status';
import { Text } from '../../ui/Text';
import { NormBar } from './NormBar';
import { NORM_LOOKS } from './statusLooks';
import { useBodyFormat } from './useBodyFormat';
import { useGroupName } from './useNorm';

interface Props {
  measure: CompositionMeasure;
  measured: MeasuredValue;
  verdict: NormVerdict;
}

export function NormCard({ measure, measured: { value, date }, verdict }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const bodyFormat = useBodyFormat();
  const groupName = useGroupName();
  if (!verdict.state) {
    return (
      <Notice message={t(`body.norm.why.${verdict.reason}`, { limit: MOST_SKELETAL_MUSCLE_PCT })} />
    );
  }
  const { state, band, group } = verdict;
  return (
    <Card>
      <Row wrap gap="sm" justify="space-between">
        <Text variant="label">
          {format.facts(bodyFormat.text(measure, value), format.day(date))}
        </Text>
        <Status {...NORM_LOOKS[state]} label={t(`body.norm.state.${state}`)} />
      </Row>
      <NormBar value={value} band={band} />
      <Text>
        {t(`body.norm.sentence.${state}`, {
          group: groupName(group),
          band: bodyFormat.span(measure, band),
        })}
      </Text>
    </Card>
  );
}
