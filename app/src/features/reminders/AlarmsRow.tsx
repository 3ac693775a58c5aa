import { useNavigation } from '@react-navigation/native';
import { least } from 'd3-array';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import AlarmClockOff from 'lucide-react-native/icons/alarm-clock-off';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { IconBadge } from '../../ui/Icon';
import { ListRow } from '../../ui/List';
import { useAlarms } from './queries';

const READY = { glyph: AlarmClock, tone: 'violet' } as const;
const HELD_UP = { glyph: AlarmClockOff, tone: 'yellow' } as const;

/** The next alarm, and the way to all of them. */
export function AlarmsRow({ withBadge }: { withBadge?: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { alarms } = useAlarms();
  const next = least(
    alarms.flatMap(({ nextRing }) => nextRing ?? []),
    ({ at }) => at,
  );
  const isHeldUp = alarms.some((alarm) => alarm.isHeldUp);
  const inactiveText = t(alarms.length > 0 ? 'reminders.off' : 'reminders.alarm.noneOn');
  const summary = next ? format.moment(next) : inactiveText;
  return (
    <ListRow
      badge={withBadge && <IconBadge {...(isHeldUp ? HELD_UP : READY)} />}
      title={t('reminders.alarm.title')}
      detail={isHeldUp ? t('reminders.alarm.heldUp') : summary}
      onPress={() => navigation.navigate('Alarms')}
    />
  );
}
