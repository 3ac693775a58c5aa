import { measuredDays } from '@abt/core';
import { useNavigation } from '@react-navigation/native';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { IconBadge } from '../../ui/Icon';
import { ListRow } from '../../ui/List';
import { useLatestWeek } from './queries';
import { useWeekTexts } from './useWeekTexts';

export const WEEK_LOOK = { glyph: CalendarHeart, tone: 'crimson' } as const;

interface Props {
  title: string;
  detail: string;
  opens?: 'MeasuringWeek' | 'Sitting';
}

export function WeekLink({ title, detail, opens = 'MeasuringWeek' }: Props) {
  const navigation = useNavigation();
  return (
    <ListRow
      badge={<IconBadge {...WEEK_LOOK} />}
      title={title}
      detail={detail}
      onPress={() => navigation.navigate(opens)}
    />
  );
}

export function MeasuringWeekRow() {
  const { t } = useTranslation();
  const format = useFormat();
  const texts = useWeekTexts();
  const latest = useLatestWeek();
  if (latest?.next) {
    return <WeekLink title={texts.running(latest.next)} detail={texts.whatIsNext(latest.next)} />;
  }
  const detail = latest
    ? t('measuringWeek.last', { range: format.range(measuredDays(latest.week)) })
    : t('measuringWeek.pitch');
  return <WeekLink title={t('measuringWeek.title')} detail={detail} />;
}
