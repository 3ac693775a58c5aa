import type { WalkedDay } from '@abt/engine';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../data/profile';
import { useFormat } from '../../i18n/useFormat';
import { ProgressBar } from '../../ui/ProgressBar';
import { Chart, CHART_HEIGHT } from '../../ui/chart/Chart';
import { Bars } from '../../ui/chart/marks';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { useStepsFormat } from './useStepsFormat';

const LABELLED_HOURS = [0, 6, 12, 18];

export function HourlyStepsChart({ day }: { day: WalkedDay | undefined }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  const stepsFormat = useStepsFormat();
  const { stepGoal } = useProfile();
  const hours = day?.counted.hourlySteps;
  const clock = (hour: number) => format.time(`${String(hour % 24).padStart(2, '0')}:00`);
  const most = Math.max(0, ...(hours ?? []));

  return (
    <>
      <ProgressBar share={(day?.steps ?? 0) / stepGoal} color={colors.activity} />
      {hours ? (
        <Chart
          label={t('activity.hoursChart', {
            steps: stepsFormat.text(most),
            time: clock(hours.indexOf(most)),
          })}
          xAxis={{
            domain: [0, 24],
            labels: LABELLED_HOURS.map((hour) => ({ x: hour, text: clock(hour) })),
          }}
          yDomain={[0, Math.max(most, 100)]}
          formatY={format.number}
          readouts={hours.map((steps, hour) => ({
            x: hour + 0.5,
            describe: () => ({
              value: stepsFormat.text(steps),
              detail: `${clock(hour)} – ${clock(hour + 1)}`,
            }),
          }))}
        >
          <Bars
            bars={hours.flatMap((steps, hour) =>
              steps === 0 ? [] : { x: hour + 0.5, from: 0, to: steps, color: colors.activity },
            )}
          />
        </Chart>
      ) : (
        <Stack justify="center" style={{ minHeight: CHART_HEIGHT }}>
          {day && (
            <Text color="muted" align="center">
              {t('activity.noHours')}
            </Text>
          )}
        </Stack>
      )}
    </>
  );
}
