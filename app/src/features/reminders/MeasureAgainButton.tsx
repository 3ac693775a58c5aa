import { localTime } from '@abt/core';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useEngine } from '../../data/engine';
import { useFormat } from '../../i18n/useFormat';
import { Button } from '../../ui/Button';
import { useToast } from '../../ui/overlay/Toast';
import { Text } from '../../ui/Text';

/** Calls `onDone` only once the reminder is set, so that nobody waits for one that cannot come. */
export function MeasureAgainButton({ onDone }: { onDone: () => void }) {
  const { t } = useTranslation();
  const { reminders } = useEngine();
  const format = useFormat();
  const toast = useToast();
  const remind = useMutation({
    mutationFn: reminders.remindToMeasureAgain,
    onSuccess: (due) => {
      onDone();
      toast({ message: t('reminders.measureAgain.set', { time: format.time(localTime(due)) }) });
    },
  });
  return remind.isError ? (
    <Text role="alert" aria-live="assertive" variant="label" color="onCritical" align="center">
      {t('reminders.measureAgain.failed')}
    </Text>
  ) : (
    <Button
      variant="onCritical"
      label={t('reminders.measureAgain.label')}
      busy={remind.isPending}
      onPress={remind.mutate}
    />
  );
}
