import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { useOpenSheet } from '../../ui/overlay/sheets';

export function AddButton({ label, sheet }: { label: string; sheet: ReactElement }) {
  const openSheet = useOpenSheet();
  return <Button glyph={Plus} label={label} onPress={() => openSheet(sheet)} />;
}
