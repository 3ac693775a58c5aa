import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { List } from '../../ui/List';
import { Sheet } from '../../ui/overlay/Sheet';
import { useOpenSheet } from '../../ui/overlay/sheets';
import { Status } from '../../ui/Status';
import { Touchable } from '../../ui/Touchable';
import { LastSyncRow } from './LastSyncRow';
import { PendingDeletion } from './PendingDeletion';
import { useAccountStatus, useSyncActivity } from './queries';
import { SyncNotices } from './SyncNotices';
import { SyncProgress } from './SyncProgress';

function SyncSheet() {
  const { t } = useTranslation();
  return (
    <Sheet title={t('account.sync')}>
      <SyncNotices />
      <List>
        <LastSyncRow />
      </List>
    </Sheet>
  );
}

/** Shows nothing while all is well. */
export function SyncBadge() {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const { mode, isDeletionPending } = useAccountStatus();
  const { problem, rejected, progress } = useSyncActivity();

  if (isDeletionPending) return <PendingDeletion />;
  if (mode === 'expired') return <SyncNotices />;
  if (progress) return <SyncProgress />;
  if (mode !== 'cloud' || (!problem && rejected.length === 0)) return null;
  return (
    <Touchable
      onPress={() => openSheet(<SyncSheet />)}
      style={{ alignSelf: 'flex-start', justifyContent: 'center', maxWidth: '100%' }}
    >
      <Status pill glyph={CloudOff} tone="yellow" label={t('account.notSynced')} />
    </Touchable>
  );
}
