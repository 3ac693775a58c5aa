import {
  LEAST_DIFFERENCES,
  topicComparisons,
  type ReviewTopic,
  type WeekComparisons,
} from '@abt/core';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { Icon } from '../../ui/Icon';
import { Quantity, type Amount } from '../../ui/Quantity';
import { Row, Stack } from '../../ui/Stack';
import { Status } from '../../ui/Status';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { CHANGE_LOOKS, TOPIC_LOOKS } from './looks';
import { Sparkline } from './Sparkline';

/** Several times what counts as a change, so that steady weeks look level. */
const MIN_SPANS = {
  steps: 8 * LEAST_DIFFERENCES.steps,
  sleep: 8 * LEAST_DIFFERENCES.asleepMin,
  weight: 1.5,
  pressure: 8 * LEAST_DIFFERENCES.systolic,
  habits: 8 * LEAST_DIFFERENCES.habitsDonePct,
};

interface Props {
  topic: ReviewTopic;
  comparisons: WeekComparisons;
}

function useAmounts(
  { topic, comparisons }: Props,
  when: 'value' | 'usual',
): Amount | Amount[] | null {
  const { t } = useTranslation();
  const format = useFormat();
  const value = topicComparisons(comparisons)[topic][when];
  if (value === null) return null;
  switch (topic) {
    case 'steps':
      return { value: format.number(value), unit: t('progress.perDay') };
    case 'sleep':
      return format.duration(value);
    case 'weight':
      return format.mass(value);
    case 'pressure': {
      const sides = [comparisons.systolic, comparisons.diastolic].flatMap(
        (side) => side[when] ?? [],
      );
      return { value: sides.map(Math.round).join('/'), unit: t('common.unit.mmHg') };
    }
    case 'habits':
      return { value: format.number(value), unit: t('progress.percentDone') };
  }
}

export function TopicRow(props: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { topic, comparisons } = props;
  const { glyph, color } = TOPIC_LOOKS[topic];
  const { change, missing, weeks } = topicComparisons(comparisons)[topic];
  const amounts = useAmounts(props, 'value');
  const usual = useAmounts(props, 'usual');

  function note() {
    if (!amounts) return t('progress.missing.all', { count: missing.inWeek });
    if (change && usual) return t('progress.usual', { amount: format.text(usual) });
    return missing.inWeek > 0
      ? t('progress.missing.inWeek', { count: missing.inWeek })
      : t('progress.missing.before', { count: missing.before });
  }

  return (
    <Stack
      role="group"
      aria-label={t(`progress.topic.${topic}`)}
      style={{ paddingVertical: space.md }}
    >
      <Row wrap gap="xs" justify="space-between">
        <Row gap="xs" style={{ flexShrink: 1 }}>
          <Icon glyph={glyph} color={color} size={18} />
          <Text variant="label" color={color}>
            {t(`progress.topic.${topic}`)}
          </Text>
        </Row>
        {change && <Status pill {...CHANGE_LOOKS[change]} label={t(`progress.change.${change}`)} />}
      </Row>
      {amounts && (
        <Row gap="sm" justify="space-between">
          <Quantity amounts={amounts} />
          {change && <Sparkline values={weeks} minSpan={MIN_SPANS[topic]} color={color} />}
        </Row>
      )}
      <Text variant="note" color="muted">
        {note()}
      </Text>
    </Stack>
  );
}
