import type { GoalProgress } from '@abt/core';
import type { WeightOverview } from '@abt/engine';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { Card } from '../../ui/Card';
import { Icon, IconBadge } from '../../ui/Icon';
import { List, ListRow } from '../../ui/List';
import { useOpenSheet } from '../../ui/overlay/sheets';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { GoalSheet } from './GoalSheet';
import { Milestones } from './Milestones';
import { useBodyFormat } from './useBodyFormat';

/** Further off, a day would claim more than the rate knows. */
const MOST_WEEKS_BY_DAY = 8;

export function GoalCard({ overview: { goal, trendKg } }: { overview: WeightOverview }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { weight } = useBodyFormat();
  const openSheet = useOpenSheet();
  const edit = () => openSheet(<GoalSheet goalKg={goal?.goalKg} trendKg={trendKg} />);

  function standing({ isReached, remainingKg, arrival }: GoalProgress) {
    const trend = weight(trendKg);
    if (isReached) return t('body.goal.reached', { trend });
    const remaining = t('body.goal.remaining', { trend, amount: weight(remainingKg) });
    if (!arrival) return remaining;
    const style = arrival.weeks <= MOST_WEEKS_BY_DAY ? 'dayMonth' : 'monthYear';
    return `${remaining} ${t(`body.goal.arrival.${style}`, { date: format.date(arrival.date, style) })}`;
  }

  return goal ? (
    <Card onPress={edit}>
      <Row gap="sm" justify="space-between">
        <Text variant="subheading">{t('body.goal.value', { weight: weight(goal.goalKg) })}</Text>
        <Icon glyph={Pencil} size={18} color="muted" />
      </Row>
      <Text color="muted">{standing(goal)}</Text>
      <Milestones goal={goal} />
    </Card>
  ) : (
    <List>
      <ListRow
        badge={<IconBadge glyph={Flag} tone="blue" />}
        title={t('body.goal.set')}
        detail={t('body.goal.offer')}
        onPress={edit}
      />
    </List>
  );
}
