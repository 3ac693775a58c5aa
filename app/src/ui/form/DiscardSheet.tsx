import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../overlay/ConfirmSheet';

/** Asks before a form's unsaved input is dropped. */
export function DiscardSheet({ onDiscard }: { onDiscard: () => void }) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      destructive
      title={t('common.form.discardTitle')}
      message={t('common.form.discardMessage')}
      confirmLabel={t('common.form.discard')}
      cancelLabel={t('common.form.keepEditing')}
      onConfirm={onDiscard}
    />
  );
}
