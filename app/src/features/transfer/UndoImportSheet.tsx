import { useTranslation } from 'react-i18next';
import { useToast } from '../../ui/overlay/Toast';
import { Text } from '../../ui/Text';
import { TaskSheet } from './TaskSheet';
import { useCounted } from './useCounted';

export function UndoImportSheet({ fileName, count }: { fileName: string; count: number }) {
  const { t } = useTranslation();
  const toast = useToast();
  const counted = useCounted();
  return (
    <TaskSheet
      title={t('transfer.undoLast')}
      actionLabel={t('transfer.undo')}
      activity="undoing"
      work={({ transfer }, options) => transfer.undoImport(options)}
      onDone={() => toast({ message: t('transfer.undone') })}
    >
      <Text>{t('transfer.undoMessage', { ...counted(count), fileName })}</Text>
    </TaskSheet>
  );
}
