import { DAY_MS, localDate, MINUTE_MS, type Instant } from '@abt/core';
import type { AlarmStatus } from '@abt/engine';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import AlarmClockOff from 'lucide-react-native/icons/alarm-clock-off';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../data/useCommand';
import { useFormat } from '../../i18n/useFormat';
import { useWeekdays } from '../../i18n/useWeekdays';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { useOpenSheet } from '../../ui/overlay/sheets';
import { Row } from '../../ui/Stack';
import { Status } from '../../ui/Status';
import { Text } from '../../ui/Text';
import { Toggle } from '../../ui/Toggle';
import { Touchable } from '../../ui/Touchable';
import { AlarmSheet } from './AlarmSheet';

export function AlarmCard({ alarm, now }: { alarm: AlarmStatus; now: Instant }) {
  const { t } = useTranslation();
  const format = useFormat();
  const weekdays = useWeekdays();
  const openSheet = useOpenSheet();
  const { mutate: setOn } = useCommand(({ reminders }, isOn: boolean) =>
    reminders.alarms.setOn(alarm.id, isOn),
  );
  const { nextRing } = alarm;
  const time = format.time(alarm.time);
  const days =
    alarm.weekdays.length === 0 ? t('reminders.alarm.once') : weekdays.text(alarm.weekdays);
  const countdown = (ms: number) =>
    ms <= DAY_MS &&
    t('reminders.alarm.in', { duration: format.text(format.duration(Math.ceil(ms / MINUTE_MS))) });

  return (
    <Card gap="xs">
      <Row gap="md">
        <Touchable
          accessibilityHint={t('reminders.alarm.edit')}
          onPress={() => openSheet(<AlarmSheet alarm={alarm} />)}
          style={{ flex: 1 }}
        >
          <Text
            variant={format.uses24HourClock ? 'hero' : 'title'}
            color={nextRing ? 'ink' : 'muted'}
          >
            {time}
          </Text>
          <Text color="muted">{days}</Text>
        </Touchable>
        <Toggle
          label={t('reminders.alarm.switch', { time, days })}
          value={nextRing !== null}
          onChange={setOn}
        />
      </Row>
      {nextRing && (
        <Status
          glyph={AlarmClock}
          tone="violet"
          label={format.facts(format.day(localDate(nextRing)), countdown(nextRing.at - now))}
        />
      )}
      {alarm.isHeldUp && (
        <Row wrap gap="sm" justify="space-between">
          <Status glyph={AlarmClockOff} tone="yellow" label={t('reminders.alarm.heldUp')} />
          <Button
            small
            variant="secondary"
            label={t('reminders.alarm.leaveOff')}
            onPress={() => setOn(false)}
          />
        </Row>
      )}
    </Card>
  );
}
