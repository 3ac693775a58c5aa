import { takenMoment } from '@abt/core';
import type { Warning } from '@abt/engine';
import { StatusBar } from 'expo-status-bar';
import Phone from 'lucide-react-native/icons/phone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFormat } from '../../i18n/useFormat';
import { useShell } from '../../shell';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { useDeferToasts } from '../../ui/overlay/Toast';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { MAX_CONTENT_WIDTH, space, useTheme } from '../../ui/theme';
import { useBackButton } from '../../ui/useBackButton';
import { MeasureAgainButton } from '../reminders/MeasureAgainButton';
import { pressureText, pulseText } from './pressureTexts';
import { useEmergencyCall } from './useEmergencyCall';

function CriticalReading({ reading, reason, readingIds }: Warning) {
  const { t } = useTranslation();
  const format = useFormat();
  const isPressure = reason === 'pressure';
  return (
    <Stack>
      <Text role="heading" variant="title" color="onCritical">
        {t(`heart.warning.title.${reason}`)}
      </Text>
      <Text variant="giant" color="onCritical">
        {isPressure ? pressureText(reading) : reading.pulse}
      </Text>
      <Text color="onCritical">
        {format.facts(
          reading.isUndated ? t('heart.warning.undated') : format.moment(takenMoment(reading)),
          isPressure ? pulseText(t, reading) : pressureText(reading),
        )}
      </Text>
      {reading.isUnclaimed && <Text color="onCritical">{t('heart.warning.unclaimed')}</Text>}
      {readingIds.length > 1 && (
        <Text color="onCritical">
          {t('heart.warning.others', { count: readingIds.length - 1 })}
        </Text>
      )}
    </Stack>
  );
}

function CallCard({ reason }: Pick<Warning, 'reason'>) {
  const { t } = useTranslation();
  const { colors, isLargeText } = useTheme();
  const [dialFailure, setDialFailure] = useState<{ message: string }>();
  const { number, label, dial } = useEmergencyCall(setDialFailure);
  // Large text would push the button off the screen.
  const flexDirection = isLargeText ? 'column-reverse' : 'column';
  return (
    <Card gap="md" style={{ backgroundColor: colors.onCritical, flexDirection }}>
      <Stack gap="xs">
        <Text variant="subheading" color="inkOnWhite">
          {t('heart.warning.callIf', { number })}
        </Text>
        <Text color="inkOnWhite">
          {t(`heart.warning.symptoms.${reason === 'pressure' ? 'pressure' : 'pulse'}`)}
        </Text>
      </Stack>
      <Stack gap="md">
        <Button variant="destructive" glyph={Phone} label={label} onPress={dial} />
        {dialFailure && (
          <Text role="alert" aria-live="assertive" variant="label" color="critical">
            {dialFailure.message}
          </Text>
        )}
      </Stack>
    </Card>
  );
}

export function WarningScreen({ warning, onDismiss }: { warning: Warning; onDismiss: () => void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const shell = useShell();
  const insets = useSafeAreaInsets();
  const title = t(`heart.warning.title.${warning.reason}`);

  useDeferToasts();
  // People press back out of habit after saving, which would close the warning unread.
  useBackButton(() => shell.haptic('warning'));
  useEffect(() => {
    Keyboard.dismiss();
    shell.haptic('warning');
    AccessibilityInfo.announceForAccessibility(title);
  }, [shell, title]);

  return (
    <View
      role="alertdialog"
      aria-modal
      aria-label={title}
      style={{
        flex: 1,
        backgroundColor: colors.critical,
        paddingTop: insets.top,
        paddingRight: insets.right,
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
      }}
    >
      <StatusBar style="light" />
      <ScrollView contentContainerStyle={styles.content}>
        <Icon glyph={TriangleAlert} color="onCritical" size={48} />
        <CriticalReading {...warning} />
        <CallCard reason={warning.reason} />
        <Stack gap="xs" style={styles.advice}>
          <Text variant="subheading" color="onCritical">
            {t('heart.warning.noSymptoms')}
          </Text>
          <Text color="onCritical">{t(`heart.warning.advice.${warning.reason}`)}</Text>
        </Stack>
        <Stack gap="gap">
          <MeasureAgainButton onDone={onDismiss} />
          <Button
            variant="secondaryOnCritical"
            label={t('heart.warning.dismiss')}
            onPress={onDismiss}
          />
        </Stack>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: space.lg,
    padding: space.xl,
    paddingBottom: space.lg,
  },
  advice: { flexGrow: 1 },
});
