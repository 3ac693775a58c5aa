import { useQuery } from '@tanstack/react-query';
import { TroubleNotice } from './notices';
import { useAlarmsQuery } from './queries';

/** On Today, so that nobody learns of a revoked permission by oversleeping. */
export function HeldUpAlarmNotice() {
  // Today does not wait for the phone to take its notifications.
  const { data } = useQuery(useAlarmsQuery());
  const isHeldUp = data?.alarms.some((alarm) => alarm.isHeldUp);
  return isHeldUp && data?.trouble ? <TroubleNotice trouble={data.trouble} /> : null;
}
