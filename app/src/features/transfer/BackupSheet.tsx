import { useTranslation } from 'react-i18next';
import { useCommand } from '../../data/useCommand';
import { ConfirmSheet } from '../../ui/overlay/ConfirmSheet';
import { useOpenSheet } from '../../ui/overlay/sheets';
import { Text } from '../../ui/Text';
import { TaskSheet } from './TaskSheet';

function SavedSheet() {
  const { t } = useTranslation();
  const confirm = useCommand(({ transfer }) => transfer.confirmBackupSaved());
  return (
    <ConfirmSheet
      title={t('transfer.saved.title')}
      message={t('transfer.saved.message')}
      confirmLabel={t('transfer.saved.yes')}
      cancelLabel={t('transfer.saved.no')}
      onConfirm={confirm.mutate}
    />
  );
}

export function BackupSheet() {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  return (
    <TaskSheet
      title={t('transfer.backUp')}
      actionLabel={t('transfer.backupAction')}
      activity="preparing"
      work={({ transfer }, options) => transfer.backUp(options)}
      onDone={() => openSheet(<SavedSheet />)}
    >
      <Text>{t('transfer.backupMessage')}</Text>
    </TaskSheet>
  );
}
