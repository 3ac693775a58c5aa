import type { ReportScope } from '@abt/engine';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { IconBadge } from '../../ui/Icon';
import { ListRow } from '../../ui/List';
import { useOpenSheet } from '../../ui/overlay/sheets';
import { ReportSheet } from './ReportSheet';

export function ReportRow({ scope }: { scope: ReportScope }) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  return (
    <ListRow
      badge={<IconBadge glyph={FileText} tone="crimson" />}
      title={t('report.title')}
      detail={t('report.pitch')}
      onPress={() => openSheet(<ReportSheet scope={scope} />)}
    />
  );
}
