import { useTranslation } from 'react-i18next';
import { useToast } from '../../ui/overlay/Toast';

/** A saved record that the duplicate rule hides appears in no list, and would otherwise seem lost. */
export function useNotifyIfHidden() {
  const { t } = useTranslation();
  const toast = useToast();
  return ({ isHidden }: { isHidden: boolean }) => {
    if (isHidden) toast({ message: t('entries.savedButHidden') });
  };
}
