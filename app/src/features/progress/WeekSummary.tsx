import {
  REVIEW_TOPICS,
  topicComparisons,
  type PressureSummary,
  type WeekComparisons,
  type WeekHighlight,
} from '@abt/core';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { Card } from '../../ui/Card';
import { Status } from '../../ui/Status';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { withVeryHigh } from '../heart/pressureTexts';

function useAnswer(comparisons: WeekComparisons): string {
  const { t } = useTranslation();
  const topics = topicComparisons(comparisons);
  if (Object.values(topics).every(({ change }) => !change)) return t('progress.answer.tooEarly');
  const changes = REVIEW_TOPICS.flatMap((topic) => {
    const { change } = topics[topic];
    return change && change !== 'steady' ? t(`progress.answer.${change}.${topic}`) : [];
  });
  const last = changes.pop();
  if (last === undefined) return t('progress.answer.steady');
  const list =
    changes.length > 0 ? t('progress.answer.and', { list: changes.join(', '), last }) : last;
  return t('progress.answer.changed', { list });
}

function useHighlightText(highlight: WeekHighlight): string {
  const { t } = useTranslation();
  const format = useFormat();
  switch (highlight.kind) {
    case 'improved':
      return t(`progress.highlight.improved.${highlight.topic}`);
    case 'bestDay':
      return t('progress.highlight.bestDay', {
        weekday: format.date(highlight.date, 'longWeekday'),
        steps: format.number(highlight.steps),
      });
    default:
      return t(`progress.highlight.${highlight.kind}`, { count: highlight.count });
  }
}

interface Props {
  comparisons: WeekComparisons;
  pressure: PressureSummary;
  highlight: WeekHighlight;
}

/** How the week was, in one sentence, and one thing that went well. */
export function WeekSummary({ comparisons, pressure, highlight }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <Text variant="heading" style={{ margin: space.xs }}>
        {withVeryHigh(t, useAnswer(comparisons), pressure)}
      </Text>
      <Card tone="green" gap="xs">
        <Status glyph={Sparkles} tone="green" label={t('progress.highlight.title')} />
        <Text>{useHighlightText(highlight)}</Text>
      </Card>
    </>
  );
}
