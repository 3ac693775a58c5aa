import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileDown from 'lucide-react-native/icons/file-down';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../ui/EmptyState';
import { List, ListRow } from '../../ui/List';

const GLYPHS = { import: FileDown, restore: ArchiveRestore };
export type Purpose = keyof typeof GLYPHS;

export function FileIntro({ purpose }: { purpose: Purpose }) {
  const { t } = useTranslation();
  return (
    <>
      <EmptyState
        glyph={GLYPHS[purpose]}
        tone="blue"
        title={t(`transfer.${purpose}Title`)}
        message={t(`transfer.${purpose}Message`)}
      />
      {purpose === 'import' && (
        <List title={t('transfer.worksWith')}>
          <ListRow title={t('transfer.otherApps')} detail={t('transfer.apps')} />
          <ListRow title={t('transfer.ownTables')} detail={t('transfer.ownTablesHint')} />
        </List>
      )}
    </>
  );
}
