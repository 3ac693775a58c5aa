import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { List, ListRow } from '../../ui/List';
import { useOpenSheet } from '../../ui/overlay/sheets';
import { BackupSheet } from './BackupSheet';
import { ExportSheet } from './ExportSheet';
import { useBackupStatus, useLastImport } from './queries';
import { UndoImportSheet } from './UndoImportSheet';

export function TransferSettings() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const format = useFormat();
  const { lastOn } = useBackupStatus();
  const lastImport = useLastImport();
  return (
    <List title={t('transfer.title')}>
      <ListRow
        title={t('transfer.backUp')}
        detail={
          lastOn ? t('transfer.lastBackup', { day: format.day(lastOn) }) : t('transfer.noBackup')
        }
        onPress={() => openSheet(<BackupSheet />)}
      />
      <ListRow title={t('transfer.restore')} onPress={() => navigation.navigate('Restore')} />
      <ListRow
        title={t('transfer.export')}
        detail={t('transfer.exportHint')}
        onPress={() => openSheet(<ExportSheet />)}
      />
      <ListRow
        title={t('transfer.import')}
        detail={t('transfer.importHint')}
        onPress={() => navigation.navigate('Import')}
      />
      {lastImport && (
        <ListRow
          title={t('transfer.undoLast')}
          detail={format.facts(lastImport.fileName, format.day(lastImport.date))}
          onPress={() => openSheet(<UndoImportSheet {...lastImport} />)}
        />
      )}
    </List>
  );
}
