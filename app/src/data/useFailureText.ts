import { Refusal } from '@abt/engine';
import { useTranslation } from 'react-i18next';

/** A feature explains its engine's refusals under `refusals` in its texts. */
export function useFailureText(): (error: unknown) => string {
  const { t } = useTranslation();
  return (error) => {
    const refusals: Record<string, string> = t('refusals', { returnObjects: true });
    return (error instanceof Refusal ? refusals[error.code] : undefined) ?? t('common.failed');
  };
}
