import { emergencyNumber } from '@abt/core';
import { useTranslation } from 'react-i18next';
import { useEngine } from '../../data/engine';
import { useShell } from '../../shell';

export function useEmergencyCall(onFailure: (failure: { message: string }) => void) {
  const { t } = useTranslation();
  const shell = useShell();
  const number = emergencyNumber(shell.locale().regionCode, useEngine().time.timeZone());
  return {
    number,
    label: t('heart.warning.call', { number }),
    dial: () => {
      shell
        .dial(number)
        .catch(() => onFailure({ message: t('heart.warning.cannotCall', { number }) }));
    },
  };
}
