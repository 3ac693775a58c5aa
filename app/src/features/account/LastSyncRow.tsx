import { momentAt } from '@abt/core';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { useEngine } from '../../data/engine';
import { useCommand } from '../../data/useCommand';
import { useFormat } from '../../i18n/useFormat';
import { IconButton } from '../../ui/Button';
import { ListRow } from '../../ui/List';
import { useAccountStatus, useUnsyncedCount } from './queries';

export function LastSyncRow() {
  const { t } = useTranslation();
  const { time } = useEngine();
  const format = useFormat();
  const { lastSyncAt } = useAccountStatus();
  const count = useUnsyncedCount();
  const sync = useCommand(({ account }) => account.sync());

  return (
    <ListRow
      title={t('account.lastSync')}
      detail={format.facts(
        lastSyncAt === null
          ? t('account.never')
          : format.moment(momentAt(lastSyncAt, time.timeZone())),
        count > 0 && t('account.waiting', { count, amount: format.number(count) }),
      )}
      trailing={
        <IconButton
          variant="secondary"
          glyph={RefreshCw}
          label={t('account.syncNow')}
          disabled={sync.isPending}
          onPress={sync.mutate}
        />
      }
    />
  );
}
