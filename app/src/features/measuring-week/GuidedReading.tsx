import { SITTING_HOURS, WAIT_MINUTES, waitBefore, type Sitting } from '@abt/core';
import Armchair from 'lucide-react-native/icons/armchair';
import Gauge from 'lucide-react-native/icons/gauge';
import Wind from 'lucide-react-native/icons/wind';
import { Suspense, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useEngine } from '../../data/engine';
import { useFormat } from '../../i18n/useFormat';
import { useShell } from '../../shell';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Icon } from '../../ui/Icon';
import { List } from '../../ui/List';
import { useOpenSheet } from '../../ui/overlay/sheets';
import { Screen } from '../../ui/Screen';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { space, useTheme } from '../../ui/theme';
import { FetchFromCuffButton } from '../devices/FetchFromCuffButton';
import { SUBJECTS } from '../entries/subjects';
import { PressureRow } from '../heart/PressureEntries';
import { PressureSheet } from '../heart/PressureSheet';
import { RestTimer } from './RestTimer';

const POSTURE = [
  ['seat', Armchair],
  ['arm', Gauge],
  ['quiet', Wind],
] as const;

function PostureCard() {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  return (
    <Card gap={isLargeText ? 'xl' : 'md'}>
      {POSTURE.map(([step, glyph]) => (
        <Row key={step} gap="md">
          {!isLargeText && <Icon glyph={glyph} color="accent" />}
          <Text>{t(`measuringWeek.sitting.posture.${step}`)}</Text>
        </Row>
      ))}
    </Card>
  );
}

/** A rest, then the call to measure. It ends when a reading arrives, typed or from a cuff. */
export function GuidedReading({ sitting: { part, readings } }: { sitting: Sitting }) {
  const { t } = useTranslation();
  const format = useFormat();
  const shell = useShell();
  const { time } = useEngine();
  const openSheet = useOpenSheet();
  const [isResting, setResting] = useState(true);
  const [first] = readings;
  const [wait] = useState(() => waitBefore(first?.takenAt, time.now()));
  const call = t(first ? 'measuringWeek.sitting.second' : 'measuringWeek.sitting.first');

  useEffect(() => shell.keepAwake(), [shell]);

  function endRest() {
    shell.haptic('success');
    AccessibilityInfo.announceForAccessibility(call);
    setResting(false);
  }

  const footer = isResting ? (
    <Button variant="secondary" label={t('measuringWeek.sitting.skip')} onPress={endRest} />
  ) : (
    <Button label={t('measuringWeek.sitting.type')} onPress={() => openSheet(<PressureSheet />)} />
  );

  return (
    <Screen title={t(`measuringWeek.sitting.title.${part}`)} footer={footer}>
      {isResting ? (
        <Card gap="md" style={{ alignItems: 'center', padding: space.xl }}>
          <RestTimer minutes={WAIT_MINUTES[wait]} onEnd={endRest} />
          <Text role="heading" variant="heading" align="center">
            {t(`measuringWeek.sitting.${wait}`)}
          </Text>
          {wait === 'pause' && (
            <Text color="muted" align="center">
              {t('measuringWeek.sitting.pauseHint')}
            </Text>
          )}
        </Card>
      ) : (
        <EmptyState
          {...SUBJECTS.heart}
          title={call}
          message={t('measuringWeek.sitting.measureHint')}
        />
      )}
      {!isResting && (
        <Suspense>
          <FetchFromCuffButton />
        </Suspense>
      )}
      {wait === 'rest' && <PostureCard />}
      {first && (
        <List>
          <PressureRow entry={first} />
        </List>
      )}
      <Text variant="note" color="muted" align="center">
        {t('measuringWeek.sitting.until', { time: format.time(SITTING_HOURS[part].to) })}
      </Text>
    </Screen>
  );
}
