import Table from 'lucide-react-native/icons/table-2';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { AddButton } from './AddButton';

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
  return (
    <Screen
      title={title}
      actions={
        <>
          {actions}
          <IconButton glyph={Table} label={t('entries.all')} onPress={onShowEntries} />
        </>
      }
      footer={<AddButton label={addLabel} sheet={addSheet} />}
    >
      {children}
    </Screen>
  );
}
