import { massIn, type GoalProgress } from '@abt/core';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../data/profile';
import { useFormat } from '../../i18n/useFormat';
import { BandBar } from '../../ui/BandBar';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';

/** One stretch of bar for each milestone, which fills as the trend nears it. */
export function Milestones({ goal: { milestones, startKg } }: { goal: GoalProgress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { units } = useProfile();
  const format = useFormat();
  return (
    <>
      <Row aria-hidden gap="xs">
        {milestones.map(({ kg, isReached, share }) => (
          <Stack key={kg} fill>
            <BandBar
              bands={[
                { size: share, color: colors.body },
                { size: 1 - share, color: colors.line },
              ]}
            />
            <Text variant="axis" color={isReached ? 'body' : 'muted'} align="right">
              {format.upToTenths(massIn(units, kg))}
            </Text>
          </Stack>
        ))}
      </Row>
      <Text variant="note" color="muted">
        {t('body.goal.milestones', {
          count: milestones.length,
          reached: milestones.filter(({ isReached }) => isReached).length,
          start: format.text(format.mass(startKg)),
        })}
      </Text>
    </>
  );
}
