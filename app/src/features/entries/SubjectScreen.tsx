import Plus from 'lucide-react-native/icons/plus';
import Table from 'lucide-react-native/icons/table-2';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../ui/Button';
import { useOpenSheet } from '../../ui/overlay/sheets';
import { Screen } from '../../ui/Screen';

interface Props extends PropsWithChildren {
  title: string;
  addLabel: string;
  addSheet: ReactElement;
  actions?: ReactElement;
  onShowEntries: () => void;
}

export function SubjectScreen({
  title,
  addLabel,
  addSheet,
  actions,
  onShowEntries,
  children,
}: Props) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  return (
    <Screen
      title={title}
      actions={
        <>
          {actions}
          <IconButton glyph={Table} label={t('entries.all')} onPress={onShowEntries} />
        </>
      }
      footer={<Button glyph={Plus} label={addLabel} onPress={() => openSheet(addSheet)} />}
    >
      {children}
    </Screen>
  );
}
