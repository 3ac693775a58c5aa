import { useTranslation } from 'react-i18next';
import { useCommand } from '../../data/useCommand';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { useOpenSheet } from '../../ui/overlay/sheets';
import { BackupSheet } from './BackupSheet';
import { useBackupStatus } from './queries';

export function BackupNudge() {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const dismiss = useCommand(({ transfer }) => transfer.dismissBackupNudge());
  if (!useBackupStatus().isDue) return null;
  return (
    <Notice message={t('transfer.nudge')}>
      <Button small variant="plain" label={t('transfer.later')} onPress={dismiss.mutate} />
      <Button small label={t('transfer.backUp')} onPress={() => openSheet(<BackupSheet />)} />
    </Notice>
  );
}
