import { emergencyNumber } from '@abt/core';
import { useTranslation } from 'react-i18next';
import { useEngine } from '../../data/engine';
import { useShell } from '../../shell';
import { useToast } from '../../ui/overlay/Toast';

export function useEmergencyCall() {
  const { t } = useTranslation();
  const shell = useShell();
  const toast = useToast();
  const number = emergencyNumber(shell.locale().regionCode, useEngine().time.timeZone());
  return {
    number,
    label: t('heart.warning.call', { number }),
    dial: () => {
      shell.dial(number).catch(() => toast({ message: t('heart.warning.cannotCall', { number }) }));
    },
  };
}
